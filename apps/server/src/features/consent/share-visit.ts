import {
  ALL_PARTS,
  intersectScopes,
  isSameScope,
  showsMore,
  type Scope,
  type SharingChoice,
  type VisitAccess,
} from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { visits, visitSharings, type VisitRow, type VisitSharingRow } from '../../db/tables';
import type { Context, PatientCaller } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { actFor, lockPerson } from '../people';
import { closeAnsweredRequests, setRequestStatus } from './access-requests';
import { actorOf, tellOtherGuardians } from './actor';
import { announceChange } from './announce';
import { withSharings } from './choices';
import { decide, onTheDay, sharingOf } from './decide';
import { presentAccess, readerOf, scopeFor, type Reader } from './present-access';
import { loadStanding, type Standing, type StandingVisit } from './standing';
import { decideForVisit } from './visit-access';
import { logEvents } from './write-log';

const visitById = statement((db) =>
  db
    .select()
    .from(visits)
    .where(eq(visits.id, sql.placeholder('visitId')))
    .prepare('consent_visit'),
);

export async function readVisitRow(db: Db, visitId: string): Promise<VisitRow> {
  return found((await visitById(db).execute({ visitId }))[0]);
}

const insertSharing = statement((db) =>
  db
    .insert(visitSharings)
    .values(
      placeholdersOf(visitSharings, [
        'personId',
        'doctorId',
        'visitId',
        'parts',
        'includePrivate',
        'decidesAlone',
        'chosenAt',
      ]),
    )
    .returning({ id: visitSharings.id })
    .prepare('insert_sharing'),
);

async function addSharing(tx: Tx, sharing: Omit<VisitSharingRow, 'id'>): Promise<VisitSharingRow> {
  const [added] = await insertSharing(tx.db).execute(sharing);
  return { ...sharing, ...found(added) };
}

export async function changeSharing(
  context: Context,
  caller: PatientCaller,
  visitId: string,
  choice: SharingChoice,
): Promise<VisitAccess> {
  const visit = await readVisitRow(context.db, visitId);
  await actFor(context, caller, visit.personId, 'records');
  return context.transact(async (tx) => {
    await lockPerson(tx, visit.personId);
    return shareVisit(tx, caller, visit, choice);
  });
}

/**
 * Stores the choice made at Confirm, if any. It belongs in the booking's transaction, so that no wider
 * access exists before it and none remains if the booking fails.
 */
export async function shareWithBooking(
  tx: Tx,
  caller: PatientCaller,
  visit: VisitRow,
  { sharing, allowAccess }: { sharing?: SharingChoice; allowAccess?: boolean },
): Promise<void> {
  const choice = sharing ?? (allowAccess ? { parts: ALL_PARTS } : undefined);
  if (choice) await shareVisit(tx, caller, visit, choice);
}

/**
 * After a lost reply, the patient may choose less and confirm again. A repeat only takes away, since
 * a late one must not undo a revocation. The person's row must be locked.
 */
export async function narrowWithRepeat(
  tx: Tx,
  caller: PatientCaller,
  visit: VisitRow,
  { parts, includePrivate = false, narrowOthers }: SharingChoice,
): Promise<void> {
  const chosen = { parts, includePrivate };
  const decision = await decideForVisit(tx.db, visit, new Date());
  const seen = scopeFor(readerOf(caller, visit.personId), decision);
  if (!showsMore(seen, chosen)) return;
  await shareVisit(tx, caller, visit, { ...intersectScopes(seen, chosen), narrowOthers });
}

/**
 * Keeps a visit that changed facility without the patient's act to what its doctor saw before, since
 * facilities can have different parts. The person's row must be locked.
 */
export async function limitToFormerAccess(
  tx: Tx,
  before: VisitRow,
  visit: VisitRow,
): Promise<void> {
  const now = new Date();
  const seen = await decideForVisit(tx.db, before, now);
  if (!showsMore(await decideForVisit(tx.db, visit, now), seen)) return;
  const { id: visitId, personId, doctorId } = visit;
  const { choiceTime: chosenAt } = await loadStanding(tx.db, personId);
  const { parts, includePrivate } = seen;
  await addSharing(tx, {
    personId,
    doctorId,
    visitId,
    parts,
    includePrivate,
    decidesAlone: false,
    chosenAt,
  });
}

/** Sets what the doctor sees for one visit. The person's row must be locked. */
async function shareVisit(
  tx: Tx,
  caller: PatientCaller,
  { id: visitId, personId, doctorId }: Pick<VisitRow, 'id' | 'personId' | 'doctorId'>,
  { parts, includePrivate = false, narrowOthers }: SharingChoice,
): Promise<VisitAccess> {
  const actor = await actorOf(tx, caller, personId);
  const reader = readerOf(caller, personId);
  const scope = scopeFor(reader, { parts, includePrivate });
  const standing = await loadStanding(tx.db, personId, { sharingWith: doctorId });
  const visit = standing.visits.find(({ id }) => id === visitId);
  if (!visit) throw new Refusal('visit_closed');

  const { now, choiceTime, choices } = standing;
  const others = narrowOthers ? narrowedOthers(standing, visit, scope, reader) : [];
  // The visit's own row comes last, which makes it the latest choice for later bookings.
  const rows = [...others, { ...scope, visitId, decidesAlone: true, chosenAt: choiceTime }];
  const sharings = [...choices.sharingsWith(doctorId)];
  for (const row of rows) sharings.push(await addSharing(tx, { ...row, personId, doctorId }));
  const outcome = { ...standing, choices: withSharings(choices, doctorId, sharings) };

  const answered = await closeAnsweredRequests(tx, outcome);
  if (visit.requestStatus === 'open' && !answered.includes(visitId)) {
    await setRequestStatus(tx, visitId, 'declined');
  }
  // A guardian's repeat is logged too, or the line would show whether it had cleared `includePrivate`.
  if (
    reader === 'guardian' ||
    others.length > 0 ||
    !repeatsChoice(standing, outcome, visit, scope)
  ) {
    const { actorPersonId, guardianName } = actor;
    const event = { kind: 'shared', at: now, grantee: visit.doctor, visitId } as const;
    await logEvents(tx, personId, [{ ...event, ...scope, actorPersonId, guardianName }]);
    const params = { grantee: visit.doctor.name, start: visit.start.toISOString() };
    await tellOtherGuardians(tx, personId, actor, 'shared', params);
  }
  announceChange(tx, outcome, [visit.doctor]);
  return presentAccess(decide(visit, outcome.choices, onTheDay(visit, now)), reader);
}

/** A sharing for each other visit that shows the doctor more. It takes away, and never adds. */
function narrowedOthers(
  { visitsOf, choices, now, choiceTime }: Standing,
  visit: StandingVisit,
  scope: Scope,
  reader: Reader,
): (Scope & { visitId: string; decidesAlone: boolean; chosenAt: Date })[] {
  return visitsOf(visit.doctor)
    .filter((other) => other !== visit)
    .filter((other) => showsMore(scopeFor(reader, decide(other, choices, now)), scope))
    .map((other) => {
      const sharing = sharingOf(other, choices);
      const decidesAlone = sharing?.visitId === other.id && sharing.decidesAlone;
      return {
        ...intersectScopes(scope, sharing ?? scope),
        visitId: other.id,
        decidesAlone,
        // Keeping its time keeps it under any revocation that came after it.
        chosenAt: decidesAlone ? sharing.chosenAt : choiceTime,
      };
    });
}

/** A repeat, as after a lost reply, is neither logged nor told again. */
function repeatsChoice(
  { choices, now }: Standing,
  outcome: Standing,
  visit: StandingVisit,
  scope: Scope,
): boolean {
  const sharing = sharingOf(visit, choices);
  return (
    sharing?.visitId === visit.id &&
    isSameScope(sharing, scope) &&
    isSameScope(decide(visit, choices, now), decide(visit, outcome.choices, now))
  );
}

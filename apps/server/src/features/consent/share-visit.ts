import {
  intersectScopes,
  isSameScope,
  showsMore,
  type Scope,
  type SharingChoice,
  type VisitAccess,
} from '@portal/contract';
import { together } from '../../db/pipeline';
import type { VisitRow } from '../../db/tables';
import type { Context, PatientCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { actFor, lockPerson } from '../people';
import { closeAnsweredRequests, isAnswered, setRequestStatus } from './access-requests';
import { actorOf, tellOtherGuardians, type Actor } from './actor';
import { announceChange } from './announce';
import { withSharings } from './choices';
import { decide, onTheDay, sharingOf } from './decide';
import { presentAccess, readerOf, scopeFor, type Reader } from './present-access';
import { addSharing } from './sharings';
import { loadStanding, type Standing, type StandingVisit } from './standing';
import { readVisitRow } from './visit-row';
import { logEvents } from './write-log';

export async function changeSharing(
  context: Context,
  caller: PatientCaller,
  visitId: string,
  choice: SharingChoice,
): Promise<VisitAccess> {
  const visit = await readVisitRow(context.db, visitId);
  await actFor(context, caller, visit.personId, 'records');
  return context.transact(async (tx) => {
    const [, access] = await together([
      lockPerson(tx, visit.personId),
      shareVisit(tx, caller, visit, choice),
    ]);
    return access;
  });
}

/** Sets what the doctor sees for one visit. The person's row must be locked. */
export async function shareVisit(
  tx: Tx,
  caller: PatientCaller,
  { id: visitId, personId, doctorId }: Pick<VisitRow, 'id' | 'personId' | 'doctorId'>,
  { parts, includePrivate = false, narrowOthers }: SharingChoice,
): Promise<VisitAccess> {
  const standing = await loadStanding(tx.db, personId, { sharingWith: doctorId });
  const actor = await actorOf(tx, caller, personId);
  const reader = readerOf(caller, personId);
  const scope = scopeFor(reader, { parts, includePrivate });
  const visit = standing.visits.find(({ id }) => id === visitId);
  if (!visit) throw new Refusal('visit_closed');

  const { now, choiceTime, choices } = standing;
  const others = narrowOthers ? narrowedOthers(standing, visit, scope, reader) : [];
  // The visit's own row comes last, which makes it the latest choice for later bookings.
  const rows = [...others, { ...scope, visitId, decidesAlone: true, chosenAt: choiceTime }];
  const stored = choices.sharingsWith(doctorId);
  // An id only orders the choices of one moment, so the writes need not wait for the real ones.
  const lastId = Math.max(0, ...stored.map(({ id }) => id));
  const added = rows.map((row, place) => ({ id: lastId + place + 1, personId, doctorId, ...row }));
  const outcome = { ...standing, choices: withSharings(choices, doctorId, [...added, ...stored]) };

  const declines = visit.requestStatus === 'open' && !isAnswered(visit, outcome.choices, now);
  // A guardian's repeat is logged too, or the line would show whether it had cleared `includePrivate`.
  const isNews =
    reader === 'guardian' || others.length > 0 || !repeatsChoice(standing, outcome, visit, scope);
  await together([
    ...added.map((sharing) => addSharing(tx, sharing)),
    closeAnsweredRequests(tx, outcome),
    declines && setRequestStatus(tx, visitId, 'declined'),
    isNews && logAndTell(tx, standing, visit, scope, actor),
  ]);
  announceChange(tx, outcome, [visit.doctor]);
  return presentAccess(decide(visit, outcome.choices, onTheDay(visit, now)), reader);
}

async function logAndTell(
  tx: Tx,
  { personId, now }: Standing,
  { id: visitId, doctor, start }: StandingVisit,
  scope: Scope,
  actor: Actor,
): Promise<void> {
  const { actorPersonId, guardianName } = actor;
  await logEvents(tx, personId, [
    { kind: 'shared', at: now, grantee: doctor, visitId, actorPersonId, guardianName, ...scope },
  ]);
  const params = { grantee: doctor.name, start: start.toISOString() };
  await tellOtherGuardians(tx, personId, actor, 'shared', params);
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

import {
  dayOf,
  screens,
  type Consent,
  type ConsentChoice,
  type ConsentKey,
} from '@portal/contract';
import { inArray, sql } from 'drizzle-orm';
import { accessRequests, consents } from '../../db/tables';
import type { PatientCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { notifyPerson } from '../inbox';
import { actorOf, type Actor } from './actor';
import { announceChange } from './announce';
import { decide } from './decide';
import { logExpiry, scheduleEnd } from './end-dates';
import { entryOf, planChange, type Plan } from './plan-change';
import { presentConsent } from './present-consent';
import { loadStanding, readGrantee, type Entry, type Standing } from './standing';
import { logEvents } from './write-log';

/** Grants, revokes or changes an end date. The person's row must be locked for update. */
export async function changeConsent(
  tx: Tx,
  caller: PatientCaller,
  key: ConsentKey,
  choice: ConsentChoice,
): Promise<Consent> {
  const actor = await actorOf(tx, caller, key.personId);
  const grantee = await readGrantee(tx.db, key);
  const standing = await loadStanding(tx.db, key.personId);
  const before = entryOf(standing, grantee);
  if (choice.granted) checkGrant(choice, before, standing.now);
  // A renewal can come before the expiry's own job, which would then find nothing to log.
  if (before) await logExpiry(tx, before, standing.now);

  const plan = planChange(standing, grantee, choice);
  await save(tx, plan);
  await closeAnsweredRequests(tx, plan.outcome);
  await recordChange(tx, plan, actor);
  await tellOtherGuardians(tx, plan, actor, caller);
  await announceChange(tx, plan.outcome, grantee);
  return presentConsent(plan.outcome, grantee);
}

/** Only a grant can be refused: whoever wants less access gets it, whatever they last saw. */
function checkGrant({ until, version }: ConsentChoice, before: Entry | undefined, now: Date): void {
  if (version !== undefined && version !== (before?.version ?? 0)) {
    throw new Refusal('consent_stale');
  }
  if (until && until < dayOf(now)) throw new Refusal('end_date_past', { field: 'until' });
}

async function save(tx: Tx, plan: Plan): Promise<void> {
  const changed = changedBy(plan);
  const rows = [plan.entry, ...plan.withdrawn].map((entry) => ({
    ...entry,
    reportAt: changed.includes(entry) ? plan.outcome.now : null,
  }));
  await tx.db
    .insert(consents)
    .values(rows)
    .onConflictDoUpdate({
      target: [consents.personId, consents.granteeType, consents.granteeId],
      set: {
        state: sql`excluded.state`,
        until: sql`excluded.until`,
        expiryLogged: sql`excluded.expiry_logged`,
        version: sql`excluded.version`,
        changedAt: sql`excluded.changed_at`,
        reportAt: sql`least(${consents.reportAt}, excluded.report_at)`,
      },
    });
}

/** Whichever grant opens a visit answers its request, so a later revocation does not revive it. */
async function closeAnsweredRequests(tx: Tx, { visits, entries, now }: Standing): Promise<void> {
  const answered = visits
    .filter((visit) => visit.requested && decide(visit, entries, now).allowed)
    .map(({ id }) => id);
  if (answered.length === 0) return;
  await tx.db
    .update(accessRequests)
    .set({ status: 'allowed' })
    .where(inArray(accessRequests.visitId, answered));
}

function changedBy({ entry, differs, withdrawn }: Plan): Entry[] {
  return differs ? [...withdrawn, entry] : withdrawn;
}

async function recordChange(tx: Tx, plan: Plan, actor: Actor): Promise<void> {
  const { personId, now } = plan.outcome;
  const changed = changedBy(plan);
  await logEvents(
    tx,
    personId,
    changed.map(({ state, grantee, until }) => ({
      kind: state,
      at: now,
      grantee,
      until,
      ...actor,
    })),
  );
  for (const entry of changed) scheduleEnd(tx, entry, now);
}

async function tellOtherGuardians(
  tx: Tx,
  plan: Plan,
  { guardianName }: Actor,
  caller: PatientCaller,
): Promise<void> {
  if (guardianName === null || changedBy(plan).length === 0) return;
  const { personId, state, until, grantee } = plan.entry;
  const grant = until === null ? 'granted' : 'grantedUntil';
  await notifyPerson(
    tx,
    personId,
    {
      kind: 'consent',
      key: `consentNotices.${state === 'granted' ? grant : 'revoked'}`,
      params: { guardian: guardianName, grantee: grantee.name, ...(until && { until }) },
      targetRoute: screens.consents,
    },
    { exceptUserId: caller.userId },
  );
}

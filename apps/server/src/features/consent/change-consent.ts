import {
  dayOf,
  isSameScope,
  type Consent,
  type ConsentChoice,
  type ConsentKey,
} from '@portal/contract';
import { together } from '../../db/pipeline';
import type { Context, PatientCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { actFor, lockPerson } from '../people';
import { closeAnsweredRequests } from './access-requests';
import { actorOf, tellOtherGuardians, type Actor } from './actor';
import { announceChange } from './announce';
import type { Choices } from './choices';
import { decide, refusal, type Decision } from './decide';
import { logExpiry } from './end-dates';
import { saveEntries } from './entries';
import { granteeOf } from './grantees';
import { decideForGrantee, planChange, type Plan } from './plan-change';
import { readerOf } from './present-access';
import { presentConsent } from './present-consent';
import { dropSharings } from './sharings';
import { loadStanding, type Entry, type Standing } from './standing';
import { logEvents } from './write-log';

/** Grants, revokes, or changes the parts or the end date. */
export async function setConsent(
  context: Context,
  caller: PatientCaller,
  key: ConsentKey,
  choice: ConsentChoice,
): Promise<Consent> {
  const personId = await actFor(context, caller, key.personId, 'records');
  return context.transact((tx) => changeConsent(tx, caller, { ...key, personId }, choice));
}

export async function changeConsent(
  tx: Tx,
  caller: PatientCaller,
  key: ConsentKey,
  choice: ConsentChoice,
): Promise<Consent> {
  const { personId } = key;
  const reader = readerOf(caller, personId);
  const about = granteeOf(key);
  const [, standing] = await together([
    lockPerson(tx, personId),
    loadStanding(tx.db, personId, { about }),
  ]);
  const actor = await actorOf(tx, caller, personId);
  const grantee = standing.grantee(about);
  const before = standing.choices.entry(grantee.type, grantee.id);
  if (choice.granted) checkGrant(choice, before, standing.now);
  // A renewal can come before the expiry's own work, which would then find nothing to log.
  if (before) await logExpiry(tx, before, standing.now);

  const plan = planChange(standing, grantee, choice, reader);
  return presentConsent(await applyPlan(tx, standing, plan, actor), grantee, reader);
}

/** Stores, logs and announces a change. Gives the standing that results. */
async function applyPlan(tx: Tx, standing: Standing, plan: Plan, actor: Actor): Promise<Standing> {
  const { entry, withdrawn, choices } = plan;
  const { personId, grantee } = entry;
  const changed = hasEffect(standing, plan) ? [...withdrawn, entry] : withdrawn;
  const dropsSharing = plan.replacesSharing && standing.choices.sharingsWith(grantee.id).length > 0;
  const outcome = { ...standing, choices };
  await together([
    saveEntries(tx, [entry, ...withdrawn], changed),
    dropsSharing && dropSharings(tx, personId, grantee.id),
    closeAnsweredRequests(tx, outcome),
    logChanges(tx, outcome, changed, actor),
    changed.length > 0 && tellOfEntry(tx, entry, actor),
  ]);
  announceChange(tx, outcome, [grantee]);
  return outcome;
}

/** Only a grant can be refused: whoever wants less access gets it, whatever they last saw. */
function checkGrant(choice: ConsentChoice, before: Entry | undefined, now: Date): void {
  const { until, version, parts } = choice;
  if (parts?.length === 0) throw new Refusal('invalid_input', { field: 'parts' });
  if (version !== undefined && version !== (before?.version ?? 0)) {
    throw new Refusal('consent_stale');
  }
  if (until && until < dayOf(now)) throw new Refusal('end_date_past', { field: 'until' });
}

/** Repeating an entry still counts where it overrides a visit's sharing or an outside refusal. */
function hasEffect(standing: Standing, { entry, rewritten, choices }: Plan): boolean {
  const { now } = standing;
  const differs = (decideUnder: (choices: Choices) => Decision): boolean =>
    !isSameScope(decideUnder(standing.choices), decideUnder(choices));
  return (
    rewritten ||
    differs((under) => decideForGrantee(entry.grantee, under, now) ?? refusal('none')) ||
    standing.visitsOf(entry.grantee).some((visit) => differs((under) => decide(visit, under, now)))
  );
}

async function logChanges(
  tx: Tx,
  { personId, now }: Standing,
  changed: Entry[],
  { actorPersonId, guardianName }: Actor,
): Promise<void> {
  const events = changed.map(({ state, grantee, until, parts, includePrivate }) => ({
    kind: state,
    at: now,
    grantee,
    actorPersonId,
    guardianName,
    ...(state === 'granted' && { until, parts, includePrivate }),
  }));
  await logEvents(tx, personId, events);
}

function tellOfEntry(tx: Tx, entry: Entry, actor: Actor): Promise<void> {
  const { personId, state, until, grantee } = entry;
  const grant = until === null ? 'granted' : 'grantedUntil';
  const params = { grantee: grantee.name, ...(until && { until }) };
  return tellOtherGuardians(tx, personId, actor, state === 'granted' ? grant : 'revoked', params);
}

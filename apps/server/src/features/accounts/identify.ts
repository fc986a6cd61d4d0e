import { ADULT_AGE, ageOn, dayOf, type Person } from '@portal/contract';
import { lockKey } from '../../db/lock-key';
import { together } from '../../db/pipeline';
import type { Caller, Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { refreshCopyForSignIn } from '../people';
import { announceRefusedClaim } from './announce';
import { claimPerson, lockHolder } from './claim-person';
import {
  clearFailures,
  countersFor,
  countFailure,
  failuresUnlessLocked,
} from './identification-lock';
import { reviewedAccount } from './link';
import { matchClaim, type Claim, type Match } from './match';

/** A parent knows their child's ID, and their number often stays on the grown child's record. */
async function isGuardiansNumber(context: Context, userId: string, match: Match): Promise<boolean> {
  const account = await reviewedAccount(context, userId, refreshCopyForSignIn);
  const { id, nationalId, formerIds } = match.person;
  if (!account || account.person?.nationalId === nationalId) return false;
  const guardianId = account.person?.nationalId;
  const recorded = guardianId ? await context.ehealth.readDependantIds(guardianId) : [];
  const dependantIds = [...account.user.dependantIds, ...recorded];
  return [id, ...formerIds].some((personId) => dependantIds.includes(personId));
}

export async function identify(
  context: Context,
  caller: Caller,
  { nationalId, birthDate }: Omit<Claim, 'phone'>,
): Promise<Person> {
  const today = dayOf(Date.now());
  if (birthDate >= today) {
    throw new Refusal('invalid_input', { field: 'birthDate', problem: 'birthDateNotPast' });
  }
  const counters = countersFor(context.settings, caller.phone, nationalId);
  await failuresUnlessLocked(context.db, counters);
  const match = await matchClaim(context, { nationalId, birthDate, phone: caller.phone });
  const isGuardians = match && (await isGuardiansNumber(context, caller.userId, match));

  // A refusal that is returned keeps what the transaction wrote: a failure's count, or a notice.
  const outcome = await context.transact(async (tx) => {
    await together(counters.map(({ key }) => lockKey(tx.db, key)));
    // Again, because attempts made in parallel all passed the first check.
    const earlier = await failuresUnlessLocked(tx.db, counters);
    if (!match) return countFailure(tx, counters, earlier);
    if (ageOn(birthDate, today) < ADULT_AGE) throw new Refusal('under_age');
    if (isGuardians) {
      const holderId = await lockHolder(tx, match);
      if (holderId) await announceRefusedClaim(tx, holderId);
      return new Refusal('already_linked');
    }
    const claim = await claimPerson(context, tx, caller, match);
    if (claim instanceof Refusal) return claim;
    if (claim.isFirstLink) await clearFailures(tx, counters[0]);
    return match.person;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

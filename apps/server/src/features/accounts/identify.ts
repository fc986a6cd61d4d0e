import { after, ageOn, DAY_MS, dayOf, type Person } from '@portal/contract';
import { and, eq, lte, ne } from 'drizzle-orm';
import { devices, users, type UserRow } from '../../db/tables';
import type { Caller, Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { storeDoctors, storeFacilities } from '../directory';
import { ADULT_AGE, saveCopy } from '../people';
import { isLinked } from './account';
import { announceRefusedClaim } from './announce';
import { endDevices } from './devices';
import {
  clearFailures,
  countersFor,
  countFailure,
  failuresUnlessLocked,
  type Counter,
} from './identification-lock';
import { setLink, unlink } from './link';
import { matchClaim, type Claim, type Match } from './match';
import { takeTurnOn } from './secrets';

/** A code shows who held the number when it was sent; a month on, it may have changed hands. */
const CODE_VOUCHES_FOR_MS = 30 * DAY_MS;

async function lockCallersAccount(tx: Tx, caller: Caller): Promise<[UserRow, signedInAt: Date]> {
  const [row] = await tx.db
    .select({ user: users, signedInAt: devices.signedInAt })
    .from(users)
    .innerJoin(devices, eq(devices.userId, users.id))
    .where(eq(devices.id, caller.deviceId))
    .for('no key update', { of: users });
  if (!row) throw new Refusal('unauthorized');
  if (row.user.deletionRequestedAt) throw new Refusal('deletion_pending');
  return [row.user, row.signedInAt];
}

/** Devices that may be an earlier holder's of this number must not see the new person's data. */
async function endEarlierDevices(tx: Tx, user: UserRow, keptDeviceId: string): Promise<void> {
  const formerLinkEnd = isLinked(user) ? Date.now() : (user.unlinkedAt?.getTime() ?? 0);
  const cutOff = new Date(Math.max(formerLinkEnd, Date.now() - DAY_MS));
  await endDevices(tx, user.id, and(ne(devices.id, keptDeviceId), lte(devices.signedInAt, cutOff)));
}

async function linkTo(
  tx: Tx,
  caller: Caller,
  match: Match,
  accountCounter: Counter,
): Promise<Person | Refusal> {
  if (match.role === 'patient') await saveCopy(tx, match, 'identification');
  else {
    // The doctor may be newer than the last directory sync.
    await storeFacilities(tx, [match.facility]);
    await storeDoctors(tx, [match.doctor]);
  }
  const [user, signedInAt] = await lockCallersAccount(tx, caller);
  const [holder] = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(
      match.role === 'doctor'
        ? eq(users.doctorId, match.doctor.id)
        : eq(users.personId, match.person.id),
    )
    .for('no key update');
  const linkedWithoutPhone = match.role === 'patient' && !match.byPhone;
  if (holder?.id === user.id) {
    await tx.db.update(users).set({ linkedWithoutPhone }).where(eq(users.id, user.id));
    return match.person;
  }

  if (after(signedInAt, CODE_VOUCHES_FOR_MS) < new Date()) {
    await endDevices(tx, user.id, eq(devices.id, caller.deviceId));
    return new Refusal('unauthorized');
  }
  if (holder && linkedWithoutPhone) {
    await announceRefusedClaim(tx, holder.id);
    return new Refusal('already_linked');
  }
  if (holder) {
    await unlink(tx, holder.id);
    await endDevices(tx, holder.id);
  }

  await endEarlierDevices(tx, user, caller.deviceId);
  if (isLinked(user)) await unlink(tx, user.id);
  else await clearFailures(tx, accountCounter);
  await setLink(tx, user.id, {
    role: match.role,
    personId: match.role === 'patient' ? match.person.id : null,
    doctorId: match.role === 'doctor' ? match.doctor.id : null,
    linkedWithoutPhone,
  });
  return match.person;
}

export async function identify(
  context: Context,
  caller: Caller,
  { nationalId, birthDate }: Omit<Claim, 'phone'>,
): Promise<Person> {
  if (caller.deletionRequestedAt) throw new Refusal('deletion_pending');
  const today = dayOf(Date.now());
  if (birthDate >= today) {
    throw new Refusal('invalid_input', { field: 'birthDate', problem: 'birthDateNotPast' });
  }
  const counters = countersFor(context.settings, caller.phone, nationalId);
  await failuresUnlessLocked(context.db, counters);
  const match = await matchClaim(context, { nationalId, birthDate, phone: caller.phone });

  // A refusal that is returned keeps what the transaction wrote: a failure's count, or a notice.
  const outcome = await context.transact(async (tx) => {
    for (const { key } of counters) await takeTurnOn(tx, key);
    // Again, because attempts made in parallel all passed the first check.
    const earlier = await failuresUnlessLocked(tx.db, counters);
    if (!match) return countFailure(tx, counters, earlier);
    if (ageOn(birthDate, today) < ADULT_AGE) throw new Refusal('under_age');
    return linkTo(tx, caller, match, counters[0]);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

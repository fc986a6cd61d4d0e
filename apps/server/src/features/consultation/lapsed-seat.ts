import { and, eq } from 'drizzle-orm';
import { devices, type SeatRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { isSignedIn } from '../accounts';
import { callTakers, isPresent, type VisitView } from '../visits';
import { deleteSeat } from './seats';

async function mayStillSit(tx: Tx, view: VisitView, seat: SeatRow, now: Date): Promise<boolean> {
  if (!seat.deviceId) return true;
  const isTrusted = and(
    eq(devices.id, seat.deviceId),
    eq(devices.identified, true),
    isSignedIn(now),
  );
  if ((await tx.db.$count(devices, isTrusted)) === 0) return false;
  if (seat.side === 'doctor') return true;
  return (await callTakers(tx.db, view.visit)).some(({ userId }) => userId === seat.userId);
}

/**
 * The other side's seat, emptied if its occupant has gone silent and may no longer sit there. A working
 * connection outlasts presence, so a device that never hears its refusal would otherwise stay in the call.
 */
export async function reviewOtherSeat(
  tx: Tx,
  view: VisitView,
  seat: SeatRow | undefined,
  now: Date,
): Promise<SeatRow | undefined> {
  if (!seat || isPresent(view.consultation, seat.side, now)) return seat;
  if (await mayStillSit(tx, view, seat, now)) return seat;
  await deleteSeat(tx, seat);
  return undefined;
}

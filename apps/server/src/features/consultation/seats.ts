import { after, MINUTE_MS, type Role } from '@portal/contract';
import { and, eq, lt, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { roomSeats, type SeatRow } from '../../db/tables';
import type { Caller, Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';

const ABANDONED_AFTER_MS = 5 * MINUTE_MS;

const findSeats = statement((db) =>
  db
    .select()
    .from(roomSeats)
    .where(eq(roomSeats.visitId, sql.placeholder('visitId')))
    .prepare('find_room_seats'),
);

/** A room's seats as one side sees them. The caller holds the lock of the visit's person. */
export async function readSeats(
  tx: Tx,
  visitId: string,
  side: Role,
): Promise<{ own?: SeatRow; other?: SeatRow }> {
  const seats = await findSeats(tx.db).execute({ visitId });
  return {
    own: seats.find((seat) => seat.side === side),
    other: seats.find((seat) => seat.side !== side),
  };
}

export function isSeatOf(seat: SeatRow, { userId, deviceId }: Caller): boolean {
  return seat.userId === userId && seat.deviceId === deviceId;
}

const upsertSeat = statement((db) => {
  const seat = placeholdersOf(roomSeats);
  return db
    .insert(roomSeats)
    .values(seat)
    .onConflictDoUpdate({ target: [roomSeats.visitId, roomSeats.side], set: seat })
    .prepare('save_room_seat');
});

export async function saveSeat(tx: Tx, seat: SeatRow): Promise<void> {
  await upsertSeat(tx.db).execute(seat);
}

export async function deleteSeat(tx: Tx, { visitId, side }: SeatRow): Promise<void> {
  await tx.db
    .delete(roomSeats)
    .where(and(eq(roomSeats.visitId, visitId), eq(roomSeats.side, side)));
}

/** Has a seat's device ask for the room again. The update itself carries nothing of the call. */
export function alertSeat(tx: Tx, seat: SeatRow | undefined): void {
  if (seat?.deviceId) tx.publish([`device:${seat.deviceId}`], { kind: 'call', id: seat.visitId });
}

/** A seat holds a name and network addresses, which must not outlast the call. */
export async function deleteAbandonedSeats({ db }: Context): Promise<void> {
  await db.delete(roomSeats).where(lt(roomSeats.seenAt, after(Date.now(), -ABANDONED_AFTER_MS)));
}

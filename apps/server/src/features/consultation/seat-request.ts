import { after, MINUTE_MS, SECOND_MS, type ErrorCode } from '@portal/contract';
import type { SeatRequest, SeatRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { alertSeat, saveSeat } from './seats';

/** Whoever asks repeats the request every few seconds while they wait. */
const OPEN_FOR_MS = 30 * SECOND_MS;
const DECLINED_FOR_MS = 2 * MINUTE_MS;

function standingRequest({ request }: SeatRow, now: Date): SeatRequest | null {
  if (!request) return null;
  return now < after(request.at, request.declined ? DECLINED_FOR_MS : OPEN_FOR_MS) ? request : null;
}

/** The request that the seat's occupant has yet to answer. */
export function openRequest(seat: SeatRow, now: Date): SeatRequest | null {
  const request = standingRequest(seat, now);
  return request?.declined ? null : request;
}

/** Puts another account's request to the seat's occupant, and says why it cannot sit down yet. */
export async function requestSeat(
  tx: Tx,
  seat: SeatRow,
  asker: Pick<SeatRequest, 'userId' | 'name'>,
  now: Date,
): Promise<ErrorCode> {
  const standing = standingRequest(seat, now);
  const isRepeat = standing?.userId === asker.userId;
  if (isRepeat && standing.declined) return 'seat_declined';
  // One request at a time, so that the occupant agrees to the name that they read.
  if (!isRepeat && openRequest(seat, now)) return 'seat_taken';
  await saveSeat(tx, { ...seat, request: { ...asker, at: now.toISOString(), declined: false } });
  if (!isRepeat) alertSeat(tx, seat);
  return 'seat_taken';
}

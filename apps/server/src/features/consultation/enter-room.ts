import {
  after,
  MINUTE_MS,
  PRESENCE_MS,
  type api,
  type ErrorCode,
  type Room,
} from '@portal/contract';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { together } from '../../db/pipeline';
import type { ConsultationRow, SeatRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Call } from '../../platform/http/route';
import type { Tx } from '../../platform/transaction';
import {
  isPresent,
  lockView,
  nameInRoom,
  publishVisit,
  readVisitAs,
  roomRefusal,
  type VisitView,
} from '../visits';
import { reviewOtherSeat } from './lapsed-seat';
import { presentRoom, type Seating } from './present-room';
import { progressOf, saveProgress, withAttempt } from './progress';
import { requestSeat } from './seat-request';
import { alertSeat, isSeatOf, readSeats, saveSeat } from './seats';
import { summonPatient } from './summon-patient';

/** Four times what the app sends while a connection is being made. */
const MAX_CALLS_PER_MINUTE = 150;

type Entry = Call<typeof api.enterRoom>;

const minuteOf = (moment: Date): number => Math.floor(moment.getTime() / MINUTE_MS);

function isSameSession(seat: SeatRow, { caller, body }: Entry): boolean {
  return isSeatOf(seat, caller) && seat.session === (body.session ?? null);
}

/** The seat after this call: the same one if the caller already sits there, and otherwise a new one. */
function nextSeat(seat: SeatRow | undefined, entry: Entry, name: string, now: Date): SeatRow {
  const { caller, params, body } = entry;
  const calls = seat && minuteOf(seat.seenAt) === minuteOf(now) ? seat.calls + 1 : 1;
  if (calls > MAX_CALLS_PER_MINUTE) {
    throw new Refusal('rate_limited', { retryAt: new Date((minuteOf(now) + 1) * MINUTE_MS) });
  }
  const kept = seat && isSameSession(seat, entry) ? seat : undefined;
  return {
    visitId: params.id,
    side: caller.role,
    id: kept?.id ?? randomUUID(),
    userId: caller.userId,
    name,
    deviceId: caller.deviceId,
    session: body.session ?? null,
    signal: body.signal ?? kept?.signal ?? null,
    request: kept?.request ?? null,
    seenAt: now,
    calls,
  };
}

function nextProgress(view: VisitView, { side, signal }: SeatRow, now: Date): ConsultationRow {
  const progress = progressOf(view);
  const continues = isPresent(progress, side, now);
  const until = after(now, PRESENCE_MS);
  if (side === 'doctor') {
    const attempts = withAttempt(progress.attempts, view.visit, { kind: 'call', now, continues });
    return { ...progress, attempts, doctorPresentUntil: until };
  }
  // Only the patient's device is believed, since a connected call ends the patient's right to a refund.
  const connects = signal?.connected && isPresent(progress, 'doctor', now);
  return {
    ...progress,
    patientEnteredAt: continues ? progress.patientEnteredAt : now,
    patientPresentUntil: until,
    connectedAt: progress.connectedAt ?? (connects ? now : null),
  };
}

/** A refusal that must be committed, as a request for the seat must, is returned and not thrown. */
async function sitDown(
  tx: Tx,
  view: VisitView,
  entry: Entry,
  name: string,
): Promise<ErrorCode | Seating> {
  const { caller, params, body } = entry;
  const now = new Date();
  const { own, other: opposite } = await readSeats(tx, params.id, caller.role);
  const other = await reviewOtherSeat(tx, view, opposite, now);
  const wasPresent = isPresent(view.consultation, caller.role, now);
  if (own && wasPresent && !isSameSession(own, entry)) {
    if (body.stay) return 'seat_lost';
    const { userId } = caller;
    if (own.userId !== userId) return requestSeat(tx, own, { userId, name }, now);
  }

  const seat = nextSeat(own, entry, name, now);
  const [before, progress] = [progressOf(view), nextProgress(view, seat, now)];
  await together([saveSeat(tx, seat), saveProgress(tx, progress)]);

  const isOtherPresent = other !== undefined && isPresent(progress, other.side, now);
  const isReplacement = own?.id !== seat.id;
  const attempted = progress.attempts.length > before.attempts.length;
  if (isReplacement) alertSeat(tx, own);
  if (isReplacement || !wasPresent || !isDeepStrictEqual(own?.signal, seat.signal)) {
    alertSeat(tx, other);
  }
  if (!wasPresent || attempted || progress.connectedAt !== before.connectedAt) {
    publishVisit(tx, view.visit);
  }
  if (seat.side === 'doctor' && !isOtherPresent) await summonPatient(tx, view, now);
  return { seat, other, isOtherPresent, now };
}

/**
 * Enters the room or stays in it, and swaps signals with the other seat. Nothing is held in memory,
 * so each call may reach any server.
 */
export async function enterRoom(context: Context, entry: Entry): Promise<Room> {
  const { view: opened, viewer } = await readVisitAs(context, entry.caller, entry.params.id);
  const name = await nameInRoom(context, entry.caller, opened);
  const result = await context.transact(async (tx) => {
    const view = await lockView(tx, opened.visit);
    const refusal = roomRefusal(view, viewer, new Date());
    if (refusal) return refusal;
    return name === null ? 'not_call_taker' : sitDown(tx, view, entry, name);
  });
  if (typeof result === 'string') throw new Refusal(result);
  return presentRoom(context.settings, result);
}

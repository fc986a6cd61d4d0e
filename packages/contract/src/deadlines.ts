import type { ServiceType } from './model';
import { after, DAY_MS, HOUR_MS, MINUTE_MS, type Moment } from './time';

export const MAX_FUTURE_VISITS = 3;
/** No visit lasts longer, which lets an index on its start find the visits that have not ended. */
export const LONGEST_VISIT_MS = 7 * DAY_MS;
export const CANCEL_NOTICE_MS = 2 * HOUR_MS;
export const PAY_NOTICE_MS = HOUR_MS;

/** The last instant at which a patient can cancel or move a visit. */
export function cancelDeadline(start: Moment): Date {
  return after(start, -CANCEL_NOTICE_MS);
}

/** The instant from which a visit that is not paid is blocked. */
export function payDeadline(start: Moment): Date {
  return after(start, -PAY_NOTICE_MS);
}

export const ROOM_OPENS_EARLY_MS = 15 * MINUTE_MS;
/** A side has left the room this long after its last sign of life. */
export const PRESENCE_MS = MINUTE_MS;
/** A doctor's delay applies to the visits that start within this long. */
export const DELAY_REACH_MS = 3 * HOUR_MS;
/** A visit that nobody has closed still counts as upcoming for this long after its end. */
export const CLOSING_TIME_MS = DAY_MS;
const UNPAID_GRACE_MS = 10 * MINUTE_MS;

export function roomOpensAt(start: Moment): Date {
  return after(start, -ROOM_OPENS_EARLY_MS);
}

/** When a visit that is still not paid is cancelled. */
export function unpaidDeadline(visit: {
  serviceType: ServiceType;
  start: Moment;
  end: Moment;
}): Date {
  return visit.serviceType === 'consultation'
    ? after(visit.start, UNPAID_GRACE_MS)
    : new Date(visit.end);
}

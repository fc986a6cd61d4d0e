import { after, DAY_MS, HOUR_MS, type Moment } from './time';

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

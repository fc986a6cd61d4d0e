import { after, CLOSING_TIME_MS, MINUTE_MS, roomOpensAt, type Visit } from '@portal/contract';

export function delayMinutesOf({ start, expectedStart }: Visit): number {
  return (Date.parse(expectedStart) - Date.parse(start)) / MINUTE_MS;
}

export function expectedEndOf(visit: Visit): Date {
  return after(visit.end, delayMinutesOf(visit) * MINUTE_MS);
}

/** It is about to start, or has started, and nobody has closed it. */
export function isCurrent(visit: Visit, now: Date): boolean {
  const hasOpened = visit.consultation?.roomOpen || now >= roomOpensAt(visit.start);
  return visit.status === 'booked' && hasOpened;
}

/** Its time is long past, and nobody has said what became of it. */
export function isUnrecorded(visit: Visit, now: Date): boolean {
  return visit.status === 'booked' && now >= after(visit.end, CLOSING_TIME_MS);
}

import { after, dayOf, DELAY_REACH_MS, type Visit } from '@portal/contract';
import { expectedEndOf } from '@/components/visits/timing';

const isWaiting = ({ consultation }: Visit): boolean => Boolean(consultation?.patientInRoom);

/** Behind the line at now: it is over or closed, and nobody is waiting for it. */
export function isEarlier(visit: Visit, now: Date): boolean {
  if (visit.status !== 'booked') return now >= new Date(visit.start);
  return now >= expectedEndOf(visit) && !isWaiting(visit);
}

/** Among booked visits, earliest first: whoever is waiting, or else today's next that can take place. */
export function nextPatientOf(booked: Visit[], now: Date): Visit | undefined {
  const isToday = (visit: Visit): boolean =>
    dayOf(visit.start) === dayOf(now) || Boolean(visit.consultation?.roomOpen);
  return (
    booked.find(isWaiting) ??
    booked.find((visit) => !isEarlier(visit, now) && !visit.blocked && isToday(visit))
  );
}

/** A delay reaches the visits of the next hours, on either side of midnight. */
export function canBeDelayed(visit: Visit, now: Date): boolean {
  return !isEarlier(visit, now) && new Date(visit.start) <= after(now, DELAY_REACH_MS);
}

import {
  after,
  DAY_MS,
  dayOf,
  endOfDay,
  type AccessReason,
  type VisitAccess,
  type VisitStatus,
} from '@portal/contract';
import type { ConsentRow } from '../../db/tables';

/** How long after a visit's end its doctor keeps implicit access. */
export const IMPLICIT_ACCESS_MS = DAY_MS;

export type EntryFacts = Pick<ConsentRow, 'granteeType' | 'granteeId' | 'state' | 'until'>;

export interface VisitFacts {
  status: VisitStatus;
  end: Date;
  doctorId: string;
  /** Where the visit was booked. */
  facilityId: string;
  /** Where the doctor works now. */
  doctorFacilityId: string;
}

export interface Decision {
  allowed: boolean;
  reason: AccessReason;
  /** The first instant without access if nothing changes; null for never, and for a refusal. */
  endsAt: Date | null;
  /** The facility whose entry decided. */
  facilityId?: string;
}

/** Whether a visit's doctor sees the patient's record at a moment. The first rule that fits wins. */
export function decide(visit: VisitFacts, choices: readonly EntryFacts[], at: Date): Decision {
  if (visit.status === 'cancelled') return refusal('cancelled');

  const own = findEntry(choices, 'doctor', visit.doctorId);
  if (own) return decideByChoice(own, at);

  const ofFacilities = [visit.facilityId, visit.doctorFacilityId].flatMap(
    (id) => findEntry(choices, 'facility', id) ?? [],
  );
  const closed = ofFacilities.find((choice) => !isLive(choice, at));
  if (closed) {
    const reason = closed.state === 'revoked' ? 'facility_revoked' : 'facility_expired';
    return { ...refusal(reason), facilityId: closed.granteeId };
  }
  const facilityEnds = ofFacilities.map(endOf);
  if (ofFacilities.length > 0 && visit.facilityId === visit.doctorFacilityId) {
    const endsAt = earliest(facilityEnds);
    return { allowed: true, reason: 'facility_granted', endsAt, facilityId: visit.facilityId };
  }

  const implicitEnd = after(visit.end, IMPLICIT_ACCESS_MS);
  if (visit.status === 'no_show' || at >= implicitEnd) return refusal('none');
  return { allowed: true, reason: 'visit', endsAt: earliest([implicitEnd, ...facilityEnds]) };
}

/** What one entry says by itself. */
export function decideByChoice(choice: EntryFacts, at: Date): Decision {
  if (isLive(choice, at)) return { allowed: true, reason: 'granted', endsAt: endOf(choice) };
  return refusal(choice.state === 'granted' ? 'expired' : 'revoked');
}

export function findEntry<Found extends EntryFacts>(
  choices: readonly Found[],
  type: EntryFacts['granteeType'],
  id: string,
): Found | undefined {
  return choices.find(
    ({ granteeType, granteeId, state }) =>
      granteeType === type && granteeId === id && state !== 'withdrawn',
  );
}

export function isLive(choice: EntryFacts, at: Date): boolean {
  const end = endOf(choice);
  return choice.state === 'granted' && (end === null || at < end);
}

export function refusal(reason: AccessReason): Decision {
  return { allowed: false, reason, endsAt: null };
}

/** The moment that "on the day" asks about: the visit's start, or now once that has passed. */
export function onTheDay(visit: { start: Date }, now: Date): Date {
  return visit.start > now ? visit.start : now;
}

export function presentAccess({ allowed, reason, endsAt }: Decision): VisitAccess {
  return { allowed, reason, lastDay: endsAt && dayOf(after(endsAt, -1)) };
}

function endOf({ until }: EntryFacts): Date | null {
  return until === null ? null : endOfDay(until);
}

function earliest(ends: (Date | null)[]): Date | null {
  const times = ends.flatMap((end) => end?.getTime() ?? []);
  return times.length > 0 ? new Date(Math.min(...times)) : null;
}

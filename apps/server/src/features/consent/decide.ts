import {
  EMPTY_SCOPE,
  endOfDay,
  intersectScopes,
  USUAL_SCOPE,
  visitAccessEnd,
  type AccessReason,
  type Scope,
  type VisitStatus,
} from '@portal/contract';
import { findEntry, type Choices, type EntryFacts, type SharingFacts } from './choices';
import { earliest, latest } from './moments';

export interface DoctorFacts {
  id: string;
  /** The facilities at which the doctor clearly holds a post. */
  heldFacilityIds: string[];
  /** The same, with those at which a post is in doubt. */
  possibleFacilityIds: string[];
  /** For each facility where the doctor had a post, the ISO instant until which they held it. */
  formerFacilities: Record<string, string>;
}

export interface VisitFacts {
  /** Null for a visit that is not booked yet. */
  id: string | null;
  status: VisitStatus;
  createdAt: Date;
  end: Date;
  /** Where the visit was booked. */
  facilityId: string;
  doctor: DoctorFacts;
}

export interface Decision extends Scope {
  allowed: boolean;
  reason: AccessReason;
  /** The first instant without access if nothing changes; null for never, and for a refusal. */
  endsAt: Date | null;
  /** The first instant at which less may be seen, where that can come before `endsAt`. */
  narrowsAt?: Date;
  /** The facility whose entry decided. */
  facilityId?: string;
}

/** What a visit's doctor sees of the patient's record at a moment. The first rule that fits wins. */
export function decide(visit: VisitFacts, choices: Choices, at: Date): Decision {
  if (visit.status === 'cancelled') return refusal('cancelled');
  if (visit.doctor.heldFacilityIds.length === 0) return refusal('none');

  const sharing = sharingOf(visit, choices);
  if (!sharing) return decideByEntries(visit, choices, at);
  if (!decidesAlone(sharing, visit, choices, at)) {
    return limit(decideByEntries(visit, choices, at), sharing);
  }
  if (sharing.parts.length === 0) return refusal('not_shared');
  const narrowsAt = visitAccessEnd(visit);
  const afterwards = limit(decideByEntries(visit, choices, narrowsAt), sharing);
  const endsAt = afterwards.allowed ? afterwards.endsAt : narrowsAt;
  return { ...access('shared', sharing, endsAt), narrowsAt };
}

/** The visit's own choice or, failing that, the latest one made with its doctor before it was booked. */
export function sharingOf(
  visit: Pick<VisitFacts, 'id' | 'createdAt'> & { doctor: { id: string } },
  choices: Choices,
): SharingFacts | undefined {
  const sharings = choices.sharingsWith(visit.doctor.id);
  return (
    sharings.find(({ visitId }) => visitId === visit.id) ??
    sharings.find(({ chosenAt }) => chosenAt <= visit.createdAt)
  );
}

function decidesAlone(
  sharing: SharingFacts,
  visit: VisitFacts,
  choices: Choices,
  at: Date,
): boolean {
  if (sharing.visitId !== visit.id || !sharing.decidesAlone || isOver(visit, at)) return false;
  const facilityIds = facilitiesOf(visit, choices);
  const workedAt = [...facilityIds, ...leftSince(visit.doctor, sharing.chosenAt)];
  const narrowings = [
    choices.entry('doctor', visit.doctor.id)?.narrowedAt,
    ...workedAt.map((id) => choices.entry('facility', id)?.narrowedAt),
    outsideRefusalOf(visit.doctor.id, facilityIds, choices),
  ];
  return narrowings.every((moment) => !moment || moment < sharing.chosenAt);
}

/** The doctor's entry, then the facilities', then the access that a visit implies. */
function decideByEntries(visit: VisitFacts, choices: Choices, at: Date): Decision {
  const facilityIds = facilitiesOf(visit, choices);
  const personal = decideForDoctor(visit.doctor.id, facilityIds, choices, at);
  if (personal) return personal;

  const entries = facilityIds.flatMap((id) => findEntry(choices, 'facility', id) ?? []);
  const closed = entries.find((entry) => !isLive(entry, at));
  if (closed) {
    const reason = closed.state === 'revoked' ? 'facility_revoked' : 'facility_expired';
    return { ...refusal(reason), facilityId: closed.granteeId };
  }
  const { facilityId } = visit;
  const ends = entries.map(endOf);
  const grant = findEntry(choices, 'facility', facilityId);
  // A doctor who has left the facility must not see more than its grant showed.
  const scope = intersectScopes(USUAL_SCOPE, grant ?? USUAL_SCOPE);
  const most = withdrawnScope(choices.entry('doctor', visit.doctor.id), entries);
  if (grant && visit.doctor.heldFacilityIds.includes(facilityId)) {
    return limit({ ...access('facility_granted', scope, earliest(ends)), facilityId }, most);
  }
  if (isOver(visit, at)) return refusal('none');
  return limit(access('visit', scope, earliest([visitAccessEnd(visit), ...ends])), most);
}

/**
 * A doctor who leaves the revoked facility must not see more than their withdrawn grant showed.
 * Once one of their facilities is granted anew, they follow that.
 */
function withdrawnScope(withdrawn: EntryFacts | undefined, facilities: EntryFacts[]): Scope {
  const since = withdrawn?.narrowedAt;
  if (!since) return USUAL_SCOPE;
  return facilities.some(({ grantedAt }) => grantedAt && grantedAt > since)
    ? USUAL_SCOPE
    : withdrawn;
}

/** What the doctor's own entry and any outside refusal say; undefined where there is neither. */
export function decideForDoctor(
  doctorId: string,
  facilityIds: string[],
  choices: Choices,
  at: Date,
): Decision | undefined {
  const entry = findEntry(choices, 'doctor', doctorId);
  if (entry && !isLive(entry, at)) return decideByEntry(entry, at);
  const refusedAt = outsideRefusalOf(doctorId, facilityIds, choices);
  const lifted = entry?.grantedAt && refusedAt && entry.grantedAt > refusedAt;
  if (refusedAt && !lifted) return refusal('refused_elsewhere');
  return entry && decideByEntry(entry, at);
}

/** The same for a facility, whose grant never lifts an outside refusal. */
export function decideForFacility(id: string, choices: Choices, at: Date): Decision | undefined {
  if (outsideRefusalOf(null, [id], choices)) return refusal('refused_elsewhere');
  const entry = findEntry(choices, 'facility', id);
  return entry && decideByEntry(entry, at);
}

/** When the latest outside refusal of this doctor, of one of these facilities or of everybody was made. */
export function outsideRefusalOf(
  doctorId: string | null,
  facilityIds: string[],
  choices: Choices,
): Date | null {
  return latest([
    choices.refusedAt('everybody', ''),
    doctorId === null ? null : choices.refusedAt('doctor', doctorId),
    ...facilityIds.map((id) => choices.refusedAt('facility', id)),
  ]);
}

/** The facilities whose revocation closes the record for this visit. */
function facilitiesOf({ facilityId, doctor }: VisitFacts, choices: Choices): string[] {
  return [...new Set([facilityId, ...facilitiesOfDoctor(doctor, choices)])];
}

/** The same, with those whose narrowing would end the visit's own sharing. */
export function facilitiesBearingOn(visit: VisitFacts, choices: Choices): string[] {
  const sharing = sharingOf(visit, choices);
  const left = sharing?.visitId === visit.id ? leftSince(visit.doctor, sharing.chosenAt) : [];
  return [...facilitiesOf(visit, choices), ...left];
}

/**
 * The facilities that the doctor has left since a sharing was chosen. Any later narrowing of one
 * counts, because only the latest is stored and an earlier one may have come before they left.
 */
function leftSince({ formerFacilities }: DoctorFacts, chosenAt: Date): string[] {
  return Object.entries(formerFacilities)
    .filter(([, heldUntil]) => chosenAt <= new Date(heldUntil))
    .map(([id]) => id);
}

/** Where the doctor has a post, or had one while the record was closed to it: leaving opens nothing. */
export function facilitiesOfDoctor(doctor: DoctorFacts, choices: Choices): string[] {
  const leftWhileClosed = Object.entries(doctor.formerFacilities)
    .filter(([id, heldUntil]) => {
      const since = closedSince(id, choices);
      return since !== null && since <= new Date(heldUntil);
    })
    .map(([id]) => id);
  return [...doctor.possibleFacilityIds, ...leftWhileClosed];
}

/** From when a facility is revoked, expired or refused elsewhere. An expiry may be yet to come. */
function closedSince(facilityId: string, choices: Choices): Date | null {
  const entry = findEntry(choices, 'facility', facilityId);
  return earliest([entry && closesAt(entry), choices.refusedSince('facility', facilityId)]);
}

/** From when an entry refuses access without a break; null for a grant with no end, or a withdrawn one. */
export function closesAt(entry: EntryFacts): Date | null {
  // Repeating a revocation moves `narrowedAt`, and restoring one after a merge moves `changedAt`.
  return entry.state === 'revoked'
    ? earliest([entry.closedSince, entry.changedAt, entry.narrowedAt])
    : endOf(entry);
}

/** Whether the visit no longer gives access by itself. */
export function isOver(visit: Pick<VisitFacts, 'status' | 'end'>, at: Date): boolean {
  return visit.status === 'cancelled' || visit.status === 'no_show' || at >= visitAccessEnd(visit);
}

export function isLive(entry: EntryFacts, at: Date): boolean {
  const end = endOf(entry);
  return entry.state === 'granted' && (end === null || at < end);
}

export function refusal(reason: AccessReason): Decision {
  return { allowed: false, reason, endsAt: null, ...EMPTY_SCOPE };
}

/** The moment that "on the day" asks about: the visit's start, or now once that has passed. */
export function onTheDay(visit: { start: Date }, now: Date): Date {
  return visit.start > now ? visit.start : now;
}

function access(reason: AccessReason, scope: Scope, endsAt: Date | null): Decision {
  const { parts, includePrivate } = scope;
  return { allowed: true, reason, endsAt, parts, includePrivate };
}

function decideByEntry(entry: EntryFacts, at: Date): Decision {
  if (isLive(entry, at)) return access('granted', entry, endOf(entry));
  return refusal(entry.state === 'granted' ? 'expired' : 'revoked');
}

function limit(decision: Decision, scope: Scope): Decision {
  if (!decision.allowed) return decision;
  const both = intersectScopes(decision, scope);
  return both.parts.length > 0 ? { ...decision, ...both } : refusal('not_shared');
}

function endOf({ until }: EntryFacts): Date | null {
  return until === null ? null : endOfDay(until);
}

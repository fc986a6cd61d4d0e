import {
  consentId,
  uniteScopes,
  type Consent,
  type VisitWithAccess,
  visitAccessEnd,
} from '@portal/contract';
import { findEntry } from './choices';
import {
  decide,
  facilitiesOfDoctor,
  isLive,
  onTheDay,
  outsideRefusalOf,
  refusal,
  sharingOf,
  type Decision,
} from './decide';
import type { Grantee } from './grantees';
import { decideForGrantee, planChange } from './plan-change';
import { presentAccess, scopeFor, type Reader } from './present-access';
import type { Entry, Standing, StandingVisit } from './standing';

interface DecidedVisit {
  visit: StandingVisit;
  decision: Decision;
}

/** Where one doctor or facility stands with a patient, and why. */
export function presentConsent(standing: Standing, grantee: Grantee, reader: Reader): Consent {
  const { personId, now, choices } = standing;
  const own = findEntry(choices, grantee.type, grantee.id);
  const byEntry = decideForGrantee(grantee, choices, now);
  const { current, earlier } = decideVisits(standing, grantee);
  const visits = [...earlier, ...current];
  const decision =
    grantee.type === 'doctor' ? widestAccess(visits, byEntry) : (byEntry ?? refusal('none'));
  const { allowed, ...access } = presentAccess(decision, reader);
  const key = { personId, granteeType: grantee.type, granteeId: grantee.id };
  const facility = own
    ? overriddenFacility(standing, own)
    : findEntry(choices, 'facility', decision.facilityId ?? '');
  const present = (decided: DecidedVisit): VisitWithAccess =>
    presentVisit(standing, decided, reader);

  return {
    id: consentId(key),
    ...key,
    ...access,
    granted: own ? own.state === 'granted' : allowed,
    until: own?.until ?? null,
    version: choices.entry(grantee.type, grantee.id)?.version ?? 0,
    name: grantee.name,
    specialty: grantee.specialty,
    specialtyCode: grantee.specialtyCode,
    place: grantee.place,
    access: allowed,
    entry: own ? { ...scopeFor(reader, own), live: byEntry?.allowed ?? false } : null,
    refusedElsewhereAt: [decision, byEntry].some((one) => one?.reason === 'refused_elsewhere')
      ? refusalTime(standing, grantee)
      : null,
    implicit: !own,
    changedAt: own?.changedAt.toISOString() ?? null,
    awaitsVisit: grantee.type === 'doctor' && allowed && standing.visitsOf(grantee).length === 0,
    facilityName: facility?.grantee.name ?? null,
    exceptions: own?.granteeType === 'facility' ? exceptionsTo(standing, own).map(namedDoctor) : [],
    visits: current.map(present),
    earlierVisits: earlier.map(present),
    onRevoke: revocationEffects(standing, grantee, visits, reader),
  };
}

/**
 * Every coming and just finished visit. Of the older ones, the latest that opens each scope, and the
 * latest under each sharing even if closed, since a grant would replace that sharing.
 */
function decideVisits(
  { visitsOf, choices, now }: Standing,
  grantee: Grantee,
): Record<'current' | 'earlier', DecidedVisit[]> {
  const decided = visitsOf(grantee).map((visit) => ({
    visit,
    decision: decide(visit, choices, now),
  }));
  const current = decided.filter(({ visit }) => now < visitAccessEnd(visit));
  const latest = new Map<string, DecidedVisit>();
  for (const { visit, decision } of decided) {
    const sharing = grantee.type === 'doctor' ? sharingOf(visit, choices) : undefined;
    if (now < visitAccessEnd(visit) || !(decision.allowed || sharing)) continue;
    const key = [visit.doctor.id, decision.parts, decision.includePrivate, sharing?.id].join();
    latest.set(key, { visit, decision });
  }
  return { current, earlier: [...latest.values()] };
}

/** A doctor can open any of their visits, so they see all that any gives, for as long as any does. */
function widestAccess(visits: DecidedVisit[], byEntry: Decision | undefined): Decision {
  const decisions = visits.map(({ decision }) => decision);
  const reach = ({ endsAt }: Decision): number => endsAt?.getTime() ?? Number.MAX_SAFE_INTEGER;
  const [longest] = decisions
    .filter(({ allowed }) => allowed)
    .sort((one, other) => reach(other) - reach(one));
  if (longest) return { ...longest, ...uniteScopes(decisions) };
  return decisions.findLast(({ reason }) => reason !== 'none') ?? byEntry ?? refusal('none');
}

/** The doctor's facilities, and those at which their visits with this patient were booked. */
function facilitiesAround({ choices, visitsOf }: Standing, doctor: Grantee): string[] {
  const bookedAt = visitsOf(doctor).map(({ facilityId }) => facilityId);
  return [...facilitiesOfDoctor(doctor, choices), ...bookedAt];
}

function refusalTime(standing: Standing, grantee: Grantee): string | null {
  const refusedAt =
    grantee.type === 'doctor'
      ? outsideRefusalOf(grantee.id, facilitiesAround(standing, grantee), standing.choices)
      : outsideRefusalOf(null, [grantee.id], standing.choices);
  return refusedAt?.toISOString() ?? null;
}

/** The entry of a doctor's facility, where the doctor's own entry says the opposite. */
function overriddenFacility(standing: Standing, own: Entry): Entry | undefined {
  const { choices, now } = standing;
  if (own.granteeType !== 'doctor') return undefined;
  return facilitiesAround(standing, own.grantee)
    .map((id) => findEntry(choices, 'facility', id))
    .find((facility) => facility && isLive(facility, now) !== isLive(own, now));
}

/** The entries of a facility's doctors that say the opposite of its own. */
function exceptionsTo(standing: Standing, facility: Entry): Entry[] {
  const { choices, now } = standing;
  const ofVisits = standing.visitsOf(facility.grantee).map(({ doctor }) => doctor.id);
  return [...new Set([...standing.doctorsAt(facility.granteeId), ...ofVisits])]
    .flatMap((id) => findEntry(choices, 'doctor', id) ?? [])
    .filter((entry) => isLive(entry, now) !== isLive(facility, now));
}

function revocationEffects(
  standing: Standing,
  grantee: Grantee,
  visits: DecidedVisit[],
  reader: Reader,
): Consent['onRevoke'] {
  const { choices, withdrawn } = planChange(standing, grantee, { granted: false }, reader);
  const closing = visits.filter(
    ({ visit, decision }) => decision.allowed && !decide(visit, choices, standing.now).allowed,
  );
  return {
    visits: closing.map(({ visit }) => namedVisit(visit)),
    doctors: withdrawn.map(namedDoctor),
  };
}

function presentVisit(
  { choices, now }: Standing,
  { visit, decision }: DecidedVisit,
  reader: Reader,
): VisitWithAccess {
  return {
    end: visit.end.toISOString(),
    ...namedVisit(visit),
    ...scopeFor(reader, decision),
    allowed: decision.allowed,
    allowedOnDay: decide(visit, choices, onTheDay(visit, now)).allowed,
    hasSharing: sharingOf(visit, choices) !== undefined,
  };
}

function namedVisit({ id, start, doctor }: StandingVisit): Consent['onRevoke']['visits'][number] {
  return { id, start: start.toISOString(), doctorName: doctor.name };
}

function namedDoctor({ grantee }: Entry): Consent['exceptions'][number] {
  return { id: grantee.id, name: grantee.name };
}

import { consentId, type Consent } from '@portal/contract';
import {
  decide,
  decideByChoice,
  findEntry,
  isLive,
  onTheDay,
  presentAccess,
  refusal,
  type Decision,
} from './decide';
import type { Grantee } from './grantees';
import { entryOf, planChange } from './plan-change';
import { touches, type Entry, type Standing, type StandingVisit } from './standing';

/** Where one doctor or facility stands with a patient, and why. */
export function presentConsent(standing: Standing, grantee: Grantee): Consent {
  const { personId, now, entries } = standing;
  const own = findEntry(entries, grantee.type, grantee.id);
  const visits = standing.visits.filter((visit) => touches(grantee, visit));
  const decision = own ? decideByChoice(own, now) : implicitDecision(standing, grantee, visits);
  const { allowed, reason, lastDay } = presentAccess(decision);
  const key = { personId, granteeType: grantee.type, granteeId: grantee.id };
  const facility = own
    ? overriddenFacility(standing, own)
    : findEntry(entries, 'facility', decision.facilityId ?? '');

  return {
    ...key,
    id: consentId(key),
    granted: own ? own.state === 'granted' : allowed,
    until: own?.until ?? null,
    version: entryOf(standing, grantee)?.version ?? 0,
    name: grantee.name,
    specialty: grantee.specialty,
    specialtyCode: grantee.specialtyCode,
    place: grantee.place,
    access: allowed,
    reason,
    lastDay,
    implicit: !own,
    changedAt: own?.changedAt.toISOString() ?? null,
    awaitsVisit: grantee.type === 'doctor' && reason === 'granted' && !grantee.hasVisit,
    facilityName: facility?.grantee.name ?? null,
    exceptions: entries
      .filter((entry) => own && overriddenFacility(standing, entry) === own)
      .map(namedDoctor),
    visits: visits.map((visit) => ({
      ...namedVisit(visit),
      allowed: decide(visit, entries, now).allowed,
      allowedOnDay: decide(visit, entries, onTheDay(visit, now)).allowed,
    })),
    onRevoke: revocationEffects(standing, grantee, visits),
  };
}

/** Without an entry of their own, a doctor has the longest access that any visit gives. */
function implicitDecision(standing: Standing, grantee: Grantee, visits: StandingVisit[]): Decision {
  if (grantee.type === 'facility') return refusal('none');
  const decisions = visits.map((visit) => decide(visit, standing.entries, standing.now));
  const reach = ({ allowed, endsAt }: Decision): number =>
    allowed ? (endsAt?.getTime() ?? Number.MAX_SAFE_INTEGER) : 0;
  return decisions.sort((one, other) => reach(other) - reach(one))[0] ?? refusal('none');
}

/** The entry of a doctor's facility, where the doctor's own entry says the opposite. */
function overriddenFacility({ entries, visits, now }: Standing, own: Entry): Entry | undefined {
  if (own.granteeType !== 'doctor' || own.state === 'withdrawn') return undefined;
  const bookedAt = visits.flatMap((visit) => (touches(own.grantee, visit) ? visit.facilityId : []));
  return [own.grantee.facilityId, ...bookedAt]
    .map((id) => findEntry(entries, 'facility', id))
    .find((facility) => facility && isLive(facility, now) !== isLive(own, now));
}

function revocationEffects(
  standing: Standing,
  grantee: Grantee,
  visits: StandingVisit[],
): Consent['onRevoke'] {
  const { outcome, withdrawn } = planChange(standing, grantee, { granted: false });
  const opens = (visit: StandingVisit, { entries, now }: Standing): boolean =>
    decide(visit, entries, now).allowed;
  return {
    visits: visits
      .filter((visit) => opens(visit, standing) && !opens(visit, outcome))
      .map(namedVisit),
    doctors: withdrawn.map(namedDoctor),
  };
}

function namedVisit({ id, start, doctor }: StandingVisit): Consent['onRevoke']['visits'][number] {
  return { id, start: start.toISOString(), doctorName: doctor.name };
}

function namedDoctor({ grantee }: Entry): Consent['exceptions'][number] {
  return { id: grantee.id, name: grantee.name };
}

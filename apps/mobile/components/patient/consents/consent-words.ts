import type { Consent } from '@portal/contract';
import type { TFunction } from 'i18next';
import { specialtyName } from '@/components/directory/directory-words';

/** A doctor's specialty and facility, or a facility's city. */
export function describeGrantee(
  t: TFunction,
  { specialty, specialtyCode, place }: Consent,
): string {
  const field = specialty === null ? '' : specialtyName(t, { specialty, specialtyCode });
  return [field, place].filter(Boolean).join(' · ');
}

/** Why and until when, as the server decided it. */
function mainSentence(t: TFunction, consent: Consent): string {
  const { granteeType, lastDay, facilityName, changedAt, until, visits } = consent;
  const dated = (key: 'doctor' | 'facility' | 'viaFacility'): string =>
    lastDay
      ? t(`consent.why.${key}`, { lastDay, facilityName })
      : t(`consent.why.${key}Endless`, { facilityName });

  switch (consent.reason) {
    case 'visit':
    case 'shared': {
      const start = visits.filter(({ allowed }) => allowed).at(-1)?.start;
      const key = lastDay ? consent.reason : 'sharedEndless';
      return t(`consent.why.${key}`, { start, lastDay });
    }
    case 'not_shared':
      return t('consent.why.notShared');
    case 'refused_elsewhere':
      return t('consent.why.refusedElsewhere', { at: consent.refusedElsewhereAt });
    case 'granted':
      return dated(granteeType);
    case 'facility_granted':
      return dated('viaFacility');
    case 'revoked':
      return t('consent.why.revoked', { changedAt });
    case 'expired':
      return t('consent.why.expired', { until });
    case 'facility_revoked':
      return t('consent.why.facilityRevoked', { facilityName });
    case 'facility_expired':
      return t('consent.why.facilityExpired', { facilityName });
    case 'cancelled':
    case 'none':
      return t('consent.why.none');
  }
}

/** Names an entry as it was saved. "Saved." shows only while it matches, and so never changes its words. */
export function savedMark({ id, version, access }: Consent): string {
  return [id, version, access].join('~');
}

export function explainConsent(t: TFunction, consent: Consent): string {
  const { granteeType, reason, awaitsVisit, implicit, facilityName, exceptions } = consent;
  const names = exceptions.map(({ name }) => name).join(', ');
  return [
    mainSentence(t, consent),
    granteeType === 'facility' &&
      reason === 'refused_elsewhere' &&
      t('consent.why.refusedFacility'),
    awaitsVisit && t('consent.why.awaitsVisit'),
    !implicit && facilityName && t('consent.why.overrides', { facilityName }),
    names && t('consent.why.exceptions', { names }),
  ]
    .filter(Boolean)
    .join(' ');
}

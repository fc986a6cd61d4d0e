import { grantsMore, onlyNarrows, type Consent, type GrantTerms } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useWhen } from '@/components/ui';

/** Whether a grant would give anything that is not given now. */
export function widensAccess(consent: Consent, grant: GrantTerms): boolean {
  const { access, parts, includePrivate, lastDay } = consent;
  if (onlyNarrowsEntry(consent, grant)) return false;
  return !access || grantsMore(grant, { parts, includePrivate, until: lastDay });
}

function onlyNarrowsEntry({ entry, until }: Consent, grant: GrantTerms): boolean {
  return entry !== null && entry.live && onlyNarrows({ ...entry, until }, grant);
}

/** What must be said before a grant is saved: that it widens access, and what it overrides. */
export function GrantEffects({
  consent,
  grant,
}: {
  consent: Consent;
  grant: GrantTerms;
}): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { name, granteeType, access, refusedElsewhereAt } = consent;
  const isDoctor = granteeType === 'doctor';
  const replaced = [...consent.earlierVisits, ...consent.visits].filter(
    ({ hasSharing }) => hasSharing && isDoctor && !onlyNarrowsEntry(consent, grant),
  );
  const days = [...new Set(replaced.map(({ start }) => when.date(start, 'dayMonth')))].join(', ');
  const staysRefused = refusedElsewhereAt !== null && !isDoctor;
  const sentences = [
    widensAccess(consent, grant) &&
      !staysRefused &&
      t(access ? 'consent.effects.widens' : 'consent.effects.grants', { name }),
    days && t('consent.effects.replacesSharing', { days }),
    staysRefused && t('consent.why.refusedElsewhere', { at: refusedElsewhereAt }),
    refusedElsewhereAt &&
      t(isDoctor ? 'consent.effects.liftsRefusal' : 'consent.why.refusedFacility'),
  ].filter(Boolean);
  return (
    <>
      {sentences.length > 0 && (
        <Notice tone="warning" icon="unlock">
          {sentences.join(' ')}
        </Notice>
      )}
    </>
  );
}

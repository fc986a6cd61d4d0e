import { ageOn } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills } from '@/components/ui';
import { useProfile, type Profile } from '@/context/profile';
import { useToday } from '@/lib/clock';

/** Shows nothing to someone who acts only for themselves. */
export function ProfileSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const { profiles, personId, open } = useProfile();
  const today = useToday();
  if (profiles.length < 2) return null;

  function labelOf({ person: { firstName, birthDate }, relation }: Profile): string {
    if (relation === 'self') return t('home.me');
    return birthDate ? `${firstName}, ${ageOn(birthDate, today)}` : firstName;
  }
  const options = profiles.map((profile) => ({
    value: profile.person.id,
    label: labelOf(profile),
  }));
  return <Pills label={t('home.profiles')} options={options} value={personId} onChange={open} />;
}

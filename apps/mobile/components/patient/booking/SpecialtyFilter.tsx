import { FAMILY_MEDICINE, PAEDIATRICS } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { Pills } from '@/components/ui';
import { useSpecialtiesQuery } from '@/store/directory';

export const ANY_SPECIALTY = '';

interface Props {
  value: string;
  forChild: boolean;
  onChange(specialty: string): void;
}

/** Without its specialties the list can still be searched, so a failed load leaves only "All". */
export function SpecialtyFilter({ value, forChild, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDirectoryWords();
  const { data } = useSpecialtiesQuery({ query: { serviceType: 'consultation' } });
  const specialties = (data?.items ?? [])
    .map((specialty) => ({ value: specialty.key, label: words.specialty(specialty) }))
    .sort((one, other) => one.label.localeCompare(other.label));
  const first = (forChild ? [PAEDIATRICS, ...FAMILY_MEDICINE] : []).flatMap((key) =>
    specialties.filter((specialty) => specialty.value === key),
  );
  const all = { value: ANY_SPECIALTY, label: t('booking.find.all') };
  return (
    <Pills
      label={t('booking.find.specialty')}
      options={[...first, all, ...specialties.filter((specialty) => !first.includes(specialty))]}
      value={value}
      onChange={onChange}
    />
  );
}

import { dayOf, FAMILY_MEDICINE, PAEDIATRICS } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWhen } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { useFirstProviders } from '@/store/directory';
import { useIsChild } from '../use-is-child';
import { Tile } from './Tile';

const FOR_CHILDREN: (string | null)[] = [PAEDIATRICS, ...FAMILY_MEDICINE];

/** It names the earliest time; for a child, only that of a doctor who sees children. */
export function ConsultationTile(): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const today = useToday();
  const forChild = useIsChild();
  const starts = useFirstProviders(forChild)
    .filter(({ specialtyCode }) => !forChild || FOR_CHILDREN.includes(specialtyCode))
    .flatMap(({ slots }) => slots[0]?.start ?? []);
  // Paediatricians head a child's list, so one who is free today goes before a family doctor.
  const earliest = starts.find((start) => dayOf(start) <= today) ?? starts.sort()[0];
  const caption = earliest
    ? t(dayOf(earliest) > today ? 'home.noneToday' : 'home.earliest', {
        when: when.inline(earliest),
      })
    : t('home.consultationHint');
  return (
    <Tile
      icon="video"
      title={t('home.consultation')}
      caption={caption}
      href="/providers?serviceType=consultation"
      className="bg-primary"
    />
  );
}

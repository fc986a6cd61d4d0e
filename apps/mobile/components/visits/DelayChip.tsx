import type { Visit } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';
import { delayMinutesOf } from './timing';

export function DelayChip({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const minutes = delayMinutesOf(visit);
  if (minutes <= 0 || visit.status !== 'booked' || visit.consultation?.connectedAt) return null;
  return <Chip tone="warning" icon="clock" label={t('call.late', { minutes })} />;
}

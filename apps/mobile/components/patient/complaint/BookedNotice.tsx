import type { Visit } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useWhen } from '@/components/ui';

/** The chat follows Confirm at once, so it must say that the booking is made and needs no answers. */
export function BookedNotice({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  if (visit.status !== 'booked' || visit.blocked) return null;
  return (
    <Notice tone="good" title={t('complaint.booked')}>
      {`${when.zoned(when.long(visit.start))} · ${visit.doctor.name}`}
    </Notice>
  );
}

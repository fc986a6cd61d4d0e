import { after, dayOf, MINUTE_MS, YEREVAN_OFFSET_MS } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailLine } from '@/components/ui';

/** A time as the phone's own clock will show it, where that is not Yerevan's. */
export function LocalTime({ at }: { at: string }): ReactElement | null {
  const { t } = useTranslation();
  const aheadMs = -new Date(at).getTimezoneOffset() * MINUTE_MS - YEREVAN_OFFSET_MS;
  if (aheadMs === 0) return null;
  // Texts word an instant as it reads in Yerevan, so it is shifted by the difference.
  const local = after(at, aheadMs);
  const isSameDay = dayOf(local) === dayOf(at);
  return (
    <DetailLine icon="globe">
      {t(isSameDay ? 'call.local.time' : 'call.local.dayTime', { local })}
    </DetailLine>
  );
}

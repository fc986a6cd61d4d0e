import type { Visit } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Text } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/connection';
import { useStopWaitingMutation } from '@/store/consultation';

/** From the start it says when the patient can give up on the doctor, and then offers it. */
export function StopWaiting({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [stop, { isLoading, error }] = useStopWaitingMutation();
  const from = visit.consultation?.stopWaitingFrom;
  const words = visit.priceAmd > 0 ? 'call.stop.paid' : 'call.stop.free';

  if (!from || visit.blocked) return null;
  if (!visit.consultation?.canStopWaiting) {
    if (now < new Date(visit.start)) return null;
    return <Text variant="caption">{t(`${words}.from`, { from })}</Text>;
  }
  return (
    <>
      <Button
        variant="softDanger"
        label={t(`${words}.action`)}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        open={asking}
        onClose={() => setAsking(false)}
        title={t('call.stop.title')}
        confirmLabel={t('call.stop.confirm')}
        cancelLabel={t('call.stop.keep')}
        onConfirm={() => void stop({ params: { id: visit.id } })}
        busy={isLoading}
        error={error}
      >
        {t(`${words}.message`, { price: visit.priceAmd })}
      </ConfirmSheet>
    </>
  );
}

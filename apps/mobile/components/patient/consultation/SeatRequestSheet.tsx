import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { useAnswerSeatRequestMutation } from '@/store/consultation';

/** Asks the seat's occupant whether another account may take their place. Closing it declines. */
export function SeatRequestSheet({
  visitId,
  name,
}: {
  visitId: string;
  name: string;
}): ReactElement {
  const { t } = useTranslation();
  // Offline it could be neither answered nor closed, and would cover the call's controls.
  const online = useOnline();
  const [answer, { isLoading, isSuccess, error }] = useAnswerSeatRequestMutation();
  const reply = (agree: boolean): void => void answer({ params: { id: visitId }, body: { agree } });
  return (
    <ConfirmSheet
      open={online && !isSuccess}
      title={t('call.seat.title', { name })}
      confirmLabel={t('call.seat.give')}
      cancelLabel={t('call.seat.stay')}
      onConfirm={() => reply(true)}
      onClose={() => reply(false)}
      busy={isLoading}
      error={error}
    >
      {t('call.seat.message')}
    </ConfirmSheet>
  );
}

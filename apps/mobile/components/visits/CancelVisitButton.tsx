import { SECOND_MS, type Visit } from '@portal/contract';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, useWhen } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/connection';
import { useCancelVisitMutation } from '@/store/visits';

/** What cancelling will do, told before it is confirmed. */
function consequenceOf(visit: Visit, canCancel: boolean, t: TFunction): string {
  if (!canCancel)
    return t(visit.status === 'booked' ? 'visits.cancel.closed' : 'errors.visit_closed');
  if (visit.doctorActions) return t('doctor.cancelMessage');
  if (visit.invoice?.status === 'paid') return t('visits.cancel.refund', { price: visit.priceAmd });
  return t(visit.invoice ? 'visits.cancel.nothingOwed' : 'visits.cancel.free');
}

export function CancelVisitButton({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [cancel, { isLoading, isSuccess, error, reset }] = useCancelVisitMutation();
  // The deadline can pass while the sheet is open, long before the visit is fetched again.
  const now = useNow(asking ? SECOND_MS : undefined);
  const canCancel = visit.canCancel && !(visit.cancelUntil && now > new Date(visit.cancelUntil));
  const disabled = !canCancel || !online || isSuccess;

  function ask(): void {
    reset();
    setAsking(true);
  }

  return (
    <>
      <Button
        variant="softDanger"
        label={t('visits.cancel.action')}
        disabled={disabled}
        onPress={ask}
      />
      <ConfirmSheet
        destructive
        open={asking && !isSuccess}
        onClose={() => setAsking(false)}
        title={t('visits.cancel.title')}
        subtitle={`${when.long(visit.start)} · ${visit.patient.name}`}
        namesPatient
        confirmLabel={t('visits.cancel.confirm')}
        cancelLabel={t('visits.cancel.keep')}
        onConfirm={() => void cancel({ params: { id: visit.id } })}
        busy={isLoading}
        disabled={disabled}
        error={error}
      >
        {consequenceOf(visit, canCancel, t)}
      </ConfirmSheet>
    </>
  );
}

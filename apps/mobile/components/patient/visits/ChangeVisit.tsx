import type { Visit } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice, Text, useWhen } from '@/components/ui';
import { CancelVisitButton } from '@/components/visits/CancelVisitButton';
import { addToCalendar } from '@/lib/calendar';
import { useOnline } from '@/lib/connection';
import { useCalendarFileMutation } from '@/store/visits';
import { providerLink } from './provider-link';

/** What can be done about a booked visit's time. A disabled button has its reason below it. */
export function ChangeVisit({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const online = useOnline();
  const paid = visit.invoice?.status === 'paid';

  function deadline(): string {
    if (!visit.cancelUntil) return t('visits.cancel.notYours');
    if (!visit.canCancel) return t('visits.cancel.closed');
    const time = when.inline(visit.cancelUntil);
    return t(paid ? 'visits.cancel.refundUntil' : 'visits.cancel.until', { time });
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('visits.page.move')}
          disabled={!visit.canCancel || !online}
          onPress={() => router.push(providerLink(visit, { moveVisitId: visit.id }))}
        />
        <CancelVisitButton visit={visit} />
      </ButtonRow>
      <Text variant="caption" className="text-center">
        {deadline()}
      </Text>
      <AddToCalendar visitId={visit.id} disabled={!online} />
    </>
  );
}

function AddToCalendar({
  visitId,
  disabled,
}: {
  visitId: string;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [fetchFile, { isLoading }] = useCalendarFileMutation();
  const [failed, setFailed] = useState(false);

  async function add(): Promise<void> {
    setFailed(false);
    await addToCalendar(await fetchFile({ params: { id: visitId } }).unwrap());
  }

  return (
    <>
      <Button
        variant="plain"
        icon="calendar"
        label={t('visits.page.addToCalendar')}
        busy={isLoading}
        disabled={disabled}
        onPress={() => void add().catch(() => setFailed(true))}
      />
      {failed && <Notice>{t('visits.calendar.failed')}</Notice>}
    </>
  );
}

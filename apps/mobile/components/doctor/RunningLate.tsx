import { DELAYS_IN_MINUTES } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, Sheet, Text } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { useAnnounceDelayMutation } from '@/store/consultation';

export function RunningLate(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const [announce, { data, error, isLoading, reset }] = useAnnounceDelayMutation();
  const title = t('doctor.late.title');

  function close(): void {
    setOpen(false);
    reset();
  }

  return (
    <>
      <Button
        variant="outline"
        icon="clock"
        label={title}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={title} locked={isLoading}>
        {data ? (
          <>
            <Notice tone={data.delayed > 0 ? 'good' : 'info'}>
              {data.delayed > 0
                ? t('doctor.late.told', { visits: data.delayed })
                : t('doctor.late.nobody')}
            </Notice>
            <Button label={t('common.done')} onPress={close} />
          </>
        ) : (
          <>
            <Text>{t('doctor.late.message')}</Text>
            <ErrorNotice error={error} />
            {DELAYS_IN_MINUTES.map((minutes) => (
              <Button
                key={minutes}
                variant="outline"
                label={t('call.late', { minutes })}
                disabled={isLoading}
                onPress={() => void announce({ body: { minutes } })}
              />
            ))}
          </>
        )}
      </Sheet>
    </>
  );
}

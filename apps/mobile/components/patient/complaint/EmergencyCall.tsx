import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useEmergencyCall } from './use-emergency-call';

export function EmergencyCall(): ReactElement {
  const { t } = useTranslation();
  const { number, call } = useEmergencyCall();
  return (
    <>
      <Notice icon="alert-triangle">{t('complaint.emergency')}</Notice>
      <Button
        variant="danger"
        icon="phone"
        label={t('complaint.callEmergency', { number })}
        onPress={call}
      />
    </>
  );
}

import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useMe } from '@/context/session';

export function EmergencyCall(): ReactElement {
  const { t } = useTranslation();
  const number = useMe().emergencyNumber;
  // On a device that cannot call, the number on the button is what helps.
  const call = (): void => void openURL(`tel:${number}`).catch(() => undefined);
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

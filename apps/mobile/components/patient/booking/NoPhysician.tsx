import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';

export function NoPhysician(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="user" title={t('booking.physician.none')}>
      <Button
        variant="outline"
        label={t('booking.times.consultOnline')}
        onPress={() => router.replace('/providers?serviceType=consultation')}
      />
    </EmptyState>
  );
}

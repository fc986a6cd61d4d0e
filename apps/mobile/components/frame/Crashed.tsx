import type { ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, EmptyState, Screen } from '@/components/ui';
import { cacheStorage } from '@/lib/cache-storage';
import { retireSecrets } from '@/lib/secrets';
import { STORED_NAME } from '@/store/persistence';

/**
 * Takes the app's place after a render error, or when secure storage cannot be read. It uses no
 * session and no store, and never shows the error, whose text could hold medical data.
 */
export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  // The way out when what the device has stored is itself the cause.
  async function signOut(): Promise<void> {
    await Promise.allSettled([retireSecrets(), cacheStorage.removeItem(STORED_NAME)]);
    await retry();
  }

  return (
    <Screen title={t('frame.appName')} back={false}>
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title={t('frame.crashed.title')}
        message={t('frame.crashed.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
        <Button
          variant="plain"
          label={t('frame.crashed.signOut')}
          onPress={() => setIsAsking(true)}
        />
      </EmptyState>
      <ConfirmSheet
        destructive
        open={isAsking}
        onClose={() => setIsAsking(false)}
        title={t('frame.crashed.signOut')}
        confirmLabel={t('common.confirm')}
        onConfirm={signOut}
      >
        {t('frame.crashed.signOutEffect')}
      </ConfirmSheet>
    </Screen>
  );
}

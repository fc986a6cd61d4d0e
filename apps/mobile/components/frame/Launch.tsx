import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Loading } from '@/components/ui';
import { useSession } from '@/context/session';

/** Shown until it is known who is signed in. */
export function Launch(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <View role="main" className="flex-1 justify-center bg-page p-4">
      {session.status === 'unreachable' ? (
        <EmptyState icon="wifi-off" title={t('frame.cannotOpen')} message={session.failure.message}>
          <Button label={t('common.retry')} onPress={session.retry} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </View>
  );
}

import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Loading, Screen } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { laterPart, retryPart } from '@/lib/later';
import { useSignal } from '@/lib/signal';
import type { LaterScreens } from './later-screens';

const part = laterPart(() => import('./later-screens'));

function NotLoaded(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retry(): Promise<void> {
    setIsRetrying(true);
    await retryPart(part);
    setIsRetrying(false);
  }

  return (
    <Screen title={t('frame.appName')}>
      <View role="alert">
        <EmptyState
          icon={isOnline ? 'alert-circle' : 'wifi-off'}
          tone="warning"
          title={t('common.notLoaded')}
          message={isOnline ? undefined : t('frame.offline')}
        >
          <Button label={t('common.retry')} busy={isRetrying} onPress={retry} />
        </EmptyState>
      </View>
    </Screen>
  );
}

export function laterScreen(name: keyof LaterScreens): ComponentType {
  return function LaterScreen(props) {
    const { value, hasFailed } = useSignal(part.state);
    useEffect(() => void part.load(), []);
    const Loaded = value?.laterScreens[name] as ComponentType | undefined;
    if (Loaded) return <Loaded {...props} />;
    if (hasFailed) return <NotLoaded />;
    return (
      <View role="main" className="flex-1 justify-center bg-page">
        <Loading />
      </View>
    );
  };
}

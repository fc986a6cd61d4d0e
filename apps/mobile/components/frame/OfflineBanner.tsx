import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Icon, Text, useAnnounce } from '@/components/ui';
import { useOnline } from '@/lib/connection';

function Banner(): ReactElement {
  const text = useTranslation().t('frame.offlineBanner');
  const { top } = useSafeAreaInsets();
  useAnnounce(text);
  return (
    <View role="alert" className="bg-warning-tint" style={{ paddingTop: top }}>
      <View className="flex-row items-center justify-center gap-2 px-4 py-2">
        <Icon name="wifi-off" size={16} color="warning-text" />
        <Text variant="small" weight="semibold" color="warning-text" maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      </View>
    </View>
  );
}

/** A browser measures insets for the whole window, which would leave a band below the banner. */
function Insets({ hasTop, children }: { hasTop: boolean; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={hasTop ? insets : { ...insets, top: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

/** Shows above its children while there is no connection, and takes the status bar's inset. */
export function OfflineBanner({ children }: { children: ReactNode }): ReactElement {
  const isOnline = useOnline();
  return (
    <>
      {!isOnline && <Banner />}
      <SafeAreaProvider>
        <Insets hasTop={isOnline}>{children}</Insets>
      </SafeAreaProvider>
    </>
  );
}

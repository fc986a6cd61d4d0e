import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
        <Text variant="small" weight="semibold" color="warning-text" className="shrink">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function OfflineBanner(): ReactElement | null {
  return useOnline() ? null : <Banner />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useOnline } from '@/lib/connection';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="alert" className="bg-warning-tint p-2">
      <Text>{t('frame.offlineBanner')}</Text>
    </View>
  );
}

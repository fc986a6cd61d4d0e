import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, Text, type IconName } from '@/components/ui';

interface Props {
  /** An icon, or a whole picture. */
  icon: IconName | ReactElement;
  title: string;
  children: ReactNode;
}

export function Hero({ icon, title, children }: Props): ReactElement {
  return (
    <View className="items-center gap-1 pb-2 pt-6">
      {typeof icon === 'string' ? <IconDisc icon={icon} tone="good" size="large" /> : icon}
      <Text variant="hero" heading={1} className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {children}
      </Text>
    </View>
  );
}

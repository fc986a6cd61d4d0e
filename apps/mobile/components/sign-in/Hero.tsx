import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, Text } from '@/components/ui';

interface Props {
  icon: ComponentProps<typeof IconDisc>['icon'];
  title: string;
  children: ReactNode;
}

export function Hero({ icon, title, children }: Props): ReactElement {
  return (
    <View className="items-center gap-1 pb-2 pt-6">
      <IconDisc icon={icon} tone="good" size="large" />
      <Text variant="hero" heading={1} className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {children}
      </Text>
    </View>
  );
}

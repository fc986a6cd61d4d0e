import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, Text, useIsCramped, type IconName } from '@/components/ui';

interface Props {
  /** An icon, or a whole picture. */
  icon: IconName | ReactElement;
  title: string;
  children: ReactNode;
}

export function Hero({ icon, title, children }: Props): ReactElement {
  const isCramped = useIsCramped();
  const picture =
    typeof icon === 'string' ? <IconDisc icon={icon} tone="good" size="large" /> : icon;
  return (
    <View className={`items-center gap-1 pb-2 ${isCramped ? '' : 'pt-6'}`}>
      {!isCramped && picture}
      <Text variant="hero" heading={1} className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {children}
      </Text>
    </View>
  );
}

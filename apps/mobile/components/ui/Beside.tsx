import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale';

interface BesideProps {
  /** The width that the words need, at the normal text size. */
  room?: number;
  trailing: ReactNode;
  className?: string;
  children: ReactNode;
}

/** Words with a chip, price or button beside them, which goes below when it would squeeze them. */
export function Beside({
  room = 144,
  trailing,
  className = '',
  children,
}: BesideProps): ReactElement {
  const flexBasis = room * useFontScale();
  return (
    <View className={`flex-row flex-wrap items-center gap-x-2 gap-y-1 ${className}`}>
      <View className="shrink grow" style={{ flexBasis }}>
        {children}
      </View>
      {trailing}
    </View>
  );
}

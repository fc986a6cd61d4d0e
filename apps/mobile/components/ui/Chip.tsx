import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme';
import { tintColor } from './tones';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Chip({ label, tone = 'neutral', icon, className = '' }: ChipProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-1 ${className}`}
      style={tintColor(tone)}
    >
      {icon && <Icon inline name={icon} size={12} color={`${tone}-text`} />}
      <Text variant="small" weight="semibold" color={`${tone}-text`}>
        {label}
      </Text>
    </View>
  );
}

const MAX_BADGE = 99;

/** Whatever carries it says the count in its own label. */
export function Badge({
  count,
  className = '',
}: {
  count: number;
  className?: string;
}): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={`h-5 min-w-5 items-center justify-center rounded-full border-2 border-white bg-danger px-1 ${className}`}
    >
      <Text variant="small" weight="bold" color="white" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_BADGE ? `${MAX_BADGE}+` : count}
      </Text>
    </View>
  );
}

import Feather from '@expo/vector-icons/Feather';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale';
import { Text } from './Text';
import { colors, type ColorName, type Tone } from './theme';
import { tintColor } from './tones';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** It stands in a line of text, and grows with it. */
  inline?: boolean;
  className?: string;
}

const MAX_INLINE_SCALE = 1.5;

/** Decoration: what it means is always said in words too. */
export function Icon({
  name,
  size = 20,
  color = 'body',
  inline,
  className,
}: IconProps): ReactElement {
  const fontScale = useFontScale();
  const scale = inline ? Math.min(fontScale, MAX_INLINE_SCALE) : 1;
  return (
    <View aria-hidden className={className}>
      <Feather name={name} size={size * scale} color={colors[color]} />
    </View>
  );
}

const DISCS = {
  small: { disc: 32, icon: 16 },
  medium: { disc: 44, icon: 20 },
  large: { disc: 80, icon: 36 },
};

interface DiscProps {
  tone?: Tone;
  size?: keyof typeof DISCS;
  className?: string;
}

function Disc({
  tone = 'neutral',
  size = 'medium',
  className = '',
  children,
}: DiscProps & { children: ReactNode }): ReactElement {
  const { disc } = DISCS[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${className}`}
      style={[tintColor(tone), { width: disc, height: disc }]}
    >
      {children}
    </View>
  );
}

export function IconDisc({ icon, ...disc }: DiscProps & { icon: IconName }): ReactElement {
  const { tone = 'neutral', size = 'medium' } = disc;
  return (
    <Disc {...disc}>
      <Icon name={icon} size={DISCS[size].icon} color={`${tone}-text`} />
    </Disc>
  );
}

const AVATAR_TONES: Tone[] = ['info', 'good', 'violet', 'warning'];

/** Initials, in a colour that stays the same for a name. */
export function Avatar({ name, ...disc }: DiscProps & { name: string }): ReactElement {
  const words = name.split(/\s+/).filter(Boolean).slice(-2);
  const initials = words.map(([first]) => first).join('');
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = disc.tone ?? AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'info';
  const variant = disc.size === 'large' ? 'hero' : 'body';
  return (
    <Disc {...disc} tone={tone}>
      <Text
        variant={variant}
        heading={false}
        weight="bold"
        color={`${tone}-text`}
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </Disc>
  );
}

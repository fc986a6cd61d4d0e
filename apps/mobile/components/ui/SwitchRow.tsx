import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Beside } from './Beside';
import { IconDisc, type IconName } from './Icon';
import { useIsCramped } from './room';
import { Pressable } from './taps';
import { Text } from './Text';
import { colors, type Tone } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is an easy target and one stop for a screen reader. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { title, subtitle, icon, tone, value, onChange, disabled } = props;
  const isCramped = useIsCramped();
  const track = (
    <View
      className={`h-7 w-12 rounded-full p-0.5 ${value ? 'items-end' : 'items-start'}`}
      style={{
        backgroundColor: value ? colors.primary : colors.faint,
        opacity: disabled ? 0.5 : 1,
      }}
    >
      <View className="h-6 w-6 rounded-full bg-white" />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      {icon && !isCramped && <IconDisc icon={icon} tone={tone} />}
      <Beside room={120} trailing={track} className="flex-1">
        <Text variant="lead" weight="semibold" color="heading">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Beside>
    </Pressable>
  );
}

import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useIsCramped } from './room';
import { Pressable } from './taps';
import { Text } from './Text';
import { colors, shadows, type ColorName } from './theme';

const VARIANTS = {
  primary: { box: 'border-primary bg-primary', color: 'white' },
  success: { box: 'border-success bg-success', color: 'white' },
  danger: { box: 'border-danger bg-danger', color: 'white' },
  outline: { box: 'border-outline bg-card', color: 'body' },
  softDanger: { box: 'border-danger-line bg-danger-panel', color: 'danger-text' },
  plain: { box: 'border-transparent', color: 'primary' },
} satisfies Record<string, { box: string; color: ColorName }>;

const UNAVAILABLE = { box: 'border-line bg-line', color: 'muted' } as const;

interface PressProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

interface ButtonProps extends PressProps {
  variant?: keyof typeof VARIANTS;
  large?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    variant = 'primary',
    large,
    icon,
    trailingIcon,
    busy,
    disabled,
    className = '',
  } = props;
  const { box, color } = disabled && !busy ? UNAVAILABLE : VARIANTS[variant];
  const isCramped = useIsCramped();
  const size = large ? 'min-h-14 rounded-card' : 'min-h-12 rounded-panel';
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : props.onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 border px-3 py-2 active:opacity-70 ${size} ${box} ${className}`}
      style={large && variant === 'success' && !disabled ? { boxShadow: shadows.glow } : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && !isCramped && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant={large ? 'section' : 'subtitle'}
        heading={false}
        weight={color === 'white' ? 'bold' : 'semibold'}
        color={color}
        className="text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Pressable>
  );
}

/** Side by side while their labels fit, and stacked when they do not. */
export function ButtonRow({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <View className={`flex-row flex-wrap gap-2 ${className}`}>
      {Children.map(
        children,
        (child) => child && <View className="min-w-[47%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}

export function TextLink(
  props: PressProps & { color?: ColorName; underline?: boolean },
): ReactElement {
  const { label, color = 'primary', underline, disabled, className = '' } = props;
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      disabled={disabled}
      onPress={props.onPress}
      className={`min-h-11 min-w-11 max-w-full justify-center py-3 active:opacity-60 ${className}`}
    >
      <Text
        weight="semibold"
        color={disabled ? 'faint' : color}
        className={underline ? 'underline' : ''}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton(
  props: PressProps & { icon: IconName; color?: ColorName },
): ReactElement {
  const { icon, color = 'heading', disabled, className = '' } = props;
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      disabled={disabled}
      onPress={props.onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-line ${className}`}
    >
      <Icon name={icon} size={22} color={disabled ? 'outline' : color} />
    </Pressable>
  );
}

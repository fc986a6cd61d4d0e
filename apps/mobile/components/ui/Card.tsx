import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Beside } from './Beside';
import { Icon, IconDisc, type IconName } from './Icon';
import { useIsCramped } from './room';
import { Pressable } from './taps';
import { Text } from './Text';
import { colors, shadows, type Tone } from './theme';
import { panelColors } from './tones';

const PLAIN = { backgroundColor: colors.card, borderColor: colors.line };
const SELECTED = {
  backgroundColor: colors['info-panel'],
  borderColor: colors.primary,
  borderWidth: 2,
  padding: 15,
};

const HIGHLIGHTED = { borderColor: colors.success, borderWidth: 2, padding: 15 };

interface CardProps {
  tone?: Tone;
  onPress?: () => void;
  /** Makes it one of a set of choices. */
  selected?: boolean;
  /** Something is happening there now. */
  highlighted?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
}

export function Card({
  tone,
  onPress,
  selected,
  highlighted,
  disabled,
  accessibilityLabel,
  className = '',
  children,
}: CardProps): ReactElement {
  const classes = `gap-3 rounded-card border p-4 ${className}`;
  const style = [
    { boxShadow: shadows.card },
    tone ? panelColors(tone) : PLAIN,
    selected && SELECTED,
    highlighted && HIGHLIGHTED,
  ];
  if (!onPress)
    return (
      <View className={classes} style={style}>
        {children}
      </View>
    );
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      className={`active:opacity-70 ${classes}`}
      style={style}
    >
      {children}
    </Pressable>
  );
}

interface ItemProps {
  leading?: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  large?: boolean;
  className?: string;
}

/** A titled line. What trails it moves below the title when there is no room beside it. */
export function Item({
  leading,
  title,
  subtitle,
  trailing,
  chevron,
  large,
  className = '',
}: ItemProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      {!isCramped && leading}
      <Beside trailing={trailing} className="flex-1">
        <Text variant={large ? 'title' : 'subtitle'} heading={false}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Beside>
      {chevron && <Icon name="chevron-right" color="faint" />}
    </View>
  );
}

export function Divider({ className = '' }: { className?: string }): ReactElement {
  return <View className={`h-px bg-neutral-line ${className}`} />;
}

export function Rows({
  danger,
  children,
  className = '',
}: {
  /** For what ends something: deletion and sign-out. */
  danger?: boolean;
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <View
      className={`rounded-card border px-4 py-1 ${className}`}
      style={[PLAIN, { boxShadow: shadows.card }, danger && { borderColor: colors['danger-line'] }]}
    >
      {Children.toArray(children).map((row, position) => (
        <Fragment key={position}>
          {position > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowProps extends Pick<ItemProps, 'title' | 'subtitle' | 'trailing' | 'className'> {
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Row({
  icon,
  tone,
  title,
  onPress,
  accessibilityLabel,
  className = '',
  ...item
}: RowProps): ReactElement {
  const line = (
    <Item
      {...item}
      title={
        <Text weight="semibold" color="heading">
          {title}
        </Text>
      }
      leading={icon && <IconDisc icon={icon} tone={tone} size="small" />}
      chevron={Boolean(onPress)}
      className={`min-h-14 py-2.5 ${className}`}
    />
  );
  if (!onPress) return line;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="active:opacity-60"
    >
      {line}
    </Pressable>
  );
}

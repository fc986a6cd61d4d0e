import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Pressable } from './taps';
import { Text } from './Text';
import { useWhen } from './when';

/** A row of choices that scrolls sideways, out to the screen's edges. */
function Strip({
  label,
  className = '',
  children,
}: {
  label: string;
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className={`-mx-4 ${className}`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="radiogroup" aria-label={label} className="grow flex-row gap-2 px-4">
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

interface PillsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function Pills<const Value>({
  options,
  value,
  onChange,
  ...strip
}: PillsProps<Value>): ReactElement {
  return (
    <Strip {...strip}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            className={`min-h-11 justify-center rounded-full border px-4 active:opacity-70 ${selected ? 'border-primary bg-primary' : 'border-outline bg-card'}`}
          >
            <Text weight="semibold" color={selected ? 'white' : 'body'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Strip>
  );
}

interface OptionProps {
  label: string;
  detail?: string;
  /** Makes it one of a set of choices; without it, it is a button. */
  selected?: boolean;
  onPress: () => void;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  className?: string;
  children?: ReactNode;
}

export function Option({
  label,
  detail,
  selected,
  disabled,
  className = '',
  children,
  ...props
}: OptionProps): ReactElement {
  const role = props.role ?? (selected === undefined ? 'button' : 'radio');
  const box = selected
    ? 'border-2 border-primary bg-info-panel px-1 py-1'
    : 'border border-outline bg-card p-[5px]';
  const color = selected ? 'info-text' : 'body';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={props.accessibilityLabel}
      disabled={disabled}
      onPress={props.onPress}
      className={`min-h-11 grow items-center justify-center rounded-panel active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {children}
      <Text weight="semibold" color={color} className="text-center" style={{ fontSize: 14 }}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color={color} className="text-center">
          {detail}
        </Text>
      ) : null}
    </Pressable>
  );
}

/** Fewer days than this keep their own width. */
const DAYS_TO_FILL = 5;

interface DayStripProps {
  days: readonly string[];
  value: string | null | undefined;
  onChange: (day: string) => void;
  counts?: Record<string, number>;
  countLabel?: (count: number) => string;
  className?: string;
}

export function DayStrip({
  days,
  value,
  onChange,
  counts,
  countLabel = String,
  className,
}: DayStripProps): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  return (
    <Strip label={t('common.day')} className={className}>
      {days.map((day) => {
        const count = counts?.[day];
        return (
          <Option
            key={day}
            label={when.date(day, 'dayNumber')}
            detail={counts && (count ? countLabel(count) : '–')}
            accessibilityLabel={
              when.date(day, 'weekdayDate') + (count ? `, ${countLabel(count)}` : '')
            }
            selected={day === value}
            onPress={() => onChange(day)}
            className={days.length < DAYS_TO_FILL ? 'min-w-[72px] grow-0' : 'min-w-[60px]'}
          >
            <Text variant="small" weight="semibold" color={day === value ? 'info-text' : 'body'}>
              {when.date(day, 'shortWeekday')}
            </Text>
          </Option>
        );
      })}
    </Strip>
  );
}

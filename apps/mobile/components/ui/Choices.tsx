import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Pressable } from './taps';
import { Text } from './Text';
import { useWhen } from './when';

/** A row of choices that scrolls sideways, out to the screen's edges. */
function Strip({
  label,
  className = '',
  reveal,
  children,
}: {
  label: string;
  /** Where the chosen one lies in the row, which scrolls to keep it in the middle. */
  reveal?: number;
  className?: string;
  children: ReactNode;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (reveal !== undefined && width > 0)
      scroller.current?.scrollTo({ x: Math.max(0, reveal - width / 2), animated: false });
  }, [reveal, width]);
  return (
    <View
      className={`-mx-4 ${className}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scroller}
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

/** So few pills go onto a second line when the text is large, and none is out of sight. */
const MAX_WRAPPING = 3;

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
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const wraps = options.length <= MAX_WRAPPING;
  const pills = options.map((option) => {
    const selected = option.value === value;
    return (
      <Pressable
        key={String(option.value)}
        role="radio"
        aria-checked={selected}
        aria-label={option.accessibilityLabel}
        onPress={() => onChange(option.value)}
        onLayout={({ nativeEvent: { layout } }) =>
          setMiddles((known) => ({ ...known, [String(option.value)]: layout.x + layout.width / 2 }))
        }
        className={`min-h-11 min-w-14 max-w-full items-center justify-center rounded-full border py-1 ${wraps ? 'px-3' : 'px-4'} active:opacity-70 ${selected ? 'border-primary bg-primary' : 'border-outline bg-card'}`}
      >
        <Text weight="semibold" color={selected ? 'white' : 'body'} maxFontSizeMultiplier={1.6}>
          {option.label}
        </Text>
      </Pressable>
    );
  });
  return wraps ? (
    <View
      role="radiogroup"
      aria-label={strip.label}
      className={`flex-row flex-wrap gap-2 ${strip.className ?? ''}`}
    >
      {pills}
    </View>
  ) : (
    <Strip {...strip} reveal={middles[String(value)]}>
      {pills}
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
    ? 'border-2 border-primary bg-info-panel px-px py-1'
    : 'border border-outline bg-card px-0.5 py-[5px]';
  const color = selected ? 'info-text' : 'body';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={props.accessibilityLabel}
      disabled={disabled}
      onPress={props.onPress}
      className={`min-h-11 max-w-full grow items-center justify-center rounded-panel active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {children}
      <Text variant="option" color={color} className="text-center">
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color={color} className="px-1 text-center">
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
            <Text
              variant="small"
              weight="semibold"
              className="px-1"
              color={day === value ? 'info-text' : 'body'}
            >
              {when.date(day, 'shortWeekday')}
            </Text>
          </Option>
        );
      })}
    </Strip>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from './taps';
import { Text } from './Text';
import { shadows } from './theme';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between two or three views of a screen. `Pills` filter within a view. */
export function Segments<const Value>(props: SegmentsProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      className="flex-row flex-wrap rounded-panel bg-line p-0.5"
    >
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Pressable
            key={String(value)}
            role="radio"
            aria-checked={selected}
            onPress={() => props.onChange(value)}
            className={`min-h-11 grow items-center justify-center rounded-[10px] px-1.5 py-1 active:opacity-70 ${selected ? 'bg-card' : ''}`}
            style={[
              { minWidth: `${99 / props.options.length}%` },
              selected && { boxShadow: shadows.card },
            ]}
          >
            <Text weight="semibold" color={selected ? 'info-text' : 'body'}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

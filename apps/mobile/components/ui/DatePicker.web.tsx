import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import type { DatePickerProps } from './date-picker-props';

export function DatePicker({ day, min, max, onPick }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <IconButton
        icon="calendar"
        label={t('common.openCalendar')}
        onPress={() => input.current?.showPicker()}
      />
      <input
        ref={input}
        type="date"
        value={day}
        min={min}
        max={max}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{
          position: 'absolute',
          right: 0,
          bottom: 0,
          width: 1,
          height: 1,
          visibility: 'hidden',
        }}
      />
    </View>
  );
}

import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useLanguage } from '@/lib/i18n';
import { Button, IconButton } from './Button';
import type { DatePickerProps } from './date-picker-props';
import { Sheet } from './Sheet';

/** Without a minimum, Android's picker starts at 1970. */
const EARLIEST_DAY = '1900-01-01';

// The picker deals in instants. Held to UTC both ways, a day cannot shift with the phone's zone.
const noonOf = (day: string): Date => new Date(`${day}T12:00:00Z`);

export function DatePicker({
  day,
  min = EARLIEST_DAY,
  max,
  onPick,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const range = {
    value: noonOf(day),
    minimumDate: noonOf(min),
    maximumDate: max ? noonOf(max) : undefined,
    timeZoneName: 'UTC',
    onChange({ type }: DateTimePickerEvent, picked?: Date): void {
      if (type === 'set' && picked) onPick(picked.toISOString().slice(0, 10));
    },
  };
  function show(): void {
    Keyboard.dismiss();
    // As a component, Android's dialog jumps back to its first day whenever the form renders.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(range);
    else setOpen(true);
  }
  function accept(): void {
    onPick(day);
    setOpen(false);
  }

  return (
    <>
      <IconButton icon="calendar" label={t('common.openCalendar')} onPress={show} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('common.day')}>
        <DateTimePicker {...range} locale={language} display="spinner" />
        <Button label={t('common.done')} onPress={accept} />
      </Sheet>
    </>
  );
}

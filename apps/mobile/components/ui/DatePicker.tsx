import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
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
  const isDialog = Platform.OS === 'android';

  const picker = (
    <DateTimePicker
      value={noonOf(day)}
      minimumDate={noonOf(min)}
      maximumDate={max ? noonOf(max) : undefined}
      timeZoneName="UTC"
      locale={language}
      display={isDialog ? 'default' : 'spinner'}
      onChange={({ type }, picked) => {
        if (isDialog) setOpen(false);
        if (type === 'set' && picked) onPick(picked.toISOString().slice(0, 10));
      }}
    />
  );
  function accept(): void {
    onPick(day);
    setOpen(false);
  }

  return (
    <>
      <IconButton icon="calendar" label={t('common.openCalendar')} onPress={() => setOpen(true)} />
      {isDialog && open && picker}
      <Sheet open={!isDialog && open} onClose={() => setOpen(false)} title={t('common.day')}>
        {picker}
        <Button label={t('common.done')} onPress={accept} />
      </Sheet>
    </>
  );
}

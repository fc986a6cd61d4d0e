import { DayInput } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';
import { Field, type FieldProps } from './Field';
import { useWhen } from './when';

interface DateFieldProps extends FieldProps {
  /** As typed; `DayInput` reads it. */
  value: string;
  onChangeText: (text: string) => void;
  min?: string;
  max?: string;
  /** The day that the calendar shows while none is typed. The earliest allowed, by default. */
  opensAt?: string;
}

export function DateField({ min, max, opensAt, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  return (
    <Field
      placeholder={t('common.datePattern')}
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad'}
      autoCorrect={false}
      {...field}
      trailing={
        <DatePicker
          day={DayInput.safeParse(field.value).data ?? opensAt ?? min ?? max ?? when.today}
          min={min}
          max={max}
          onPick={(day) => field.onChangeText(when.date(day, 'numericDate'))}
        />
      }
    />
  );
}

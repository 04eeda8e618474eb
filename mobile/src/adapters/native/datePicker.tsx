import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { formatLocalDate } from '../../domain/formatLocalDate';
import type { CalendarProps, DatePicker } from '../DatePicker';

function Calendar({
  date,
  language,
  colorScheme,
  accentColor,
  onChange,
}: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={language}
      themeVariant={colorScheme}
      accentColor={accentColor}
      value={dayjs(date).toDate()}
      onValueChange={(_, selectedDate) => onChange(formatLocalDate(selectedDate))}
    />
  );
}

function pickDate(initialDate: string): Promise<string | null> {
  return new Promise(resolve =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dayjs(initialDate).toDate(),
      onValueChange: (_, selectedDate) => resolve(formatLocalDate(selectedDate)),
      onDismiss: () => resolve(null),
    }),
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android' ? { kind: 'dialog', pickDate } : { kind: 'inline', Calendar };

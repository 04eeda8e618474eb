import type { CalendarProps, DatePicker } from '@tinlet/mobile/src/adapters/DatePicker';
import type { ReactNode } from 'react';

function Calendar({ date, colorScheme, onChange }: CalendarProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      max="9999-12-31"
      defaultValue={date}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{ colorScheme, fontSize: 20, padding: 12 }}
    />
  );
}

export const browserDatePicker: DatePicker = { kind: 'inline', Calendar };

import type { ComponentType } from 'react';

export interface CalendarProps {
  date: string;
  language: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: string) => void;
}

/** Each date is a local date as YYYY-MM-DD. */
export type DatePicker =
  /** pickDate resolves with null when the user cancels. */
  | { kind: 'dialog'; pickDate(initialDate: string): Promise<string | null> }
  /** The app presents Calendar in a sheet. */
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };

import dayjs from 'dayjs';

import { formatLocalDate } from '../formatLocalDate';

export type DateOrder = 'dayFirst' | 'monthFirst';

// English, German, French and Spanish month names, from January.
const MONTH_PATTERNS = [
  /\b(jan|ene)/,
  /\bf[eé][bv]/,
  /\bm[aä]r/,
  /\ba[pvb]r/,
  /\bma[yi]/,
  /\bjui?n/,
  /\bjui?l/,
  /\ba(ug|o|go)/,
  /\bsep/,
  /\bo[ck]t/,
  /\bnov/,
  /\bd[eéi][cz]/,
];

/** A spreadsheet without a date format saves the number of days since this date. */
const SERIAL_DATE_EPOCH = dayjs('1899-12-30');

function formatIsoDate(year: number, month: number, day: number): string | null {
  // The POSIX rule for two-digit years: 69 to 99 are in the 20th century.
  const century = year < 69 ? 2000 : 1900;
  const date = dayjs(new Date(year < 100 ? century + year : year, month - 1, day));
  const isCalendarDate = year < 10_000 && date.month() === month - 1 && date.date() === day;
  return isCalendarDate ? formatLocalDate(date) : null;
}

/** Returns YYYY-MM-DD, or null when `cell` is no calendar date. A trailing time is ignored. */
export function parseDate(cell: string, order: DateOrder): string | null {
  const text = cell.normalize('NFKC').toLowerCase();
  if (/^\d{5}$/.test(text)) return formatLocalDate(SERIAL_DATE_EPOCH.add(Number(text), 'day'));
  const [first, second, third] = (text.match(/\d+/g) ?? []).map(Number);
  if (first === undefined || second === undefined) return null;
  const isYearFirst = /^\d{4}/.test(text);

  const namedMonth = MONTH_PATTERNS.findIndex(pattern => pattern.test(text)) + 1;
  if (namedMonth > 0) {
    return isYearFirst
      ? formatIsoDate(first, namedMonth, second)
      : formatIsoDate(second, namedMonth, first);
  }
  if (third === undefined) return null;
  if (isYearFirst) return formatIsoDate(first, second, third);
  // Locales that separate with dots write the day first.
  return order === 'dayFirst' || /^\d+\./.test(text)
    ? formatIsoDate(third, second, first)
    : formatIsoDate(third, first, second);
}

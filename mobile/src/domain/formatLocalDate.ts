import dayjs, { type Dayjs } from 'dayjs';

/** Returns YYYY-MM-DD in the device's time zone. A number is milliseconds since the Unix epoch. */
export function formatLocalDate(time: Date | Dayjs | number): string {
  return dayjs(time).format('YYYY-MM-DD');
}

import dayjs from 'dayjs';

/** Counts both dates. Returns null if one is unknown, or if endDate precedes startDate. */
export function countBuildDays(
  startDate: string | null | undefined,
  endDate: string | null | undefined,
): number | null {
  if (!startDate || !endDate || endDate < startDate) return null;
  return dayjs(endDate).diff(startDate, 'day') + 1;
}

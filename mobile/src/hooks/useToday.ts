import { formatLocalDate } from '../domain/formatLocalDate';
import { useAdapters } from '../store/storeContext';

/** The local date as YYYY-MM-DD. */
export function useToday(): string {
  return formatLocalDate(useAdapters().device.getTimeMs());
}

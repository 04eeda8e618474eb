import { useCurrentTimeMs } from './useCurrentTimeMs';
import { formatLocalDate } from '../../domain/formatLocalDate';

/** The local date as YYYY-MM-DD. */
export function useToday(): string {
  return formatLocalDate(useCurrentTimeMs());
}

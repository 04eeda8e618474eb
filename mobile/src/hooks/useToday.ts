import dayjs from 'dayjs';

import { useAdapters } from '../store/storeContext';

/** The local date as YYYY-MM-DD. */
export function useToday(): string {
  return dayjs(useAdapters().device.getTimeMs()).format('YYYY-MM-DD');
}

import { useEffect, useReducer } from 'react';

import { useFormatters } from './useFormatters';
import { useAdapters } from '../store/storeContext';

const REFRESH_INTERVAL_MS = 20_000;

/** Returns a formatter for times such as "in 4 minutes", and re-renders so that they stay correct. */
export function useRelativeTime(): (timeMs: number) => string {
  const { device } = useAdapters();
  const { formatRelativeTime } = useFormatters();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return timeMs => formatRelativeTime(timeMs, device.getTimeMs());
}

import { useEffect, useReducer } from 'react';

import { useAdapters } from '../../store/services';

const REFRESH_INTERVAL_MS = 20_000;

/** The time of this render. The component renders again every REFRESH_INTERVAL_MS. */
export function useCurrentTimeMs(): number {
  // React Compiler would keep the first result of getTimeMs.
  'use no memo';
  const { device } = useAdapters();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return device.getTimeMs();
}

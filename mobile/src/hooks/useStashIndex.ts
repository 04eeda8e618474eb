import { useMemo } from 'react';

import { useCatalog } from './useCatalog';
import { useGetPaint, useStashPaints, useToBuyPaints } from './usePaints';
import { createStashIndex, type StashIndex } from '../domain/models/stashIndex';

/** Each call indexes the whole stash, so call it once in a screen and pass the result to its rows. */
export function useStashIndex(): StashIndex {
  const catalog = useCatalog();
  const getPaint = useGetPaint();
  const stashPaints = useStashPaints();
  const toBuyPaints = useToBuyPaints();
  return useMemo(
    () => createStashIndex({ catalog, getPaint, stashPaints, toBuyPaints }),
    [catalog, getPaint, stashPaints, toBuyPaints],
  );
}

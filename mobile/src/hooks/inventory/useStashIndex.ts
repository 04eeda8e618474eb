import { useDeferredValue, useMemo } from 'react';

import { createStashIndex, type StashIndex } from '../../domain/models/stashIndex';
import { useInventoryStore } from '../../store/services';
import { useCatalog } from '../catalog/useCatalog';
import { useGetPaint, usePaints } from '../catalog/usePaints';

/** Each call indexes the whole stash, so call it once in a screen and pass the result to its rows. */
export function useStashIndex(): StashIndex {
  const catalog = useCatalog();
  const getPaint = useGetPaint();
  const stashPaintIds = useInventoryStore(state => state.inventory.stashPaintIds);
  const toBuyPaintIds = useInventoryStore(state => state.inventory.toBuyPaintIds);
  // Deferred so that a toggle renders before the index is rebuilt.
  const stashPaints = usePaints(useDeferredValue(stashPaintIds));
  const toBuyPaints = usePaints(useDeferredValue(toBuyPaintIds));
  return useMemo(
    () => createStashIndex({ catalog, getPaint, stashPaints, toBuyPaints }),
    [catalog, getPaint, stashPaints, toBuyPaints],
  );
}

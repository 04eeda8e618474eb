import { useDeferredValue, useMemo } from 'react';

import { createPaintMatcher } from '../../domain/import/matching/createPaintMatcher';
import type { PaintMatcher } from '../../domain/import/matching/createPaintMatcher';
import { useCatalogStore } from '../../store/services';

/** Returns null in the first render, and until the search index has loaded. */
export function usePaintMatcher(): PaintMatcher | null {
  const indexedCatalog = useDeferredValue(
    useCatalogStore(state => state.indexedCatalog),
    null,
  );
  return useMemo(() => indexedCatalog && createPaintMatcher(indexedCatalog), [indexedCatalog]);
}

import { useMemo } from 'react';

import { createPaintMatcher } from '../../domain/import/matching/createPaintMatcher';
import type { PaintMatcher } from '../../domain/import/matching/createPaintMatcher';
import { useCatalogStore } from '../../store/services';

/** Returns null until the search index has loaded. */
export function usePaintMatcher(): PaintMatcher | null {
  const indexedCatalog = useCatalogStore(state => state.indexedCatalog);
  return useMemo(() => indexedCatalog && createPaintMatcher(indexedCatalog), [indexedCatalog]);
}

import { useDeferredValue, useMemo, useState } from 'react';

import { useCustomPaints, useStashPaints } from './usePaints';
import {
  buildSearchInventory,
  searchPaints,
  type SearchOptions,
  type SearchResult,
} from '../domain/search/searchPaints';
import { useCatalogStore } from '../store/catalogStore';

interface PaintSearch {
  /** null while the search index loads, and until the result for a first query is rendered. */
  result: SearchResult | null;
  loadMore: () => void;
}

const PAGE_SIZE = 100;

export function usePaintSearch(
  query: string,
  { filter, isStashFirst }: Pick<SearchOptions, 'filter' | 'isStashFirst'> = {},
): PaintSearch {
  const indexedCatalog = useCatalogStore(state => state.indexedCatalog);
  const customPaints = useCustomPaints();
  const stashPaints = useStashPaints();
  const deferredQuery = useDeferredValue(query.trim());

  // The stash is read once for each query, so that marking a result as owned does not move its row.
  const newRequest = { query: deferredQuery, filter, stashPaints, maxResultCount: PAGE_SIZE };
  const [request, setRequest] = useState(newRequest);
  if (request.query !== deferredQuery || request.filter !== filter) setRequest(newRequest);

  const inventory = useMemo(
    () =>
      indexedCatalog &&
      buildSearchInventory(indexedCatalog.catalog, request.stashPaints, customPaints),
    [indexedCatalog, request.stashPaints, customPaints],
  );
  const result = useMemo(() => {
    if (!indexedCatalog || !inventory || request.query === '') return null;
    return searchPaints(indexedCatalog, request.query, { ...request, inventory, isStashFirst });
  }, [indexedCatalog, inventory, request, isStashFirst]);

  function loadMore(): void {
    if (result?.paints.length !== request.maxResultCount) return;
    setRequest({ ...request, maxResultCount: request.maxResultCount + PAGE_SIZE });
  }

  return { result, loadMore };
}

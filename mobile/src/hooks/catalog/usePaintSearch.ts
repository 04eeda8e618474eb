import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import { useCustomPaints, useStashPaints } from './usePaints';
import {
  buildSearchInventory,
  searchPaints,
  type SearchOptions,
  type SearchResult,
} from '../../domain/search/searchPaints';
import { useCatalogStore } from '../../store/services';

interface PaintSearch {
  /** The trimmed query that result is for. Both lag behind typing. */
  resultQuery: string;
  /** null while resultQuery is empty or the index is loading. */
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
  const isFocused = useIsFocused();
  const deferredQuery = useDeferredValue(query.trim());

  // The stash is read once for each request, so marking a result as owned does not move its row.
  const newRequest = {
    query: deferredQuery,
    filter,
    isFocused,
    stashPaints,
    maxResultCount: PAGE_SIZE,
  };
  const [request, setRequest] = useState(newRequest);
  if (request.query !== deferredQuery || request.filter !== filter) {
    setRequest(newRequest);
  } else if (request.isFocused !== isFocused) {
    setRequest({ ...newRequest, maxResultCount: request.maxResultCount });
  }

  const hasQuery = request.query !== '';
  const inventory = useMemo(() => {
    if (!indexedCatalog || !hasQuery) return null;
    return buildSearchInventory(indexedCatalog.catalog, request.stashPaints, customPaints);
  }, [indexedCatalog, hasQuery, request.stashPaints, customPaints]);
  const result = useMemo(() => {
    if (!indexedCatalog || !inventory) return null;
    return searchPaints(indexedCatalog, request.query, { ...request, inventory, isStashFirst });
  }, [indexedCatalog, inventory, request, isStashFirst]);

  function loadMore(): void {
    if (result?.paints.length !== request.maxResultCount) return;
    setRequest({ ...request, maxResultCount: request.maxResultCount + PAGE_SIZE });
  }

  return { resultQuery: request.query, result, loadMore };
}

import { useMemo } from 'react';

import type { PaintSet } from '../../domain/catalog/paintSet';
import { filterPaintSets, hasSetTerm } from '../../domain/paintSets/filterPaintSets';
import { identifyPaintSet } from '../../domain/paintSets/identifyPaintSet';
import { compactText } from '../../domain/paintText/normalize';
import type { SearchResult } from '../../domain/search/searchPaints';
import { useCatalog } from '../catalog/useCatalog';

interface PaintSetSearch {
  paintSets: readonly PaintSet[];
  /** Whether the sets answer the query better than the paints do. */
  areSetsFirst: boolean;
}

const MIN_QUERY_LENGTH = 3;

export function usePaintSetSearch(query: string, paintResult: SearchResult | null): PaintSetSearch {
  const catalog = useCatalog();
  return useMemo(() => {
    if (!paintResult || compactText(query).length < MIN_QUERY_LENGTH) {
      return { paintSets: [], areSetsFirst: false };
    }
    const { paints, exactPaints, isCorrected } = paintResult;
    const exactSet = identifyPaintSet(catalog, query);
    const paintSets = exactSet
      ? [exactSet]
      : filterPaintSets(catalog, catalog.getPaintSets(), query);
    const isSetQuery = exactSet !== undefined || hasSetTerm(query);
    const hasBetterPaints =
      exactPaints.length > 0 || (paints.length > 0 && !isCorrected && !isSetQuery);
    return { paintSets, areSetsFirst: paintSets.length > 0 && !hasBetterPaints };
  }, [catalog, query, paintResult]);
}

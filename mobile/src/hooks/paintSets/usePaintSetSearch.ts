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
  isPreferred: boolean;
}

const MIN_QUERY_LENGTH = 3;

export function usePaintSetSearch(query: string, paintResult: SearchResult | null): PaintSetSearch {
  const catalog = useCatalog();
  return useMemo(() => {
    if (!paintResult || compactText(query).length < MIN_QUERY_LENGTH) {
      return { paintSets: [], isPreferred: false };
    }
    const { paints, exactPaints, isCorrected } = paintResult;
    const exactSet = identifyPaintSet(catalog, query);
    if (exactSet) return { paintSets: [exactSet], isPreferred: exactPaints.length === 0 };
    const paintSets = filterPaintSets(catalog, catalog.getPaintSets(), query);
    const hasWeakPaints = exactPaints.length === 0 && (paints.length === 0 || isCorrected);
    return { paintSets, isPreferred: paintSets.length > 0 && (hasWeakPaints || hasSetTerm(query)) };
  }, [catalog, query, paintResult]);
}

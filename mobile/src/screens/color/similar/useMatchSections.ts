import { useMemo } from 'react';

import type { Paint } from '../../../domain/catalog/paint';
import { hasColor } from '../../../domain/color/coloredPaint';
import {
  findSimilarPaints,
  findStandardMatches,
  type StandardMatch,
} from '../../../domain/color/similarPaints';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useStashPaints } from '../../../hooks/catalog/usePaints';
import { useSimilarityFilters } from '../../../store/viewStores';

export type SimilarityTab = 'standards' | 'color';

interface MatchSection {
  /** The standard; absent on the color tab. */
  key?: string;
  data: StandardMatch[];
}

/** Returns the sections of tab that have at least one match. */
export function useMatchSections(reference: Paint, tab: SimilarityTab): MatchSection[] {
  const catalog = useCatalog();
  const stashPaints = useStashPaints();
  const [filters] = useSimilarityFilters();

  return useMemo(() => {
    const scope = { catalog, stashPaints, filters };
    const sections: MatchSection[] =
      tab === 'standards'
        ? reference.standards.map(key => ({
            key,
            data: findStandardMatches(reference, key, scope),
          }))
        : [{ data: hasColor(reference) ? findSimilarPaints(reference, scope) : [] }];
    return sections.filter(section => section.data.length > 0);
  }, [catalog, filters, reference, stashPaints, tab]);
}

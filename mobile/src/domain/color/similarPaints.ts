import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { type ColoredPaint, hasColor } from './coloredPaint';
import { getDeltaE } from './deltaE';
import { findNearestPaints } from './nearestPaints';
import { compareTiedPaints, type PaintMatch } from './paintMatch';
import type { Catalog } from '../catalog/catalog';
import type { Paint } from '../catalog/paint';
import { hasComparableUse } from '../equivalents/comparableUse';

export const similarityFiltersSchema = z.object({
  /** Narrows the closest colors, but not the standard matches, to paints of comparable use. */
  isComparableOnly: z.boolean(),
  isStashOnly: z.boolean(),
  isModelPaintsOnly: z.boolean(),
  isSameCategory: z.boolean(),
  /** Empty means all brands. */
  brandIds: z.array(z.string()),
});
export type SimilarityFilters = z.infer<typeof similarityFiltersSchema>;

interface SimilarityScope {
  catalog: Catalog;
  /** Includes custom paints. An owned paint represents its variant group. */
  stashPaints: readonly Paint[];
  filters: SimilarityFilters;
}

export interface StandardMatch {
  paint: Paint;
  /** null when either paint has no color. */
  deltaE: number | null;
}

export const NO_SIMILARITY_FILTERS: SimilarityFilters = {
  isComparableOnly: false,
  isStashOnly: false,
  isModelPaintsOnly: false,
  isSameCategory: false,
  brandIds: [],
};
const MAX_SIMILAR_PAINT_COUNT = 30;

function passesFilters(paint: Paint, reference: Paint, filters: SimilarityFilters): boolean {
  return (
    paint.variantGroupId !== reference.variantGroupId &&
    (filters.brandIds.length === 0 || filters.brandIds.includes(paint.brand.id)) &&
    (!filters.isModelPaintsOnly || paint.section === 'model') &&
    (!filters.isSameCategory || paint.appearanceCategory === reference.appearanceCategory)
  );
}

/** An owned paint hides its variants only if it has a row itself; a group can span brands. */
function createPaintFilter(
  reference: Paint,
  ownedCandidates: readonly Paint[],
  filters: SimilarityFilters,
): (paint: Paint) => boolean {
  const ownedPaints = ownedCandidates.filter(paint => passesFilters(paint, reference, filters));
  const ownedIds = new Set(ownedPaints.map(paint => paint.id));
  const ownedGroupIds = new Set(ownedPaints.map(paint => paint.variantGroupId));
  return paint =>
    filters.isStashOnly || ownedGroupIds.has(paint.variantGroupId)
      ? ownedIds.has(paint.id)
      : passesFilters(paint, reference, filters);
}

function getCatalogCandidates({ catalog, filters }: SimilarityScope): readonly Paint[] {
  if (filters.isStashOnly) return [];
  if (filters.brandIds.length === 0) return catalog.getAllPaints();
  return filters.brandIds.flatMap(brandId => catalog.getPaintsOfBrand(brandId));
}

export function findSimilarPaints(reference: ColoredPaint, scope: SimilarityScope): PaintMatch[] {
  const { stashPaints, filters } = scope;
  const passesPaintFilter = createPaintFilter(reference, stashPaints.filter(hasColor), filters);
  const options = {
    maxResultCount: MAX_SIMILAR_PAINT_COUNT,
    preferredCategory: reference.appearanceCategory,
    isIncluded: (paint: Paint) =>
      passesPaintFilter(paint) && (!filters.isComparableOnly || hasComparableUse(reference, paint)),
  };
  const candidates = [stashPaints, getCatalogCandidates(scope)]
    .flatMap(paints => findNearestPaints(paints, reference.lab, options))
    .map(match => match.paint);
  return findNearestPaints(candidates, reference.lab, options);
}

/** Returns the other paints that carry standard, nearest to reference first. */
export function findStandardMatches(
  reference: Paint,
  standard: string,
  { catalog, stashPaints, filters }: SimilarityScope,
): StandardMatch[] {
  const ownedCandidates = stashPaints.filter(paint => paint.standards.includes(standard));
  const matches = catalog
    .getPaintsWithStandard(standard)
    .filter(createPaintFilter(reference, ownedCandidates, filters))
    .map(paint => ({
      paint,
      deltaE: reference.lab && paint.lab && getDeltaE(reference.lab, paint.lab),
    }))
    .sort(
      (first, second) =>
        (first.deltaE ?? Number.MAX_VALUE) - (second.deltaE ?? Number.MAX_VALUE) ||
        compareTiedPaints(first.paint, second.paint, reference.appearanceCategory),
    );
  return uniqBy(matches, match => match.paint.variantGroupId);
}

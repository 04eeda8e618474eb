import type { Binder, Paint } from '../catalog/paint';

export const FINISH_KEYS = [
  'finish.matte',
  'finish.satin',
  'finish.gloss',
  'effect.metallic',
] as const;

type OwnershipFilter = 'all' | 'owned' | 'notOwned';

/** An empty list accepts every paint. */
export interface SearchFilter {
  ownership: OwnershipFilter;
  binders: readonly Binder[];
  finishKeys: readonly string[];
  isDiscontinuedHidden: boolean;
}

export const EMPTY_SEARCH_FILTER: SearchFilter = {
  ownership: 'all',
  binders: [],
  finishKeys: [],
  isDiscontinuedHidden: false,
};

export function countActiveFilters(filter: SearchFilter): number {
  const flagCount = [filter.ownership !== 'all', filter.isDiscontinuedHidden].filter(
    Boolean,
  ).length;
  return flagCount + filter.binders.length + filter.finishKeys.length;
}

export function matchesFilter(filter: SearchFilter, paint: Paint, isOwned: boolean): boolean {
  const { ownership, binders, finishKeys } = filter;
  if (ownership === (isOwned ? 'notOwned' : 'owned')) return false;
  if (filter.isDiscontinuedHidden && paint.isDiscontinued) return false;
  if (binders.length > 0 && !(paint.binder && binders.includes(paint.binder))) return false;
  return finishKeys.length === 0 || finishKeys.some(key => paint.attributeKeys.includes(key));
}

import type { Binder } from '../catalog/paint';
import type { PaintTraits } from '../catalog/paintTable';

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

export function matchesFilter(
  filter: SearchFilter,
  traits: PaintTraits,
  isOwned: boolean,
): boolean {
  const { ownership, binders, finishKeys } = filter;
  if (ownership === (isOwned ? 'notOwned' : 'owned')) return false;
  if (filter.isDiscontinuedHidden && traits.isDiscontinued) return false;
  if (binders.length > 0 && !(traits.binder && binders.includes(traits.binder))) return false;
  return finishKeys.length === 0 || finishKeys.some(key => traits.attributeKeys.includes(key));
}

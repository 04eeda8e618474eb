import { countBy, memoize, once } from 'es-toolkit';

import type { Catalog } from '../catalog/catalog';
import type { Paint } from '../catalog/paint';
import { compareTiedPaints } from '../color/paintMatch';

export type PaintLookup = (paintId: string) => Paint | undefined;

interface StashSources {
  catalog: Catalog;
  /** Resolves custom paints as well as catalog paints. */
  getPaint: PaintLookup;
  stashPaints: readonly Paint[];
  toBuyPaints: readonly Paint[];
}

/** The ownership queries that requirements need. Any size or release of a paint counts as it. */
export interface StashIndex {
  stashPaints: readonly Paint[];
  getPaint: PaintLookup;
  isOwned(paint: Paint): boolean;
  isOnToBuy(paint: Paint): boolean;
  countOwnedOfType(paint: Paint): number;
  getOwnedWithStandard(standard: string): Paint[];
  /** An owned paint with standard, or else the most suitable one to buy. */
  selectPaintForStandard(standard: string): Paint | undefined;
  getStandardHex(standard: string): string | null;
}

/** Returns a predicate that is true for each variant of each of paints. */
function createVariantPredicate(paints: readonly Paint[]): (paint: Paint) => boolean {
  // Hermes fills an object about three times as fast as a Set.
  const isListedByGroupId: Record<string, true> = Object.create(null);
  for (const paint of paints) isListedByGroupId[paint.variantGroupId] = true;
  return paint => isListedByGroupId[paint.variantGroupId] === true;
}

export function createStashIndex(sources: StashSources): StashIndex {
  const { catalog, getPaint, stashPaints, toBuyPaints } = sources;
  const isOwned = createVariantPredicate(stashPaints);
  const isOnToBuy = createVariantPredicate(toBuyPaints);
  const getOwnedCountByTypeId = once(() => countBy(stashPaints, paint => paint.type?.id ?? ''));
  const countOwnedOfType = (paint: Paint): number =>
    getOwnedCountByTypeId()[paint.type?.id ?? ''] ?? 0;

  function selectBetterPurchase(first: Paint, second: Paint): Paint {
    const order =
      Number(first.isDiscontinued) - Number(second.isDiscontinued) ||
      countOwnedOfType(second) - countOwnedOfType(first) ||
      compareTiedPaints(first, second, 'opaque');
    return order <= 0 ? first : second;
  }

  function selectPaintForStandard(standard: string): Paint | undefined {
    const paints = catalog.getPaintsWithStandard(standard);
    if (paints.length <= 1) return paints[0];
    return paints.find(isOwned) ?? paints.find(isOnToBuy) ?? paints.reduce(selectBetterPurchase);
  }

  return {
    stashPaints,
    getPaint,
    isOwned,
    isOnToBuy,
    countOwnedOfType,
    getOwnedWithStandard: standard => catalog.getPaintsWithStandard(standard).filter(isOwned),
    selectPaintForStandard: memoize(selectPaintForStandard),
    getStandardHex: catalog.getStandardHex,
  };
}

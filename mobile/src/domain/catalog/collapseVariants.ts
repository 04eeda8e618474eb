import { differenceBy, keyBy } from 'es-toolkit';

import type { Paint } from './paint';

/** Returns the first paint of each variant group. */
export function uniqByGroup(paints: readonly Paint[]): Paint[] {
  // Hermes fills an object about three times as fast as the Map of uniqBy.
  const isSeenByGroupId: Record<string, true> = Object.create(null);
  const firstPaints: Paint[] = [];
  for (const paint of paints) {
    if (isSeenByGroupId[paint.variantGroupId]) continue;
    isSeenByGroupId[paint.variantGroupId] = true;
    firstPaints.push(paint);
  }
  return firstPaints;
}

/** Returns one paint for each variant group: the default variant, if paints has it. */
export function collapseVariants(paints: readonly Paint[]): Paint[] {
  const paintById = keyBy(paints, paint => paint.id);
  return uniqByGroup(paints).map(paint => paintById[paint.variantGroupId] ?? paint);
}

/** Returns the first paint of each variant group that excludedPaints lacks. */
export function excludeGroups(paints: readonly Paint[], excludedPaints: readonly Paint[]): Paint[] {
  return differenceBy(uniqByGroup(paints), excludedPaints, paint => paint.variantGroupId);
}

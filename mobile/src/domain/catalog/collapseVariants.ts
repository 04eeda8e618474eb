import { uniqBy } from 'es-toolkit';

import type { Paint } from './paint';

/** Returns one paint for each variant group: the owned variant, or else the first in paints. */
export function collapseVariants(paints: readonly Paint[], ownedPaints: readonly Paint[]): Paint[] {
  const ownedByGroupId = new Map(ownedPaints.map(paint => [paint.variantGroupId, paint]));
  return uniqBy(paints, paint => paint.variantGroupId).map(
    paint => ownedByGroupId.get(paint.variantGroupId) ?? paint,
  );
}

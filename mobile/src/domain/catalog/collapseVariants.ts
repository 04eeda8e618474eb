import { uniqBy } from 'es-toolkit';

import type { Paint } from './paint';

/** Returns one paint for each variant group: the owned variant, or else the default one. */
export function collapseVariants(paints: readonly Paint[], ownedPaints: readonly Paint[]): Paint[] {
  const defaultVariants = paints.filter(paint => paint.id === paint.variantGroupId);
  const variantByGroupId = new Map(
    [...defaultVariants, ...ownedPaints].map(paint => [paint.variantGroupId, paint]),
  );
  return uniqBy(paints, paint => paint.variantGroupId).map(
    paint => variantByGroupId.get(paint.variantGroupId) ?? paint,
  );
}

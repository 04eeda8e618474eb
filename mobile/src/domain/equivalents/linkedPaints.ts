import { uniq, uniqBy } from 'es-toolkit';

import { getAllFinishesOfStandard } from './colorKeys';
import type { Catalog } from '../catalog/catalog';
import type { Paint } from '../catalog/paint';

export type EquivalentsCatalog = Pick<
  Catalog,
  'getBrand' | 'getPaint' | 'getPaintsWithStandard' | 'getStandardHex'
>;

function getPaints(paintIds: readonly string[], catalog: EquivalentsCatalog): Paint[] {
  return paintIds.flatMap(paintId => catalog.getPaint(paintId) ?? []);
}

/** The default variant holds the links of all sizes and releases. */
export function getDefaultVariant(paint: Paint, catalog: EquivalentsCatalog): Paint {
  if (paint.id === paint.variantGroupId) return paint;
  return catalog.getPaint(paint.variantGroupId) ?? paint;
}

/** A family is one color in all ranges of its maker. paint comes first. */
export function getFamily(paint: Paint, catalog: EquivalentsCatalog): Paint[] {
  return [paint, ...getPaints(paint.sameColorIds, catalog)];
}

export function getFamilyIds({ variantGroupId, sameColorIds }: Paint): string[] {
  return [variantGroupId, ...sameColorIds];
}

/** Returns the paints that any chart lists beside paint. */
export function getPairedPaints(paint: Paint, catalog: EquivalentsCatalog): Paint[] {
  return getPaints(uniq(Object.values(paint.chartPairs).flat()), catalog);
}

/** Returns one paint of each other family that a chart or one of standards links to family. */
export function findPeers(
  family: readonly Paint[],
  standards: readonly string[],
  catalog: EquivalentsCatalog,
): Paint[] {
  const paints = [
    ...family.flatMap(member => getPairedPaints(member, catalog)),
    ...uniq(standards.flatMap(getAllFinishesOfStandard)).flatMap(standard =>
      catalog.getPaintsWithStandard(standard),
    ),
  ].filter(paint => paint.id === paint.variantGroupId && !family.includes(paint));
  return uniqBy(paints, paint => getFamilyIds(paint).sort()[0]);
}

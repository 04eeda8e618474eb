import { countBy, median, uniq, uniqBy } from 'es-toolkit';

import {
  getAllFinishesOfStandard,
  getColorKeys,
  getStandardKey,
  getStandardSystem,
} from './colorKeys';
import { ORDINARY_COLOR, type PaintUse } from './comparableUse';
import type { EquivalentReference } from './equivalent';
import { buildNameVector, type NameVector } from './nameSimilarity';
import type { Catalog } from '../catalog/catalog';
import type { Lab, Paint } from '../catalog/paint';
import { hasColor } from '../color/coloredPaint';
import { convertHexToLab } from '../color/convertColor';

export type EquivalentsCatalog = Pick<
  Catalog,
  'getBrand' | 'getPaint' | 'getPaintsWithStandard' | 'getStandardHex'
>;

/**
 * All that the catalog knows about a reference. Its family is its color in all ranges of its maker.
 * Its peers are the other families that a chart or a standard links to it.
 */
export interface Target {
  /** null for a bare standard. */
  variantGroupId: string | null;
  use: PaintUse;
  lab: Lab | null;
  namedColor: string | null;
  standards: readonly string[];
  /** One for each of standards. */
  standardKeys: readonly string[];
  standardSystems: readonly string[];
  sameColorIds: readonly string[];
  /** One for each name in the family, starting with the reference's own. */
  nameVectors: readonly NameVector[];
  /** The publisher of a chart that pairs a paint with the reference itself. */
  chartBrandNameById: ReadonlyMap<string, string>;
  /** The members of the family that a chart pairs with a paint's family. */
  pairedMembersById: ReadonlyMap<string, readonly Paint[]>;
  /** The peers that a chart pairs with a paint's family. */
  pairedPeersById: ReadonlyMap<string, readonly Paint[]>;
  peerCount: number;
  peerCountByColorKey: Readonly<Partial<Record<string, number>>>;
  peerNameVector: NameVector;
}

function getPaints(paintIds: readonly string[], catalog: EquivalentsCatalog): Paint[] {
  return paintIds.flatMap(paintId => catalog.getPaint(paintId) ?? []);
}

function getFamilyIds({ variantGroupId, sameColorIds }: Paint): string[] {
  return [variantGroupId, ...sameColorIds];
}

function getPairedPaints({ chartPairs }: Paint, catalog: EquivalentsCatalog): Paint[] {
  return getPaints(Object.values(chartPairs).flat(), catalog);
}

/** Groups paints under the id of each paint whose family a chart pairs them with. */
function groupByPairedId(
  paints: readonly Paint[],
  catalog: EquivalentsCatalog,
): Map<string, Paint[]> {
  const paintsById = new Map<string, Paint[]>();
  for (const paint of paints) {
    for (const pairedId of uniq(getPairedPaints(paint, catalog).flatMap(getFamilyIds))) {
      paintsById.set(pairedId, [...(paintsById.get(pairedId) ?? []), paint]);
    }
  }
  return paintsById;
}

function getChartBrandNames(paint: Paint, catalog: EquivalentsCatalog): Map<string, string> {
  return new Map(
    Object.entries(paint.chartPairs).flatMap(([brandId, paintIds]) =>
      paintIds.map(paintId => [paintId, catalog.getBrand(brandId)?.name ?? brandId]),
    ),
  );
}

/** Returns one paint of each family. */
function findPeers(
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

/** A standard without a published color has the median color of the paints that carry it. */
function getStandardLab(standard: string, catalog: EquivalentsCatalog): Lab | null {
  const hex = catalog.getStandardHex(standard);
  if (hex !== null) return convertHexToLab(hex);
  const paints = catalog.getPaintsWithStandard(standard).filter(hasColor);
  const getMedian = (axis: 0 | 1 | 2): number => median(paints.map(paint => paint.lab[axis]));
  return paints.length === 0 ? null : [getMedian(0), getMedian(1), getMedian(2)];
}

export function createTarget(reference: EquivalentReference, catalog: EquivalentsCatalog): Target {
  const isStandard = 'standard' in reference;
  // The default variant holds the links of all sizes and releases.
  const product = isStandard ? null : (catalog.getPaint(reference.variantGroupId) ?? reference);
  const family = product ? [product, ...getPaints(product.sameColorIds, catalog)] : [];
  const standards = isStandard
    ? [reference.standard]
    : uniq(family.flatMap(member => member.standards));
  const names = uniq(family.flatMap(member => [member.name, ...member.nameAliases]));
  const peers = findPeers(family, standards, catalog);
  return {
    variantGroupId: product?.variantGroupId ?? null,
    use: product ?? ORDINARY_COLOR,
    lab: isStandard ? getStandardLab(reference.standard, catalog) : reference.lab,
    namedColor: product?.namedColor ?? null,
    standards,
    standardKeys: standards.map(getStandardKey),
    standardSystems: standards.map(getStandardSystem),
    sameColorIds: product?.sameColorIds ?? [],
    nameVectors: names.map(name => buildNameVector([name])),
    chartBrandNameById: product ? getChartBrandNames(product, catalog) : new Map(),
    pairedMembersById: groupByPairedId(family, catalog),
    pairedPeersById: groupByPairedId(peers, catalog),
    peerCount: peers.length,
    peerCountByColorKey: countBy(peers.flatMap(getColorKeys), colorKey => colorKey),
    peerNameVector: buildNameVector([...names, ...peers.map(peer => peer.name)]),
  };
}

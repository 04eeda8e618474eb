import { getColorKeys, getStandardKey, getStandardSystem } from './colorKeys';
import type { PaintUse } from './comparableUse';
import { getNameSimilarity } from './nameSimilarity';
import type { Target } from './target';
import type { Paint } from '../catalog/paint';
import { getSwatchDeltaE } from './swatchDeltaE';

/** What speaks for and against one candidate. */
export interface Evidence {
  isSameMakerColor: boolean;
  chartBrandName: string | undefined;
  pairedMembers: readonly Paint[];
  pairedPeers: readonly Paint[];
  sharedStandard: string | undefined;
  sharedNamedColor: string | undefined;
  /** It represents another color of a system that the reference is in, as RLM 75 beside RLM 74. */
  isOtherKnownColor: boolean;
  /** The largest share of the peers that have one of its standards or its named color. */
  peerColorShare: number;
  nameSimilarity: number;
  peerNameSimilarity: number;
  /** 0 for the same finish, 1 for matte beside gloss, and null if either is unknown. */
  finishDistance: number | null;
  /** One is a spray can and the other a pot. */
  hasOtherContainer: boolean;
  /** The result of getSwatchDeltaE; null if either color is unknown. */
  deltaE: number | null;
}

const GLOSS_LEVEL_BY_KEY: Partial<Record<string, number>> = {
  'finish.matte': 0,
  'finish.satin': 0.5,
  'finish.gloss': 1,
};

function getGlossLevel({ attributeKeys }: PaintUse): number | undefined {
  const finishKey = attributeKeys.find(key => key in GLOSS_LEVEL_BY_KEY);
  return finishKey === undefined ? undefined : GLOSS_LEVEL_BY_KEY[finishKey];
}

function getFinishDistance(first: PaintUse, second: PaintUse): number | null {
  const firstLevel = getGlossLevel(first);
  const secondLevel = getGlossLevel(second);
  if (firstLevel === undefined || secondLevel === undefined) return null;
  return Math.abs(firstLevel - secondLevel);
}

function isOtherKnownColor(target: Target, { standards, namedColor }: Paint): boolean {
  return (
    (namedColor !== null && target.namedColor !== null) ||
    standards.some(standard => target.standardSystems.includes(getStandardSystem(standard)))
  );
}

function getPeerColorShare({ peerCount, peerCountByColorKey }: Target, paint: Paint): number {
  const counts = getColorKeys(paint).map(colorKey => peerCountByColorKey[colorKey] ?? 0);
  // Adding 1 keeps a single peer from counting as unanimity.
  return Math.max(0, ...counts) / (peerCount + 1);
}

function findSharedStandard({ standardKeys }: Target, paint: Paint): string | undefined {
  return paint.standards.find(standard => standardKeys.includes(getStandardKey(standard)));
}

function findSharedNamedColor(target: Target, { namedColor }: Paint): string | undefined {
  return namedColor !== null && namedColor === target.namedColor ? namedColor : undefined;
}

function isSpray({ attributeKeys }: PaintUse): boolean {
  return attributeKeys.includes('use.spray');
}

/** Whether a maker, a chart, a standard or a named color links paint to the reference. */
export function hasStatedEvidence(target: Target, paint: Paint): boolean {
  return (
    target.sameColorIds.includes(paint.variantGroupId) ||
    target.chartBrandNameById.has(paint.variantGroupId) ||
    (findSharedNamedColor(target, paint) ?? findSharedStandard(target, paint)) !== undefined
  );
}

export function collectEvidence(target: Target, paint: Paint): Evidence {
  const { variantGroupId, name, lab } = paint;
  const sharedStandard = findSharedStandard(target, paint);
  const sharedNamedColor = findSharedNamedColor(target, paint);
  return {
    isSameMakerColor: target.sameColorIds.includes(variantGroupId),
    chartBrandName: target.chartBrandNameById.get(variantGroupId),
    pairedMembers: target.pairedMembersById.get(variantGroupId) ?? [],
    pairedPeers: target.pairedPeersById.get(variantGroupId) ?? [],
    sharedStandard,
    sharedNamedColor,
    isOtherKnownColor: !sharedStandard && !sharedNamedColor && isOtherKnownColor(target, paint),
    peerColorShare: getPeerColorShare(target, paint),
    nameSimilarity: Math.max(
      0,
      ...target.nameVectors.map(vector => getNameSimilarity(vector, name)),
    ),
    peerNameSimilarity: getNameSimilarity(target.peerNameVector, name),
    finishDistance: getFinishDistance(target.use, paint),
    hasOtherContainer: isSpray(target.use) !== isSpray(paint),
    deltaE: target.lab && lab && getSwatchDeltaE(target.lab, lab, target.use),
  };
}

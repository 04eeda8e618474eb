import type { EquivalentReason } from './equivalent';
import type { Evidence } from './evidence';
import { getNameWords, isGenericWord } from './nameWords';
import type { Target } from './target';
import type { Lab, Paint } from '../catalog/paint';
import { MAX_CLOSE_DELTA_E } from '../color/deltaE';

/** Beyond this ΔE, the colors contradict even a chart or a standard. */
const MAX_STATED_DELTA_E = 20;
/** Beyond this ΔE, they contradict a name or a common match. */
const MAX_INFERRED_DELTA_E = 10;
/** The swatches of one metallic or clear color differ far more than those of an opaque one. */
const MAX_INFERRED_NON_OPAQUE_DELTA_E = 20;
const MIN_SAME_NAME_SIMILARITY = 0.9;
/** A common match alone is often wrong, so the remaining evidence must support it. */
const MIN_COMMON_MATCH_SCORE = 2;
/** A wash with less chroma has no hue to compare: it can be black or white. */
const MIN_WASH_CHROMA = 6;

export function getMaxInferredDeltaE({ use }: Target): number {
  return use.appearanceCategory === 'opaque'
    ? MAX_INFERRED_DELTA_E
    : MAX_INFERRED_NON_OPAQUE_DELTA_E;
}

function findStatedReason(evidence: Evidence): EquivalentReason | null {
  const { isSameMakerColor, chartBrandName, sharedStandard, sharedNamedColor, deltaE } = evidence;
  if (isSameMakerColor) return { kind: 'sameMaker' };
  if (deltaE !== null && deltaE > MAX_STATED_DELTA_E) return null;
  if (chartBrandName) return { kind: 'chart', brandName: chartBrandName };
  const colorName = sharedStandard ?? sharedNamedColor;
  return colorName ? { kind: 'sameColor', colorName } : null;
}

/** A thinner or a medium for another binder would ruin the paint. */
function findColorlessReason(
  target: Target,
  paint: Paint,
  evidence: Evidence,
): EquivalentReason | null {
  if (paint.attributeKeys.includes('use.varnish')) {
    return evidence.finishDistance === 0 ? { kind: 'sameVarnish' } : null;
  }
  const hasSameBinder = target.use.attributeKeys.includes(`binder.${paint.binder}`);
  const hasSameName = evidence.nameSimilarity >= MIN_SAME_NAME_SIMILARITY;
  return hasSameBinder && hasSameName ? { kind: 'sameNameWithoutColor' } : null;
}

function findInferredReason(
  target: Target,
  paint: Paint,
  evidence: Evidence,
  score: number,
): EquivalentReason | null {
  const { deltaE, nameSimilarity, isOtherKnownColor, pairedMembers, pairedPeers } = evidence;
  if (isOtherKnownColor || (deltaE ?? 0) > getMaxInferredDeltaE(target)) return null;
  if (nameSimilarity >= MIN_SAME_NAME_SIMILARITY) {
    if (deltaE !== null) return { kind: 'sameName' };
    if (!getNameWords(paint.name).every(isGenericWord)) return { kind: 'sameNameWithoutColor' };
  }
  const commonMatch = pairedMembers[0] ?? pairedPeers[0];
  return commonMatch && score >= MIN_COMMON_MATCH_SCORE
    ? { kind: 'commonMatch', paint: commonMatch }
    : null;
}

function hasHue(lab: Lab | null): boolean {
  return lab !== null && Math.hypot(lab[1], lab[2]) >= MIN_WASH_CHROMA;
}

function hasSimilarColor(target: Target, paint: Paint, { deltaE }: Evidence): boolean {
  const isComparable = !target.isWash || (hasHue(target.lab) && hasHue(paint.lab));
  return isComparable && deltaE !== null && deltaE <= MAX_CLOSE_DELTA_E;
}

/** Returns the strongest reason that nothing contradicts. */
export function findReason(
  target: Target,
  paint: Paint,
  evidence: Evidence,
  score: number,
): EquivalentReason | null {
  const statedReason = findStatedReason(evidence);
  if (statedReason) return statedReason;
  if (paint.attributeKeys.includes('opacity.colorless')) {
    return findColorlessReason(target, paint, evidence);
  }
  const inferredReason = findInferredReason(target, paint, evidence, score);
  if (inferredReason) return inferredReason;
  return hasSimilarColor(target, paint, evidence) ? { kind: 'similarColor' } : null;
}

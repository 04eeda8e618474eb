import { isWash } from './comparableUse';
import type { EquivalentReason } from './equivalent';
import type { Evidence } from './evidence';
import { getNameWords, isGenericWord } from './nameWords';
import type { Target } from './target';
import type { Lab, Paint } from '../catalog/paint';
import { MAX_CLOSE_DELTA_E } from '../color/deltaE';

/** Beyond this ΔE, the colors contradict even a chart or a standard. */
const MAX_STATED_DELTA_E = 20;
/** Beyond this ΔE, they contradict a name or a common match. */
export const MAX_INFERRED_DELTA_E = 10;
/** Many colors are named Dark Green, so such a name needs a closer color. */
const MAX_GENERIC_NAME_DELTA_E = { withStandard: 3, withoutStandard: 6 };
const MIN_SAME_NAME_SIMILARITY = 0.9;
/** A common match alone is often wrong, so the remaining evidence must support it. */
const MIN_COMMON_MATCH_SCORE = 2;
/** From this score on, a color that is not quite close is still similar. */
const MIN_SUPPORTED_SIMILAR_SCORE = -0.5;
/** A wash with less chroma has no hue to compare: it can be black or white. */
const MIN_WASH_CHROMA = 6;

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

function findNameReason(target: Target, paint: Paint, evidence: Evidence): EquivalentReason | null {
  const { nameSimilarity, deltaE } = evidence;
  if (nameSimilarity < MIN_SAME_NAME_SIMILARITY) return null;
  if (!getNameWords(paint.name).every(isGenericWord)) {
    return { kind: deltaE === null ? 'sameNameWithoutColor' : 'sameName' };
  }
  const hasStandard = target.standardKeys.length > 0 || paint.standards.length > 0;
  const maxDeltaE = MAX_GENERIC_NAME_DELTA_E[hasStandard ? 'withStandard' : 'withoutStandard'];
  return deltaE !== null && deltaE <= maxDeltaE ? { kind: 'sameName' } : null;
}

function findInferredReason(
  target: Target,
  paint: Paint,
  evidence: Evidence,
  score: number,
): EquivalentReason | null {
  const { deltaE, isOtherKnownColor, pairedMembers, pairedPeers } = evidence;
  if (isOtherKnownColor || (deltaE ?? 0) > MAX_INFERRED_DELTA_E) return null;
  const nameReason = findNameReason(target, paint, evidence);
  if (nameReason) return nameReason;
  const commonMatch = pairedMembers[0] ?? pairedPeers[0];
  return commonMatch && score >= MIN_COMMON_MATCH_SCORE
    ? { kind: 'commonMatch', paint: commonMatch }
    : null;
}

function hasHue(lab: Lab | null): boolean {
  return lab !== null && Math.hypot(lab[1], lab[2]) >= MIN_WASH_CHROMA;
}

function hasSimilarColor(target: Target, paint: Paint, { deltaE }: Evidence, score: number): boolean {
  if (isWash(target.use) && !(hasHue(target.lab) && hasHue(paint.lab))) return false;
  const maxDeltaE = score >= MIN_SUPPORTED_SIMILAR_SCORE ? MAX_INFERRED_DELTA_E : MAX_CLOSE_DELTA_E;
  return deltaE !== null && deltaE <= maxDeltaE;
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
  return hasSimilarColor(target, paint, evidence, score) ? { kind: 'similarColor' } : null;
}

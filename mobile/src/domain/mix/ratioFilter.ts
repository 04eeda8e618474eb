import { createLabEstimator, type PigmentSample } from './mixEstimate';
import { type Ratio, RATIOS_BY_PAINT_COUNT } from './ratios';
import type { Lab } from '../catalog/paint';
import { createDeltaELowerBound, getDeltaE } from '../color/deltaE';

/** Returns the ratios at which pigments could come within maxDeltaE of the target. */
type RatioFilter = (pigments: readonly PigmentSample[], maxDeltaE: number) => Ratio[];

/** The colors at these ratios span those at all other ratios. */
const BOUNDARY_RATIOS = {
  2: { first: [30, 1], second: [3, 1], third: [1, 9] },
  3: { first: [20, 1, 1], second: [1, 4, 1], third: [1, 1, 4] },
} as const;
/** The error of an estimate, in ΔE, grows with the spread of the colors that are mixed. */
const TOLERANCE_PER_SPREAD = 0.035;
const MAX_TOLERANCE = 2.5;

const { min, max, sqrt } = Math;

/** Returns the point nearest to target in the bounding box of three colors, and the box's size. */
function measureBoundingBox(
  target: Lab,
  first: Lab,
  second: Lab,
  third: Lab,
): { nearestLab: Lab; spread: number } {
  const nearestLab: [number, number, number] = [0, 0, 0];
  let spread = 0;
  for (let axis = 0; axis < nearestLab.length; axis++) {
    const low = min(first[axis]!, second[axis]!, third[axis]!);
    const high = max(first[axis]!, second[axis]!, third[axis]!);
    nearestLab[axis] = min(high, max(low, target[axis]!));
    spread += high - low;
  }
  return { nearestLab, spread };
}

/**
 * Estimates the lowest ΔE from target to the triangle of three colors. In a Euclidean space, the
 * squared distance is at least that of the nearest corner, less a third of the squared longest side.
 */
function estimateMinDeltaE(target: Lab, first: Lab, second: Lab, third: Lab): number {
  const nearestCorner = min(
    getDeltaE(target, first),
    getDeltaE(target, second),
    getDeltaE(target, third),
  );
  const longestSide = max(
    getDeltaE(first, second),
    getDeltaE(second, third),
    getDeltaE(third, first),
  );
  return sqrt(max(0, nearestCorner ** 2 - longestSide ** 2 / 3));
}

/** Pass the color of the best mix so far as calibrationHex. */
export function createRatioFilter(
  target: Lab,
  paintCount: 2 | 3,
  calibrationHex: string,
): RatioFilter {
  const estimateLab = createLabEstimator(calibrationHex);
  const getLowerBound = createDeltaELowerBound(target);
  const boundaryRatios = BOUNDARY_RATIOS[paintCount];

  return (pigments, maxDeltaE) => {
    const first = estimateLab(pigments, boundaryRatios.first);
    const second = estimateLab(pigments, boundaryRatios.second);
    const third = estimateLab(pigments, boundaryRatios.third);
    const { nearestLab, spread } = measureBoundingBox(target, first, second, third);
    const maxEstimate = maxDeltaE + min(MAX_TOLERANCE, spread * TOLERANCE_PER_SPREAD);
    if (getLowerBound(nearestLab) >= maxEstimate) return [];
    // The bounding box prunes few ratios for a blue or a saturated target.
    if (estimateMinDeltaE(target, first, second, third) >= maxEstimate) return [];
    return RATIOS_BY_PAINT_COUNT[paintCount].filter(ratio => {
      const lab = estimateLab(pigments, ratio);
      return getLowerBound(lab) < maxEstimate && getDeltaE(target, lab) < maxEstimate;
    });
  };
}

import { clamp } from 'es-toolkit';

import { memoizeByReference } from '../memoizeByReference';
import { type ColoredPaint, hasColor } from './coloredPaint';
import { createDeltaELowerBound, getDeltaE, getLightnessDeltaE } from './deltaE';
import { compareTiedPaints, type PaintMatch } from './paintMatch';
import type { AppearanceCategory, Lab, Paint } from '../catalog/paint';

interface NearestPaintOptions {
  maxResultCount: number;
  maxDeltaE?: number;
  /** Applies before maxResultCount. */
  isIncluded?: (paint: ColoredPaint) => boolean;
  /** Sorts first among equal ΔE values. */
  preferredCategory?: AppearanceCategory;
}

const MAX_LIGHTNESS = 100;

/** Bucket i holds the paints whose L* rounds to i. */
export const getLightnessIndex = memoizeByReference((paints: readonly Paint[]) => {
  const buckets = Array.from({ length: MAX_LIGHTNESS + 1 }, (): ColoredPaint[] => []);
  for (const paint of paints) {
    if (hasColor(paint)) buckets[Math.round(paint.lab[0])]?.push(paint);
  }
  return buckets;
});

/** Inserts match into the sorted matches, which keep the best paint of each variant group. */
function insertMatch(
  matches: PaintMatch[],
  match: PaintMatch,
  preferredCategory: AppearanceCategory,
): void {
  const isWorseMatch = (other: PaintMatch): boolean =>
    (other.deltaE - match.deltaE ||
      compareTiedPaints(other.paint, match.paint, preferredCategory)) > 0;

  const variant = matches.find(other => other.paint.variantGroupId === match.paint.variantGroupId);
  if (variant && !isWorseMatch(variant)) return;
  if (variant) matches.splice(matches.indexOf(variant), 1);
  let index = matches.length;
  while (index > 0 && isWorseMatch(matches[index - 1]!)) index--;
  matches.splice(index, 0, match);
}

/**
 * Returns the paints with the lowest ΔE2000 to targetLab in ascending order, one for each variant
 * group. The index is cached by the identity of paints, so do not mutate that array.
 */
export function findNearestPaints(
  paints: readonly Paint[],
  targetLab: Lab,
  options: NearestPaintOptions,
): PaintMatch[] {
  const { maxResultCount, isIncluded, preferredCategory = 'opaque' } = options;
  const buckets = getLightnessIndex(paints);
  const getLowerBound = createDeltaELowerBound(targetLab);
  const matches: PaintMatch[] = [];
  let maxDeltaE = options.maxDeltaE ?? Infinity;

  function scanBucket(bucketIndex: number): void {
    const nearestLightness = clamp(targetLab[0], bucketIndex - 0.5, bucketIndex + 0.5);
    if (getLightnessDeltaE(targetLab[0], nearestLightness) > maxDeltaE) return;
    for (const paint of buckets[bucketIndex] ?? []) {
      if (getLowerBound(paint.lab) > maxDeltaE || (isIncluded && !isIncluded(paint))) continue;
      const deltaE = getDeltaE(targetLab, paint.lab);
      if (deltaE > maxDeltaE) continue;
      insertMatch(matches, { paint, deltaE }, preferredCategory);
      if (matches.length > maxResultCount) matches.pop();
      maxDeltaE = matches[maxResultCount - 1]?.deltaE ?? maxDeltaE;
    }
  }

  const startIndex = clamp(Math.round(targetLab[0]), 0, MAX_LIGHTNESS);
  scanBucket(startIndex);
  for (let offset = 1; offset <= MAX_LIGHTNESS; offset++) {
    scanBucket(startIndex - offset);
    scanBucket(startIndex + offset);
  }
  return matches;
}

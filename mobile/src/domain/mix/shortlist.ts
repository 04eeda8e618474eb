import type { Color } from 'spectral.js';

import { createErrorEstimator } from './mixEstimate';
import { type Ratio, RATIOS_BY_PAINT_COUNT } from './ratios';
import type { ColoredPaint } from '../color/coloredPaint';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface Ingredient {
  paint: ColoredPaint;
  pigment: Color;
}

export interface Candidate {
  ingredients: readonly Ingredient[];
  ratio: Ratio;
  estimatedError: number;
}

const SHORTLIST_SIZE = 150;
/** Every pair of 60 paints and every triple of 40 paints of one binder. */
const MAX_COMBINATION_COUNT = { 2: 1770, 3: 9880 };
/** Changing the ratio of a triple moves its color at most about this far from equal parts. */
const MAX_RATIO_SHIFT = 15;
/** The search ends early when every shortlisted candidate is this accurate. */
const SUFFICIENT_ERROR = 1;

/** Yields the combinations of one binder, all those of earlier ingredients before any later one. */
function* combineIngredients(
  ingredients: readonly Ingredient[],
  paintCount: number,
): Generator<Ingredient[]> {
  for (const [index, last] of ingredients.entries()) {
    const partners = ingredients
      .slice(0, index)
      .filter(({ paint }) => paint.binder === last.paint.binder);
    for (const [secondIndex, second] of partners.entries()) {
      if (paintCount === 2) yield [second, last];
      else for (const first of partners.slice(0, secondIndex)) yield [first, second, last];
    }
  }
}

function selectBestCandidates(candidates: Candidate[]): Candidate[] {
  return candidates
    .sort((first, second) => first.estimatedError - second.estimatedError)
    .slice(0, SHORTLIST_SIZE);
}

/** Returns the most promising mixes of paintCount paints. Pass the nearest ingredients first. */
export function* shortlistCandidates(
  nearestIngredients: readonly Ingredient[],
  paintCount: 2 | 3,
  target: Color,
): SlicedTask<Candidate[]> {
  const createRatioEstimator = createErrorEstimator(target);
  let candidates: Candidate[] = [];
  let maxError = Infinity;
  let combinationCount = 0;

  for (const ingredients of combineIngredients(nearestIngredients, paintCount)) {
    const progress = combinationCount++ / MAX_COMBINATION_COUNT[paintCount];
    if (progress >= 1 || maxError < SUFFICIENT_ERROR) break;
    yield progress;

    const estimateError = createRatioEstimator(ingredients.map(({ pigment }) => pigment));
    if (paintCount === 3 && estimateError([1, 1, 1]) > maxError + MAX_RATIO_SHIFT) continue;
    for (const ratio of RATIOS_BY_PAINT_COUNT[paintCount]) {
      const estimatedError = estimateError(ratio);
      if (estimatedError < maxError) candidates.push({ ingredients, ratio, estimatedError });
    }
    if (candidates.length >= 2 * SHORTLIST_SIZE) {
      candidates = selectBestCandidates(candidates);
      maxError = Math.max(...candidates.map(candidate => candidate.estimatedError));
    }
  }
  return selectBestCandidates(candidates);
}

import { minBy, sortBy } from 'es-toolkit';

import { createLabEstimator } from './mixEstimate';
import { type Ratio, RATIOS_BY_PAINT_COUNT } from './ratios';
import { createRecipe, type Ingredient, type MixRecipe } from './recipe';
import type { Lab } from '../catalog/paint';
import { createDeltaELowerBound, getDeltaE } from '../color/deltaE';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

const MAX_RECIPE_COUNT = { 2: 3, 3: 2 };
/** Every pair of 60 paints and every triple of 40 paints of one binder. */
const MAX_COMBINATION_COUNT = { 2: 1770, 3: 9880 };
/** The colors at these ratios span those at all other ratios. */
const BOUNDARY_RATIOS: Record<2 | 3, readonly Ratio[]> = {
  2: [
    [9, 1],
    [1, 1],
    [1, 9],
  ],
  3: [
    [4, 1, 1],
    [1, 4, 1],
    [1, 1, 4],
  ],
};
/** The ΔE by which an estimate may exceed the exact value without the mix being ruled out. */
const ESTIMATE_TOLERANCE = 2.5;
/** No other recipe can be visibly better than one this close, so the search ends. */
const SUFFICIENT_DELTA_E = 0.5;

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

/** Returns the coordinate of target on axis, limited to the range that labs cover. */
function clampToRange(target: Lab, labs: readonly Lab[], axis: 0 | 1 | 2): number {
  let min = Infinity;
  let max = -Infinity;
  for (const lab of labs) {
    if (lab[axis] < min) min = lab[axis];
    if (lab[axis] > max) max = lab[axis];
  }
  return Math.min(max, Math.max(min, target[axis]));
}

/** Returns a function that selects the ratios whose estimated ΔE to target is below maxDeltaE. */
function createRatioFilter(
  target: Lab,
  paintCount: 2 | 3,
): (ingredients: readonly Ingredient[], maxDeltaE: number) => Ratio[] {
  const estimateLab = createLabEstimator(target);
  const getLowerBound = createDeltaELowerBound(target);
  const isWithin = (lab: Lab, maxDeltaE: number): boolean =>
    getLowerBound(lab) < maxDeltaE && getDeltaE(target, lab) < maxDeltaE;

  return (ingredients, maxDeltaE) => {
    const labs = BOUNDARY_RATIOS[paintCount].map(ratio => estimateLab(ingredients, ratio));
    const nearestLab: Lab = [
      clampToRange(target, labs, 0),
      clampToRange(target, labs, 1),
      clampToRange(target, labs, 2),
    ];
    if (getLowerBound(nearestLab) >= maxDeltaE) return [];
    return RATIOS_BY_PAINT_COUNT[paintCount].filter(ratio =>
      isWithin(estimateLab(ingredients, ratio), maxDeltaE),
    );
  };
}

/** Returns the best recipes of paintCount paints, one for each set of paints, in ascending ΔE. */
export function* searchRecipes(
  nearestIngredients: readonly Ingredient[],
  paintCount: 2 | 3,
  target: Lab,
): SlicedTask<MixRecipe[]> {
  const filterRatios = createRatioFilter(target, paintCount);
  const maxRecipeCount = MAX_RECIPE_COUNT[paintCount];
  let recipes: MixRecipe[] = [];
  let combinationCount = 0;

  for (const ingredients of combineIngredients(nearestIngredients, paintCount)) {
    const progress = combinationCount++ / MAX_COMBINATION_COUNT[paintCount];
    if (progress >= 1) break;
    yield progress;

    const maxDeltaE = recipes[maxRecipeCount - 1]?.deltaE ?? Infinity;
    const ratios = filterRatios(ingredients, maxDeltaE + ESTIMATE_TOLERANCE);
    const recipe = minBy(
      ratios.map(ratio => createRecipe(ingredients, ratio, target)),
      ({ deltaE }) => deltaE,
    );
    if (!recipe || recipe.deltaE >= maxDeltaE) continue;

    recipes = sortBy([...recipes, recipe], ['deltaE']).slice(0, maxRecipeCount);
    const isSufficient = recipes.some(({ deltaE }) => deltaE < SUFFICIENT_DELTA_E);
    if (isSufficient && recipes.length === maxRecipeCount) break;
  }
  return recipes;
}

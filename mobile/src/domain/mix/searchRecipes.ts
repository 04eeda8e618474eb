import { minBy, sortBy } from 'es-toolkit';

import { createRatioFilter } from './ratioFilter';
import { createRecipe, type Ingredient, type MixRecipe } from './recipe';
import type { Lab } from '../catalog/paint';
import { convertLabToHex } from '../color/convertColor';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

const MAX_RECIPE_COUNT = { 2: 3, 3: 2 };
/** Every pair of 60 paints and every triple of 40 paints of one binder. */
const MAX_COMBINATION_COUNT = { 2: 1770, 3: 9880 };
/** No other recipe can be visibly better than one this close, so the search ends. */
const SUFFICIENT_DELTA_E = 0.5;
/** Below this ΔE gain no exact mix is computed; many near-identical blacks would each need one. */
const MIN_DELTA_E_GAIN = 0.1;
/** Far from the target, thousands of mixes are about equally distant. */
const MIN_RELATIVE_GAIN = 0.05;

/** Yields the combinations of one binder, all those of earlier ingredients before any later one. */
function* combineIngredients(
  ingredients: readonly Ingredient[],
  paintCount: number,
): Generator<Ingredient[]> {
  for (const [index, last] of ingredients.entries()) {
    const earlierIngredients = ingredients
      .slice(0, index)
      .filter(({ paint }) => paint.binder === last.paint.binder);
    for (const [secondIndex, second] of earlierIngredients.entries()) {
      if (paintCount === 2) yield [second, last];
      else
        for (const first of earlierIngredients.slice(0, secondIndex)) yield [first, second, last];
    }
  }
}

/**
 * Returns the best recipes of paintCount paints that are closer than baseline, one for each set
 * of paints, in ascending ΔE.
 */
export function* searchRecipes(
  nearestIngredients: readonly Ingredient[],
  paintCount: 2 | 3,
  target: Lab,
  baseline?: MixRecipe,
): SlicedTask<MixRecipe[]> {
  const deltaELimit = baseline?.deltaE ?? Infinity;
  if (deltaELimit < SUFFICIENT_DELTA_E) return [];
  const maxRecipeCount = MAX_RECIPE_COUNT[paintCount];
  const calibrationHex = baseline?.predictedHex ?? convertLabToHex(target);
  let filterRatios = createRatioFilter(target, paintCount, calibrationHex);
  let recipes: MixRecipe[] = [];
  let combinationCount = 0;

  for (const ingredients of combineIngredients(nearestIngredients, paintCount)) {
    const progress = combinationCount++ / MAX_COMBINATION_COUNT[paintCount];
    if (progress >= 1) break;
    yield progress;

    const maxDeltaE = recipes[maxRecipeCount - 1]?.deltaE ?? deltaELimit;
    const ratios = filterRatios(
      ingredients,
      Math.min(maxDeltaE - MIN_DELTA_E_GAIN, maxDeltaE * (1 - MIN_RELATIVE_GAIN)),
    );
    const recipe = minBy(
      ratios.map(ratio => createRecipe(ingredients, ratio, target)),
      ({ deltaE }) => deltaE,
    );
    if (!recipe || recipe.deltaE >= maxDeltaE) continue;

    recipes = sortBy([...recipes, recipe], ['deltaE']).slice(0, maxRecipeCount);
    const [bestRecipe = recipe] = recipes;
    if (bestRecipe.deltaE < SUFFICIENT_DELTA_E && recipes.length === maxRecipeCount) break;
    filterRatios = createRatioFilter(target, paintCount, bestRecipe.predictedHex);
  }
  return recipes;
}

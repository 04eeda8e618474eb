import { minBy, sortBy } from 'es-toolkit';

import type { IngredientRule } from './ingredientRules';
import { createRatioFilter } from './ratioFilter';
import { createRecipe, type Ingredient, type MixRecipe } from './recipe';
import type { Lab } from '../catalog/paint';
import { getDeltaE } from '../color/deltaE';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

interface RecipeSearch {
  /** Nearest to target first. */
  ingredients: readonly Ingredient[];
  areCompatible: IngredientRule;
  target: Lab;
}

export type RecipeBaseline = Pick<MixRecipe, 'deltaE' | 'predictedHex'>;

const MAX_RECIPE_COUNT = { 2: 3, 3: 2 };
/** Every pair of 60 paints and every triple of 40 compatible paints. */
const MAX_COMBINATION_COUNT = { 2: 1770, 3: 9880 };
/** No other recipe can be visibly better than one this close, so the search ends. */
const SUFFICIENT_DELTA_E = 0.5;
/** Below this ΔE gain no exact mix is computed; many near-identical blacks would each need one. */
const MIN_DELTA_E_GAIN = 0.1;
/** Far from the target, thousands of mixes are about equally distant. */
const MIN_RELATIVE_GAIN = 0.05;

function compareLightness(first: Ingredient, second: Ingredient): number {
  return second.paint.lab[0] - first.paint.lab[0];
}

/**
 * Yields the compatible combinations, all those of earlier ingredients before any later one. Each
 * has its lightest paint first.
 */
function* combineIngredients(
  { ingredients, areCompatible }: RecipeSearch,
  paintCount: number,
): Generator<Ingredient[]> {
  for (const [index, last] of ingredients.entries()) {
    const earlierIngredients = ingredients
      .slice(0, index)
      .filter(({ paint }) => areCompatible(paint, last.paint))
      .sort(compareLightness);
    const addLast = (others: Ingredient[]): Ingredient[] =>
      compareLightness(last, others[0]!) < 0 ? [last].concat(others) : others.concat(last);
    for (const [secondIndex, second] of earlierIngredients.entries()) {
      if (paintCount === 2) {
        yield addLast([second]);
        continue;
      }
      for (const first of earlierIngredients.slice(0, secondIndex)) {
        if (areCompatible(first.paint, second.paint)) yield addLast([first, second]);
      }
    }
  }
}

/**
 * Returns the best recipes of paintCount paints that are closer than baseline and than each of
 * their paints alone, one for each set of paints, in ascending ΔE.
 */
export function* searchRecipes(
  search: RecipeSearch,
  paintCount: 2 | 3,
  baseline: RecipeBaseline,
): SlicedTask<MixRecipe[]> {
  if (baseline.deltaE < SUFFICIENT_DELTA_E) return [];
  const { target } = search;
  const maxRecipeCount = MAX_RECIPE_COUNT[paintCount];
  const deltaEByIngredient = new Map(
    search.ingredients.map(ingredient => [ingredient, getDeltaE(target, ingredient.paint.lab)]),
  );
  let filterRatios = createRatioFilter(target, paintCount, baseline.predictedHex);
  let recipes: MixRecipe[] = [];
  let combinationCount = 0;

  for (const ingredients of combineIngredients(search, paintCount)) {
    const progress = combinationCount++ / MAX_COMBINATION_COUNT[paintCount];
    if (progress >= 1) break;
    yield progress;

    const maxDeltaE = Math.min(
      recipes[maxRecipeCount - 1]?.deltaE ?? baseline.deltaE,
      ...ingredients.map(ingredient => deltaEByIngredient.get(ingredient)!),
    );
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

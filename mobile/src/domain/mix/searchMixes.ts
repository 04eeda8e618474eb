import { sortBy } from 'es-toolkit';

import {
  haveOneBinder,
  haveOneRange,
  type IngredientRule,
  isMixable,
  isOrdinaryColor,
} from './ingredientRules';
import { createIngredient, type Ingredient, type MixRecipe } from './recipe';
import { type RecipeBaseline, searchRecipes } from './searchRecipes';
import type { Lab, Paint } from '../catalog/paint';
import { convertLabToHex } from '../color/convertColor';
import { isCloseDeltaE } from '../color/deltaE';
import { findNearestPaints } from '../color/nearestPaints';
import type { PaintMatch } from '../color/paintMatch';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

/** Beyond this ΔE, a result is plainly another color and is not offered. */
export const MAX_MIX_DELTA_E = 8;
const MAX_INGREDIENT_COUNT = 80;
/** The smallest difference that is visible side by side. */
const NOTICEABLE_DELTA_E = 1;
/** The error of a prediction exceeds this ΔE, so a more complex solution cannot be trusted to win. */
const ADEQUATE_DELTA_E = 2;

/**
 * A triple is returned only if its ΔE is below that of every pair, and precedes a pair only if it
 * is noticeably lower.
 */
function* searchPairsAndTriples(
  ingredients: readonly Ingredient[],
  areCompatible: IngredientRule,
  target: Lab,
  baseline: RecipeBaseline,
): SlicedTask<MixRecipe[]> {
  const search = { ingredients, areCompatible, target };
  const pairs = yield* searchRecipes(search, 2, baseline);
  const triples = yield* searchRecipes(search, 3, pairs[0] ?? baseline);
  return sortBy(
    [...pairs, ...triples],
    [recipe => recipe.deltaE + recipe.components.length * NOTICEABLE_DELTA_E],
  );
}

/**
 * Finds the best recipes of two or three paints within MAX_MIX_DELTA_E. Close recipes from one range
 * come first; ranges of one binder are combined only for a noticeable gain. The yielded progress
 * starts again for each kind of recipe.
 */
export function* searchMixes(paints: readonly Paint[], target: Lab): SlicedTask<MixRecipe[]> {
  const ingredients: Ingredient[] = [];
  const options = { maxResultCount: MAX_INGREDIENT_COUNT, isIncluded: isMixable };
  for (const { paint } of findNearestPaints(paints, target, options)) {
    yield 0;
    ingredients.push(createIngredient(paint));
  }
  const limit = { deltaE: MAX_MIX_DELTA_E, predictedHex: convertLabToHex(target) };
  const inRange = yield* searchPairsAndTriples(ingredients, haveOneRange, target, limit);
  const [best] = inRange;
  const isOneRange = ingredients.every(({ paint }) => haveOneRange(paint, ingredients[0]!.paint));
  if (isOneRange || (best && best.deltaE <= ADEQUATE_DELTA_E)) return inRange;

  const baseline = best ? { ...best, deltaE: best.deltaE - NOTICEABLE_DELTA_E } : limit;
  const acrossRanges = yield* searchPairsAndTriples(ingredients, haveOneBinder, target, baseline);
  return best && isCloseDeltaE(best.deltaE)
    ? [...inRange, ...acrossRanges.slice(0, 1)]
    : [...acrossRanges, ...inRange.slice(0, 1)];
}

/** Returns the nearest ordinary color, unless it is distant or recipe is noticeably better. */
export function findSufficientPaints(
  paints: readonly Paint[],
  target: Lab,
  recipe: MixRecipe | undefined,
): PaintMatch[] {
  const maxDeltaE = recipe
    ? Math.max(recipe.deltaE + NOTICEABLE_DELTA_E, ADEQUATE_DELTA_E)
    : MAX_MIX_DELTA_E;
  return findNearestPaints(paints, target, {
    maxResultCount: 1,
    maxDeltaE,
    isIncluded: isOrdinaryColor,
  });
}

import { sortBy } from 'es-toolkit';

import { createIngredient, type Ingredient, type MixRecipe } from './recipe';
import { searchRecipes } from './searchRecipes';
import type { Lab, Paint } from '../catalog/paint';
import { hasColor } from '../color/coloredPaint';
import { findNearestPaints } from '../color/nearestPaints';
import type { PaintMatch } from '../color/paintMatch';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

/** These products cannot be measured out in parts. */
const UNMEASURABLE_USES = ['use.spray', 'use.marker', 'use.texture'];
const MAX_INGREDIENT_COUNT = 80;
/** The smallest difference that is visible side by side. */
const NOTICEABLE_DELTA_E = 1;

/** A paint of unknown binder is not mixable, since the wrong binder curdles a mix. */
export function isMixable(paint: Paint): boolean {
  return (
    hasColor(paint) &&
    paint.appearanceCategory === 'opaque' &&
    paint.binder !== null &&
    !paint.attributeKeys.some(key => UNMEASURABLE_USES.includes(key))
  );
}

/**
 * Finds the best recipes of two or three opaque paints of one binder. A triple is offered only if
 * its ΔE is below that of every pair, and precedes a pair only if it is noticeably lower. The
 * yielded progress runs once for pairs and once for triples.
 */
export function* searchMixes(paints: readonly Paint[], target: Lab): SlicedTask<MixRecipe[]> {
  const ingredients: Ingredient[] = [];
  const options = { maxResultCount: MAX_INGREDIENT_COUNT, isIncluded: isMixable };
  for (const { paint } of findNearestPaints(paints, target, options)) {
    yield 0;
    ingredients.push(createIngredient(paint));
  }
  const pairs = yield* searchRecipes(ingredients, 2, target);
  const triples = yield* searchRecipes(ingredients, 3, target, pairs[0]);
  return sortBy(
    [...pairs, ...triples],
    [recipe => recipe.deltaE + recipe.components.length * NOTICEABLE_DELTA_E],
  );
}

/** Returns the nearest opaque paint, unless recipe is noticeably closer to target. */
export function findSufficientPaints(
  paints: readonly Paint[],
  target: Lab,
  recipe: MixRecipe,
): PaintMatch[] {
  return findNearestPaints(paints, target, {
    maxResultCount: 1,
    maxDeltaE: recipe.deltaE + NOTICEABLE_DELTA_E,
    isIncluded: paint => paint.appearanceCategory === 'opaque',
  });
}

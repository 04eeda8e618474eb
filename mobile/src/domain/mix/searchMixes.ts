import { sortBy, uniqBy, zipWith } from 'es-toolkit';
import { Color } from 'spectral.js';

import { mixPigments } from './pigment';
import { type Candidate, type Ingredient, shortlistCandidates } from './shortlist';
import type { Lab, Paint } from '../catalog/paint';
import { type ColoredPaint, hasColor } from '../color/coloredPaint';
import { convertLabToHex } from '../color/convertColor';
import { getDeltaE } from '../color/deltaE';
import { findNearestPaints } from '../color/nearestPaints';
import type { PaintMatch } from '../color/paintMatch';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface MixRecipe {
  /** Identifies the set of paints, whatever their parts. */
  key: string;
  /** In descending order of parts. */
  components: { paint: ColoredPaint; parts: number }[];
  predictedHex: string;
  deltaE: number;
}

/** These products cannot be measured out in parts. */
const UNMEASURABLE_USES = ['use.spray', 'use.marker', 'use.texture'];
const MAX_INGREDIENT_COUNT = 80;
/** The smallest difference that is visible side by side. */
const NOTICEABLE_DELTA_E = 1;
const MAX_RECIPE_COUNT = { 2: 3, 3: 2 };

/** A paint of unknown binder is not mixable, since the wrong binder curdles a mix. */
function isMixable(paint: Paint): boolean {
  return (
    hasColor(paint) &&
    paint.appearanceCategory === 'opaque' &&
    paint.binder !== null &&
    !paint.attributeKeys.some(key => UNMEASURABLE_USES.includes(key))
  );
}

function createRecipe({ ingredients, ratio }: Candidate, target: Lab): MixRecipe {
  const portions = zipWith(ingredients, ratio, (ingredient, parts) => ({ ...ingredient, parts }));
  const predictedLab = mixPigments(portions);
  return {
    key: ingredients.map(({ paint }) => paint.id).join('+'),
    components: portions
      .map(({ paint, parts }) => ({ paint, parts }))
      .sort((first, second) => second.parts - first.parts),
    predictedHex: convertLabToHex(predictedLab),
    deltaE: getDeltaE(target, predictedLab),
  };
}

function* searchRecipes(
  ingredients: readonly Ingredient[],
  paintCount: 2 | 3,
  target: Lab,
): SlicedTask<MixRecipe[]> {
  const targetPigment = new Color(convertLabToHex(target));
  const recipes: MixRecipe[] = [];
  for (const candidate of yield* shortlistCandidates(ingredients, paintCount, targetPigment)) {
    recipes.push(createRecipe(candidate, target));
    yield 1;
  }
  return uniqBy(sortBy(recipes, ['deltaE']), recipe => recipe.key).slice(
    0,
    MAX_RECIPE_COUNT[paintCount],
  );
}

/**
 * Finds the best recipes of two or three opaque paints of one binder. A triple is offered only if
 * it beats every pair, and precedes a pair only if it does so noticeably. The yielded progress runs
 * once for pairs and once for triples.
 */
export function* searchMixes(paints: readonly Paint[], target: Lab): SlicedTask<MixRecipe[]> {
  const ingredients: Ingredient[] = [];
  const options = { maxResultCount: MAX_INGREDIENT_COUNT, isIncluded: isMixable };
  for (const { paint } of findNearestPaints(paints, target, options)) {
    yield 0;
    ingredients.push({ paint, pigment: new Color(paint.hex) });
  }
  const pairs = yield* searchRecipes(ingredients, 2, target);
  const triples = yield* searchRecipes(ingredients, 3, target);
  const betterTriples = triples.filter(triple => pairs.every(pair => triple.deltaE < pair.deltaE));
  return sortBy(
    [...pairs, ...betterTriples],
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

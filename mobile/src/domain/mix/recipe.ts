import { zipWith } from 'es-toolkit';

import { type PigmentSample, samplePigment } from './mixEstimate';
import { createPigment, mixPigments, type Pigment } from './pigment';
import type { Ratio } from './ratios';
import type { Lab } from '../catalog/paint';
import type { ColoredPaint } from '../color/coloredPaint';
import { convertLabToHex } from '../color/convertColor';
import { getDeltaE } from '../color/deltaE';

export interface Ingredient extends PigmentSample {
  paint: ColoredPaint;
  pigment: Pigment;
}

export interface MixRecipe {
  /** In descending order of parts. */
  components: { paint: ColoredPaint; parts: number }[];
  predictedHex: string;
  deltaE: number;
}

export function createIngredient(paint: ColoredPaint): Ingredient {
  const pigment = createPigment(paint.hex);
  return { paint, pigment, ...samplePigment(pigment) };
}

export function createRecipe(
  ingredients: readonly Ingredient[],
  ratio: Ratio,
  target: Lab,
): MixRecipe {
  const portions = zipWith(ingredients, ratio, ({ paint, pigment }, parts) => ({
    paint,
    pigment,
    parts,
  }));
  const predictedLab = mixPigments(portions);
  return {
    components: portions.sort((first, second) => second.parts - first.parts),
    predictedHex: convertLabToHex(predictedLab),
    deltaE: getDeltaE(target, predictedLab),
  };
}

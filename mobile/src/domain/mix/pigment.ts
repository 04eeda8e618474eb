import { convertXyz65ToLab65 } from 'culori/fn';
import { sumBy } from 'es-toolkit';
import { Color, mix } from 'spectral.js';

import type { Lab } from '../catalog/paint';

export interface Pigment {
  /** The paint's spectrum, raised to MIN_REFLECTANCE. */
  color: Color;
  /** The weight of one part in a mix. */
  strength: number;
  /** The paint's own XYZ minus that of color. Without it, no mix could be darker than #303030. */
  xyzCorrection: readonly [x: number, y: number, z: number];
}

/** No real paint reflects less, so #000000 is no stronger than the dark grey of another swatch. */
const MIN_REFLECTANCE = 0.03;
/** Fits measured tints of artists' acrylics. spectral.js uses 1, which leaves black no strength. */
const LUMINANCE_EXPONENT = 0.25;

export function createPigment(hex: string): Pigment {
  const swatch = new Color(hex);
  const color = new Color(swatch.R.map(reflectance => Math.max(reflectance, MIN_REFLECTANCE)));
  const getCorrection = (axis: 0 | 1 | 2): number => swatch.XYZ[axis] - color.XYZ[axis];
  return {
    color,
    strength: color.luminance ** LUMINANCE_EXPONENT,
    xyzCorrection: [getCorrection(0), getCorrection(1), getCorrection(2)],
  };
}

/** Predicts the color of a mix with the Kubelka-Munk model. */
export function mixPigments(portions: readonly { pigment: Pigment; parts: number }[]): Lab {
  const totalWeight = sumBy(portions, ({ pigment, parts }) => parts * pigment.strength);
  const shares = portions.map(({ pigment, parts }) => ({
    pigment,
    share: (parts * pigment.strength) / totalWeight,
  }));
  // spectral.js weights a color by its luminance and by the square of its factor.
  const { XYZ } = mix(
    ...shares.map(({ pigment: { color }, share }): [Color, number] => [
      color,
      Math.sqrt(share / color.luminance),
    ]),
  );
  const getCorrectedValue = (axis: 0 | 1 | 2): number =>
    Math.max(
      0,
      XYZ[axis] + sumBy(shares, ({ pigment, share }) => share * pigment.xyzCorrection[axis]),
    );
  const { l, a, b } = convertXyz65ToLab65({
    x: getCorrectedValue(0),
    y: getCorrectedValue(1),
    z: getCorrectedValue(2),
  });
  return [l, a, b];
}

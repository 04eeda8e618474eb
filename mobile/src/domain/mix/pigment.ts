import { convertXyz65ToLab65 } from 'culori/fn';
import { type Color, mix } from 'spectral.js';

import type { Lab } from '../catalog/paint';

/**
 * Predicts the color of a mix with the Kubelka-Munk model. spectral.js squares its factors, so the
 * square root keeps parts proportional to volume: 2 parts equal 1 part added twice.
 */
export function mixPigments(portions: readonly { pigment: Color; parts: number }[]): Lab {
  const factors = portions.map(({ pigment, parts }): [Color, number] => [
    pigment,
    Math.sqrt(parts),
  ]);
  const [x, y, z] = mix(...factors).XYZ;
  const { l, a, b } = convertXyz65ToLab65({ x, y, z });
  return [l, a, b];
}

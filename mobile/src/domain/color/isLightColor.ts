import type { Lab } from '../catalog/paint';

/** At this L*, black and white text both have a contrast of 4.58:1. */
const CROSSOVER_LIGHTNESS = 49.4;

/** Whether black text has more contrast on the color than white text. */
export function isLightColor(lab: Lab): boolean {
  return lab[0] > CROSSOVER_LIGHTNESS;
}

import type { Lab } from '../../domain/catalog/paint';
import type { ColorName } from '../../theme/theme';

/** At this L*, black and white text both have a contrast of 4.58:1. */
const CROSSOVER_LIGHTNESS = 49.4;

/** Returns the token of black or white, whichever is more legible on background. */
export function getContrastingColorName(background: Lab): ColorName {
  return background[0] > CROSSOVER_LIGHTNESS ? 'media' : 'onMedia';
}

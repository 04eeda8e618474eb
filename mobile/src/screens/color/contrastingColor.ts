import type { Lab } from '../../domain/catalog/paint';
import { isLightColor } from '../../domain/color/isLightColor';
import type { ColorName } from '../../theme/theme';

/** Returns the token of black or white, whichever is more legible on background. */
export function getContrastingColorName(background: Lab): ColorName {
  return isLightColor(background) ? 'media' : 'onMedia';
}

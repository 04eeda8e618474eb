import { groupBy, memoize } from 'es-toolkit';

import type { Paint } from '../catalog/paint';
import { getPaintName } from '../catalog/paintNames';
import { getLch } from '../color/lch';
import type { Language } from '../language';
import { memoizeByReference } from '../memoizeByReference';
import { padNumbers } from '../padNumbers';
import { normalizeText } from '../paintText/normalize';

type PaintSortKey = 'brand' | 'name' | 'color';

const MAX_GREY_CHROMA = 8;
const HUE_BAND_DEGREES = 24;
const GREY_BAND = 100;
const MAX_LIGHTNESS = 100;
// Letters sort after digits.
const COLORLESS_KEY = 'colorless';

/** Hue bands from light to dark, then greys, then paints without a color. */
function getColorKey({ lab }: Paint): string {
  if (lab === null) return COLORLESS_KEY;
  const { lightness, chroma, hue } = getLch(lab);
  const band = chroma <= MAX_GREY_CHROMA ? GREY_BAND : Math.floor(hue / HUE_BAND_DEGREES);
  const darkness = Math.max(0, MAX_LIGHTNESS - lightness);
  return padNumbers(`${band} ${darkness.toFixed(1)}`);
}

const getNameKey = memoize((name: string) => padNumbers(normalizeText(name)));

const KEY_GETTERS: Record<PaintSortKey, (paint: Paint, language: Language) => string> = {
  brand: memoizeByReference(({ brand, code, name }) =>
    padNumbers(`${brand.name}\t${code ?? name}`.toLowerCase()),
  ),
  name: (paint, language) => getNameKey(getPaintName(paint, language)),
  color: memoizeByReference(getColorKey),
};

export function sortPaints(
  paints: readonly Paint[],
  sortKey: PaintSortKey,
  language: Language,
): Paint[] {
  const paintsByKey = groupBy(paints, paint => KEY_GETTERS[sortKey](paint, language));
  // Hermes sorts strings faster without a comparator function.
  return Object.keys(paintsByKey)
    .sort()
    .flatMap(key => paintsByKey[key]!);
}

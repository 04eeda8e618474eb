import type { Paint } from '../catalog/paint';
import { getLch } from '../color/lch';
import { memoizeByReference } from '../memoizeByReference';
import { normalizeText } from '../search/normalize';

type PaintSortKey = 'brand' | 'name' | 'color';

const NUMBER_PATTERN = /\d+/g;
const NUMBER_WIDTH = 8;
const MAX_GREY_CHROMA = 8;
const HUE_BAND_DEGREES = 24;
const GREY_BAND = 100;
const BAND_KEY_STEP = 1000;

/** Pads numbers, so that string comparison puts XF-2 before XF-10. */
function padNumbers(text: string): string {
  return text.replace(NUMBER_PATTERN, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Hue bands from light to dark, then greys, then paints without a color. */
function getColorKey({ lab }: Paint): number {
  if (lab === null) return Infinity;
  const { lightness, chroma, hue } = getLch(lab);
  const band = chroma <= MAX_GREY_CHROMA ? GREY_BAND : Math.floor(hue / HUE_BAND_DEGREES);
  return band * BAND_KEY_STEP - lightness;
}

const KEY_GETTERS: Record<PaintSortKey, (paint: Paint) => string | number> = {
  brand: memoizeByReference(({ brand, code, name }) =>
    padNumbers(`${brand.name}\t${code ?? name}`.toLowerCase()),
  ),
  name: memoizeByReference(({ name }) => padNumbers(normalizeText(name))),
  color: memoizeByReference(getColorKey),
};

export function sortPaints(paints: readonly Paint[], sortKey: PaintSortKey): Paint[] {
  const getKey = KEY_GETTERS[sortKey];
  return paints
    .map((paint, index) => ({ paint, index, key: getKey(paint) }))
    .sort((first, second) => {
      if (first.key === second.key) return first.index - second.index;
      return first.key < second.key ? -1 : 1;
    })
    .map(({ paint }) => paint);
}

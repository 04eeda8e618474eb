import { escapeRegExp, memoize } from 'es-toolkit';

import type { Ownership } from './ownership';
import type { Paint } from '../catalog/paint';
import { foldText } from '../foldText';
import { memoizeByReferencePair } from '../memoizeByReference';

/** Matches the start of a word. A number must be whole, so that "rack 1" does not find rack 12. */
function createWordPattern(word: string): RegExp {
  const end = /\d$/.test(word) ? '(?!\\d)' : '';
  return new RegExp(`(^|[^a-z0-9])${escapeRegExp(word)}${end}`);
}

const getStockTexts = memoizeByReferencePair((paints: readonly Paint[], ownership: Ownership) =>
  paints.map(paint => ownership.getLocations(paint).concat(ownership.getNote(paint))),
);

/** Keeps the paints with a location or a note that has every word of query. */
export function filterByStockText(
  paints: readonly Paint[],
  query: string,
  ownership: Ownership,
): Paint[] {
  const patterns = foldText(query).trim().split(/\s+/).map(createWordPattern);
  const isMatch = memoize((text: string) => {
    const foldedText = foldText(text);
    return patterns.every(pattern => pattern.test(foldedText));
  });
  const stockTexts = getStockTexts(paints, ownership);
  return paints.filter((_, index) => stockTexts[index]!.some(text => isMatch(text)));
}

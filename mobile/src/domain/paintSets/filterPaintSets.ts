import { memoize } from 'es-toolkit';

import type { Catalog } from '../catalog/catalog';
import type { Brand } from '../catalog/paint';
import type { PaintSet } from '../catalog/paintSet';
import { memoizeByReference } from '../memoizeByReference';
import { normalizeText, splitWords } from '../paintText/normalize';

/** What users call a set in the app's languages, in normalized text. */
const SET_TERM_PATTERN = /\b(?:paint |farb)?(?:sets?|box|coffrets?)\b|セット/g;

export const getBrandPhrases = memoizeByReference((brand: Brand) =>
  [brand.name, ...brand.aliases].map(normalizeText),
);

export function hasSetTerm(text: string): boolean {
  return normalizeText(text).search(SET_TERM_PATTERN) >= 0;
}

/** Omits "set" and its synonyms, which only some names have. */
export function splitSignificantWords(text: string): string[] {
  return splitWords(normalizeText(text).replace(SET_TERM_PATTERN, ' '));
}

/** Keeps the sets in whose brand, code or name each word of query starts a word. */
export function filterPaintSets(
  catalog: Catalog,
  paintSets: readonly PaintSet[],
  query: string,
): PaintSet[] {
  const prefixes = splitSignificantWords(query).map(word => ` ${word}`);
  const getPrefixesOutsideBrand = memoize((brandId: string) => {
    const brandText = ` ${getBrandPhrases(catalog.getBrand(brandId)!).join(' ')}`;
    return prefixes.filter(prefix => !brandText.includes(prefix));
  });
  return paintSets.filter(({ brandId, searchText }) =>
    getPrefixesOutsideBrand(brandId).every(prefix => searchText.includes(prefix)),
  );
}

import { getTypeWords } from './paintKeys';
import { getCanonicalWords, parseName } from './parseName';
import { joinKeys, tokenize } from './tokenize';
import { isAppearanceWord } from './vocabulary';
import type { Paint } from '../catalog/paint';
import { getAllPaintNames } from '../catalog/paintNames';

/**
 * The search index also holds whole names, each behind a marker. No query word starts with a
 * marker, so these terms never match a search by prefix.
 */
export const PHRASE_MARKER = { brand: '@', range: '#', name: '=' } as const;

export function getBrandKey(brandName: string): string {
  return joinKeys(tokenize(brandName));
}

/** The terms of the brand and the range of paint, under each of their names. */
export function getTypePhraseTerms({ brand, type }: Paint): string[] {
  // "Black" and "Gloss" describe a paint, although some brand has a range of that name.
  const wordsOfRanges = (type ? [type.name, ...type.aliases] : [])
    .map(getCanonicalWords)
    .filter(words => !words.every(isAppearanceWord));
  return [
    ...[brand.name, ...brand.aliases].map(name => PHRASE_MARKER.brand + getBrandKey(name)),
    ...wordsOfRanges.map(words => PHRASE_MARKER.range + words.join('')),
  ];
}

export function getNamePhraseTerms(paint: Paint): string[] {
  const typeWords = paint.type ? getTypeWords(paint.type) : [];
  return getAllPaintNames(paint)
    .flatMap(name => parseName(name, typeWords).keys)
    .map(key => PHRASE_MARKER.name + key);
}

import { difference, groupBy, intersection, isEqual, uniq } from 'es-toolkit';

import {
  filterPaintSets,
  getBrandPhrases,
  hasSetTerm,
  splitSignificantWords,
} from './filterPaintSets';
import type { Catalog } from '../catalog/catalog';
import type { PaintSet } from '../catalog/paintSet';
import { memoizeByReference } from '../memoizeByReference';
import { compactText, normalizeCode, splitWords } from '../paintText/normalize';

/** Consecutive words that may spell a code, as `a`, `mig` and `7144` do. */
interface CodeCandidate {
  key: string;
  /** All words of the text. Those from start to end, exclusive, spell key. */
  words: string[];
  start: number;
  end: number;
}

const MAX_CODE_WORD_COUNT = 4;
/** A shorter code is more likely that of a paint, and a shorter word of a name is no evidence. */
const MIN_KEY_LENGTH = 4;
/** Optional beside the brand, in HTK-AS07 and A.MIG-7144. Any other prefix names the range. */
const BRAND_PREFIX_PATTERN = /^(?:HTK-|A\.)/;
const NUMBER_PATTERN = /^\d+$/;
const BARCODE_PATTERN = /^\d{11,13}$/;

const groupByLastCodeCharacter = memoizeByReference((paintSets: readonly PaintSet[]) =>
  groupBy(paintSets, ({ code }) => code?.slice(-1).toLowerCase() ?? ''),
);

function listCodeCandidates(words: string[]): CodeCandidate[] {
  const candidates: CodeCandidate[] = [];
  for (let start = 0; start < words.length; start++) {
    const maxEnd = Math.min(start + MAX_CODE_WORD_COUNT, words.length);
    for (let end = start + 1; end <= maxEnd; end++) {
      candidates.push({ key: words.slice(start, end).join(''), words, start, end });
    }
  }
  return candidates.filter(({ key }) => key.length >= MIN_KEY_LENGTH);
}

/** Returns those of words that name the brand of paintSet. */
function findBrandWords(catalog: Catalog, paintSet: PaintSet, words: string[]): string[] {
  const text = ` ${words.join(' ')} `;
  return getBrandPhrases(catalog.getBrand(paintSet.brandId)!)
    .filter(phrase => text.includes(` ${phrase} `))
    .flatMap(phrase => phrase.split(' '));
}

function matchesCode(catalog: Catalog, paintSet: PaintSet, candidate: CodeCandidate): boolean {
  const { code, name, searchText } = paintSet;
  const { key, words, start, end } = candidate;
  if (code === null || !searchText.includes(key)) return false;
  const codeWords = words.slice(start, end);
  const otherWords = words.slice(0, start).concat(words.slice(end));
  if (findBrandWords(catalog, paintSet, [...otherWords, ...codeWords]).length > 0) {
    return key === compactText(code) || key === compactText(code.replace(BRAND_PREFIX_PATTERN, ''));
  }
  if (key !== compactText(code) || NUMBER_PATTERN.test(code)) return false;
  const statedWords = splitSignificantWords(otherWords.join(' '));
  const sharedWords = intersection(statedWords, splitWords(name));
  return statedWords.length === 0 || sharedWords.some(word => word.length >= MIN_KEY_LENGTH);
}

function findByCode(catalog: Catalog, words: string[]): PaintSet[] {
  const setsByLastCharacter = groupByLastCodeCharacter(catalog.getPaintSets());
  const matches = listCodeCandidates(words).flatMap(candidate =>
    (setsByLastCharacter[candidate.key.slice(-1)] ?? []).filter(paintSet =>
      matchesCode(catalog, paintSet, candidate),
    ),
  );
  // The text MEA-SET-2 also contains the code MEA-SET.
  return matches.filter(({ code }) => !matches.some(other => other.code?.startsWith(`${code}-`)));
}

function findByBrandAndName(catalog: Catalog, text: string): PaintSet[] {
  if (!hasSetTerm(text)) return [];
  const words = splitSignificantWords(text);
  return filterPaintSets(catalog, catalog.getPaintSets(), text).filter(paintSet => {
    const brandWords = findBrandWords(catalog, paintSet, words);
    if (brandWords.length === 0) return false;
    const nameWords = splitSignificantWords(paintSet.name);
    return isEqual(difference(words, brandWords), difference(nameWords, brandWords));
  });
}

/** Accepts EAN-13 and UPC-A. */
export function findPaintSetByBarcode(catalog: Catalog, barcode: string): PaintSet | undefined {
  const digits = normalizeCode(barcode);
  if (!BARCODE_PATTERN.test(digits)) return undefined;
  const ean13 = digits.padStart(13, '0');
  return catalog.getPaintSets().find(({ barcodeText }) => barcodeText.includes(ean13));
}

/**
 * Returns the one set that text names by its barcode, by its code, or by its brand and whole name
 * together with a word such as "set". A code of digits alone needs the brand.
 */
export function identifyPaintSet(catalog: Catalog, text: string): PaintSet | undefined {
  const codeMatches = uniq(findByCode(catalog, splitWords(text)));
  const matches = codeMatches.length > 0 ? codeMatches : findByBrandAndName(catalog, text);
  return matches.length === 1 ? matches[0] : findPaintSetByBarcode(catalog, text);
}

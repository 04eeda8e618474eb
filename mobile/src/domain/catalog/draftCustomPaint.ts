import { partition, upperFirst } from 'es-toolkit';

import { normalizeText } from '../search/normalize';

interface CustomPaintDraft {
  brandName: string;
  code: string;
  name: string;
}

const DIGIT_PATTERN = /\d/;

/** Splits a query that found nothing into a leading brand, the words of a code, and a name. */
export function draftCustomPaint(
  query: string,
  knownBrandNames: readonly string[],
): CustomPaintDraft {
  const words = query.split(/\s+/).filter(Boolean);
  const countWords = (text: string): number => text.split(' ').length;
  const brandName = knownBrandNames.find(
    name =>
      name !== '' &&
      normalizeText(name) === normalizeText(words.slice(0, countWords(name)).join(' ')),
  );
  const [codeWords, nameWords] = partition(
    words.slice(brandName ? countWords(brandName) : 0),
    word => DIGIT_PATTERN.test(word),
  );
  return {
    brandName: brandName ?? '',
    code: codeWords.join(' ').toUpperCase(),
    name: nameWords.map(upperFirst).join(' '),
  };
}

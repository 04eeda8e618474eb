import { partition, upperFirst } from 'es-toolkit';

import { normalizeText } from '../paintText/normalize';

interface CustomPaintDraft {
  brandName: string;
  code: string;
  name: string;
}

const DIGIT_PATTERN = /\d/;

function isCodeWord(word: string): boolean {
  return DIGIT_PATTERN.test(word);
}

function countWords(text: string): number {
  return text.split(' ').length;
}

function formatTitle(words: readonly string[]): string {
  return words.map(upperFirst).join(' ');
}

/**
 * Splits a query that found nothing into a brand, a code and a name. The brand is a known one at
 * the start of query, or else the words before the code.
 */
export function draftCustomPaint(
  query: string,
  knownBrandNames: readonly string[],
): CustomPaintDraft {
  const queryWords = query.split(/\s+/).filter(Boolean);
  const knownBrandName = knownBrandNames.find(
    name =>
      name !== '' &&
      normalizeText(name) === normalizeText(queryWords.slice(0, countWords(name)).join(' ')),
  );
  const brandWordCount = knownBrandName
    ? countWords(knownBrandName)
    : Math.max(0, queryWords.findIndex(isCodeWord));
  const [codeWords, nameWords] = partition(queryWords.slice(brandWordCount), isCodeWord);
  return {
    brandName: knownBrandName ?? formatTitle(queryWords.slice(0, brandWordCount)),
    code: codeWords.join(' ').toUpperCase(),
    name: formatTitle(nameWords),
  };
}

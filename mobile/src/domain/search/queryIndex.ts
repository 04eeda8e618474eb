import { range } from 'es-toolkit';

import { removeLeadingZeros, splitWords } from './normalize';
import { getQueryRelevance } from './relevance';
import type { WordScores } from './relevance';
import { scoreWords } from './scoreWords';
import type { SearchIndex } from './searchIndex';
import { hasTermWithPrefix } from './termTable';
import { findTypoCorrections } from './typos';

export interface IndexMatches {
  /** Most relevant first; equally relevant paints keep the order of the indexed array. */
  paintIndexes: readonly number[];
  /** Whether the matches needed the correction of a typing error. */
  isCorrected: boolean;
}

export const NO_MATCHES: IndexMatches = { paintIndexes: [], isCorrected: false };

const MAX_QUERY_WORD_COUNT = 10;
const MIN_CORRECTED_WORD_LENGTH = 3;
const MIN_SPLIT_PART_LENGTH = 3;
const LETTERS_THEN_DIGITS_PATTERN = /^(\D{2,})(\d+)$/;

function rankPaints(
  index: SearchIndex,
  wordScores: WordScores,
  scope?: readonly number[],
): number[] {
  const { nameWordCounts, baseRelevances } = index;
  const indexesByRelevance: Record<number, number[]> = {};
  function addIfMatching(paintIndex: number): void {
    const relevance = getQueryRelevance(wordScores, paintIndex, nameWordCounts[paintIndex]!);
    if (relevance === 0) return;
    (indexesByRelevance[relevance + baseRelevances[paintIndex]!] ??= []).push(paintIndex);
  }

  if (scope) {
    scope.forEach(addIfMatching);
  } else {
    const firstScores = wordScores[0]!;
    const paintCount = firstScores.length;
    for (let paintIndex = 0; paintIndex < paintCount; paintIndex++) {
      if (firstScores[paintIndex] !== 0) addIfMatching(paintIndex);
    }
  }
  // Object.values lists integer keys in ascending order, which makes this a bucket sort.
  return ([] as number[]).concat(...Object.values(indexesByRelevance).reverse());
}

function isKnownPrefix(index: SearchIndex, text: string): boolean {
  return (
    hasTermWithPrefix(index.paintTerms, text) ||
    hasTermWithPrefix(index.typeTerms, text) ||
    hasTermWithPrefix(index.attributeTerms, text)
  );
}

/** Splits `revell31` and `flatblack`; returns [word] if no missing space explains it. */
function insertMissingSpace(index: SearchIndex, word: string): string[] {
  const lettersAndDigits = LETTERS_THEN_DIGITS_PATTERN.exec(word);
  const positions = range(word.length - MIN_SPLIT_PART_LENGTH, MIN_SPLIT_PART_LENGTH - 1, -1);
  const splits = positions.map(position => [word.slice(0, position), word.slice(position)]);
  if (lettersAndDigits) splits.unshift(lettersAndDigits.slice(1));
  const isPlausible = (parts: string[]): boolean =>
    /\D$/.test(parts[0]!) && parts.every(part => isKnownPrefix(index, removeLeadingZeros(part)));
  return splits.find(isPlausible) ?? [word];
}

function rankWithCorrection(
  index: SearchIndex,
  words: string[],
  scope?: readonly number[],
): number[] {
  const isKnownWord = (word: string): boolean => isKnownPrefix(index, removeLeadingZeros(word));
  const unknownWords = words.filter(word => !isKnownWord(word));
  const suspectWords = unknownWords.length > 0 ? unknownWords : words;
  const correctionsByWord = words.map(word =>
    suspectWords.includes(word) && word.length >= MIN_CORRECTED_WORD_LENGTH
      ? findTypoCorrections(removeLeadingZeros(word), text => isKnownPrefix(index, text))
      : [],
  );
  const spacedWords = words.flatMap(word =>
    isKnownWord(word) ? word : insertMissingSpace(index, word),
  );

  const spacedMatches =
    spacedWords.length > words.length
      ? rankPaints(index, scoreWords(index, spacedWords), scope)
      : [];
  if (spacedMatches.length > 0 || correctionsByWord.flat().length === 0) return spacedMatches;
  return rankPaints(index, scoreWords(index, words, correctionsByWord), scope);
}

/** Finds the paints that match every word of query, among the paint indexes in scope if given. */
export function queryIndex(
  index: SearchIndex,
  query: string,
  scope?: readonly number[],
): IndexMatches {
  const words = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  if (words.length === 0) return NO_MATCHES;
  const paintIndexes = rankPaints(index, scoreWords(index, words), scope);
  if (paintIndexes.length > 0) return { paintIndexes, isCorrected: false };
  const correctedIndexes = rankWithCorrection(index, words, scope);
  return { paintIndexes: correctedIndexes, isCorrected: correctedIndexes.length > 0 };
}

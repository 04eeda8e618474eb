import { isEqual, uniqWith } from 'es-toolkit';

import { getWordSequences } from './queryWords';
import { rankPaints, type RankedPaints } from './rankPaints';
import { scoreWords } from './scoreWords';
import type { SearchIndex } from './searchIndex';
import { correctTransposedCodes, findCorrectionsByWord, insertMissingSpaces } from './spelling';

export interface IndexMatches extends RankedPaints {
  /** Whether a word of the query had to be corrected or ignored. */
  isCorrected: boolean;
}

export const NO_MATCHES: IndexMatches = { paintIndexes: [], exactCodeCount: 0, isCorrected: false };

export interface QueryOptions {
  /** Restricts the search to these paint indexes. */
  scope?: readonly number[];
  /** wordsAndCodes also finds XF-1 for FX-1, so use it only where a correction is announced. */
  corrections?: 'none' | 'words' | 'wordsAndCodes';
}

/** Finds the paints that match every word of query. */
export function queryIndex(
  index: SearchIndex,
  query: string,
  { scope, corrections = 'words' }: QueryOptions = {},
): IndexMatches {
  function findMatches(words: string[], correctionsByWord?: string[][]): RankedPaints | null {
    const wordScores = scoreWords(index, words, correctionsByWord);
    const ranked = wordScores && rankPaints(index, wordScores, scope);
    return ranked?.paintIndexes.length ? ranked : null;
  }

  const wordSequences = getWordSequences(query);
  const queryWords = wordSequences.at(-1);
  if (!queryWords) return NO_MATCHES;
  for (const words of uniqWith(
    [...wordSequences, insertMissingSpaces(index, queryWords)],
    isEqual,
  )) {
    const matches = findMatches(words);
    if (matches) return { ...matches, isCorrected: false };
  }

  if (corrections === 'none') return NO_MATCHES;

  const transposedWords =
    corrections === 'wordsAndCodes' ? correctTransposedCodes(index, queryWords) : queryWords;
  const codeMatches = isEqual(transposedWords, queryWords) ? null : findMatches(transposedWords);
  if (codeMatches) return { ...codeMatches, isCorrected: true };

  const correctionsByWord = findCorrectionsByWord(index, queryWords);
  const hasCorrection = correctionsByWord.some(spellings => spellings.length > 0);
  const matches = hasCorrection ? findMatches(queryWords, correctionsByWord) : null;
  return matches ? { ...matches, isCorrected: true } : NO_MATCHES;
}

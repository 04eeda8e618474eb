import { isEqual, uniqWith } from 'es-toolkit';

import { getLiteralReadings } from './queryReadings';
import { rankPaints, type RankedPaints } from './rankPaints';
import { scoreWords } from './scoreWords';
import type { SearchIndex } from './searchIndex';
import { correctTransposedCodes, findCorrectionsByWord, insertMissingSpaces } from './spelling';

export interface IndexMatches extends RankedPaints {
  /** Whether a word of the query had to be corrected or ignored. */
  isCorrected: boolean;
}

export const NO_MATCHES: IndexMatches = { paintIndexes: [], exactCodeCount: 0, isCorrected: false };

/** Finds the paints that match every word of query, among the paint indexes in scope if given. */
export function queryIndex(
  index: SearchIndex,
  query: string,
  scope?: readonly number[],
): IndexMatches {
  function findMatches(words: string[], correctionsByWord?: string[][]): RankedPaints | null {
    const wordScores = scoreWords(index, words, correctionsByWord);
    const ranked = wordScores && rankPaints(index, wordScores, scope);
    return ranked?.paintIndexes.length ? ranked : null;
  }

  const readings = getLiteralReadings(query);
  const queryWords = readings.at(-1);
  if (!queryWords) return NO_MATCHES;
  for (const reading of uniqWith([...readings, insertMissingSpaces(index, queryWords)], isEqual)) {
    const matches = findMatches(reading);
    if (matches) return { ...matches, isCorrected: false };
  }

  const transposedWords = correctTransposedCodes(index, queryWords);
  const codeMatches = isEqual(transposedWords, queryWords) ? null : findMatches(transposedWords);
  if (codeMatches) return { ...codeMatches, isCorrected: true };

  const correctionsByWord = findCorrectionsByWord(index, queryWords);
  const hasCorrection = correctionsByWord.some(corrections => corrections.length > 0);
  const matches = hasCorrection ? findMatches(queryWords, correctionsByWord) : null;
  return matches ? { ...matches, isCorrected: true } : NO_MATCHES;
}

import { getLiteralReadings } from './queryReadings';
import { rankPaints, type RankedPaints } from './rankPaints';
import { scoreWords } from './scoreWords';
import type { SearchIndex } from './searchIndex';
import { findCorrectionsByWord, insertMissingSpaces } from './spelling';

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
  function findMatches(words: string[], correctionsByWord?: string[][]): IndexMatches | null {
    const wordScores = scoreWords(index, words, correctionsByWord);
    const ranked = wordScores && rankPaints(index, wordScores, scope);
    return ranked?.paintIndexes.length
      ? { ...ranked, isCorrected: correctionsByWord !== undefined }
      : null;
  }

  const readings = getLiteralReadings(query);
  for (const reading of readings) {
    const matches = findMatches(reading);
    if (matches) return matches;
  }

  const queryWords = readings.at(-1) ?? [];
  const spacedWords = insertMissingSpaces(index, queryWords);
  const spacedMatches = spacedWords.length > queryWords.length ? findMatches(spacedWords) : null;
  if (spacedMatches) return spacedMatches;

  const correctionsByWord = findCorrectionsByWord(index, queryWords);
  const hasCorrection = correctionsByWord.some(corrections => corrections.length > 0);
  return (hasCorrection ? findMatches(queryWords, correctionsByWord) : null) ?? NO_MATCHES;
}

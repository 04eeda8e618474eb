import { MATCH_SCORE } from './matchScore';
import type { Paint } from '../catalog/paint';

/** For each query word, the MATCH_SCORE of every paint. */
export type WordScores = readonly Uint8Array[];

/** Each of the first two weights exceeds the sum of those below it. */
const EXACT_CODE_WEIGHT = 2000;
const MODEL_PAINT_WEIGHT = 1000;
const CURRENT_PAINT_WEIGHT = 3;
const WORD_SCORE_WEIGHT = 2;
const WHOLE_NAME_WEIGHT = 1;

export function getBaseRelevance(paint: Paint): number {
  return (
    (paint.section === 'model' ? MODEL_PAINT_WEIGHT : 0) +
    (paint.isDiscontinued ? 0 : CURRENT_PAINT_WEIGHT)
  );
}

/** Returns 0 unless every word matches the paint at paintIndex. */
export function getQueryRelevance(
  wordScores: WordScores,
  paintIndex: number,
  nameWordCount: number,
): number {
  let scoreSum = 0;
  let nameMatchCount = 0;
  let hasExactCode = false;
  for (let wordIndex = 0; wordIndex < wordScores.length; wordIndex++) {
    const score = wordScores[wordIndex]![paintIndex]!;
    if (score === 0) return 0;
    scoreSum += score;
    if (score === MATCH_SCORE.nameWord) nameMatchCount++;
    else if (score >= MATCH_SCORE.codeAlias) hasExactCode = true;
  }
  // Beside words of the name, a number is more likely a part of the name: "ocean gray 2".
  const isIdentifiedByCode = hasExactCode && nameMatchCount === 0;
  return (
    (isIdentifiedByCode ? EXACT_CODE_WEIGHT : 0) +
    scoreSum * WORD_SCORE_WEIGHT +
    (nameMatchCount >= nameWordCount ? WHOLE_NAME_WEIGHT : 0)
  );
}

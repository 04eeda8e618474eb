import { MATCH_SCORE } from './matchScore';
import { SCORE_BLOCK_LENGTH, type WordScores } from './scoreWords';
import type { SearchIndex } from './searchIndex';
import { isMainBrand } from '../catalog/isMainBrand';
import type { Paint } from '../catalog/paint';

export interface RankedPaints {
  /** Most relevant first; equally relevant paints keep the order of the indexed array. */
  paintIndexes: readonly number[];
  /** How many of the first paintIndexes have a word of the query as a whole code or standard. */
  exactCodeCount: number;
}

/** Each of the first two weights exceeds all that the weights below it can add up to. */
const EXACT_CODE_WEIGHT = 600;
const MODEL_PAINT_WEIGHT = 300;
const CURRENT_PAINT_WEIGHT = 3;
const MAIN_BRAND_WEIGHT = 3;
const WORD_SCORE_WEIGHT = 2;
const WHOLE_NAME_WEIGHT = 1;

/** The part of a paint's relevance that no query changes. */
export function getBaseRelevance(paint: Paint): number {
  return (
    (paint.section === 'model' ? MODEL_PAINT_WEIGHT : 0) +
    (isMainBrand(paint.brand) ? MAIN_BRAND_WEIGHT : 0) +
    (paint.isDiscontinued ? 0 : CURRENT_PAINT_WEIGHT)
  );
}

/** Returns 0 unless every word matches the paint at paintIndex. */
function getRelevance(index: SearchIndex, wordScores: WordScores, paintIndex: number): number {
  let scoreSum = 0;
  let nameMatchCount = 0;
  let hasExactCode = false;
  for (let wordIndex = 0; wordIndex < wordScores.length; wordIndex++) {
    const score = wordScores[wordIndex]![paintIndex]!;
    if (score === 0) return 0;
    scoreSum += score;
    if (score === MATCH_SCORE.nameWord) nameMatchCount++;
    else if (score >= MATCH_SCORE.standard) hasExactCode = true;
  }
  // Beside words of the name, a number is more likely a part of the name: "ocean gray 2".
  const isIdentifiedByCode = hasExactCode && nameMatchCount === 0;
  const isWholeName = nameMatchCount > 0 && nameMatchCount >= index.nameWordCounts[paintIndex]!;
  return (
    index.baseRelevances[paintIndex]! +
    (isIdentifiedByCode ? EXACT_CODE_WEIGHT : 0) +
    scoreSum * WORD_SCORE_WEIGHT +
    (isWholeName ? WHOLE_NAME_WEIGHT : 0)
  );
}

/**
 * Returns the paints that match the first word. Most scores are 0, so they are read as blocks of
 * four, and a block in which the first or the last word matches nothing is skipped.
 */
function findCandidateIndexes(wordScores: WordScores): Uint32Array {
  const firstScores = wordScores[0]!;
  const firstBlocks = new Uint32Array(firstScores.buffer);
  const lastBlocks = new Uint32Array(wordScores.at(-1)!.buffer);
  const blockCount = firstBlocks.length;
  const paintIndexes = new Uint32Array(firstScores.length);
  let matchCount = 0;
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    if (firstBlocks[blockIndex] === 0 || lastBlocks[blockIndex] === 0) continue;
    const start = blockIndex * SCORE_BLOCK_LENGTH;
    const end = start + SCORE_BLOCK_LENGTH;
    for (let paintIndex = start; paintIndex < end; paintIndex++) {
      if (firstScores[paintIndex] !== 0) paintIndexes[matchCount++] = paintIndex;
    }
  }
  return paintIndexes.subarray(0, matchCount);
}

/** Ranks the paints that match every word, among the paint indexes in scope if given. */
export function rankPaints(
  index: SearchIndex,
  wordScores: WordScores,
  scope?: readonly number[],
): RankedPaints {
  // A bucket sort: a comparison sort of the 15,000 matches of one letter would take too long.
  const indexesByRelevance = new Map<number, number[]>();
  let exactCodeCount = 0;
  const firstScores = wordScores[0]!;
  const candidateIndexes = scope ?? findCandidateIndexes(wordScores);
  for (let offset = 0; offset < candidateIndexes.length; offset++) {
    const paintIndex = candidateIndexes[offset]!;
    if (firstScores[paintIndex] === 0) continue;
    const relevance = getRelevance(index, wordScores, paintIndex);
    if (relevance === 0) continue;
    const bucket = indexesByRelevance.get(relevance);
    if (bucket) bucket.push(paintIndex);
    else indexesByRelevance.set(relevance, [paintIndex]);
    if (relevance >= EXACT_CODE_WEIGHT) exactCodeCount++;
  }
  const buckets = Array.from(indexesByRelevance.keys())
    .sort((first, second) => second - first)
    .map(relevance => indexesByRelevance.get(relevance)!);
  return { paintIndexes: ([] as number[]).concat(...buckets), exactCodeCount };
}

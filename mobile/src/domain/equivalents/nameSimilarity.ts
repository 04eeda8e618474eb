import { getNameWords, isGenericWord } from './nameWords';

/** The weight of each word. The vector has unit length. */
export type NameVector = ReadonlyMap<string, number>;

const SPECIFIC_WORD_WEIGHT = 1.5;

function getWordWeight(word: string): number {
  return isGenericWord(word) ? 1 : SPECIFIC_WORD_WEIGHT;
}

/** A word weighs more the more of names contain it. */
export function buildNameVector(names: readonly string[]): NameVector {
  const weightByWord = new Map<string, number>();
  for (const word of names.flatMap(name => getNameWords(name))) {
    weightByWord.set(word, (weightByWord.get(word) ?? 0) + getWordWeight(word));
  }
  const length = Math.hypot(...weightByWord.values());
  return new Map([...weightByWord].map(([word, weight]) => [word, weight / length]));
}

/** Like getNameSimilarity, for two vectors. */
export function getVectorSimilarity(first: NameVector, second: NameVector): number {
  let dotProduct = 0;
  second.forEach((weight, word) => {
    dotProduct += weight * (first.get(word) ?? 0);
  });
  return dotProduct;
}

/** Returns the cosine similarity: 0 without a shared word, 1 for the same words. */
export function getNameSimilarity(vector: NameVector, name: string): number {
  let dotProduct = 0;
  let squaredLength = 0;
  for (const word of getNameWords(name)) {
    const weight = getWordWeight(word);
    dotProduct += weight * (vector.get(word) ?? 0);
    squaredLength += weight * weight;
  }
  return dotProduct === 0 ? 0 : dotProduct / Math.sqrt(squaredLength);
}

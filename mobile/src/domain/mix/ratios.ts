import { range, sum } from 'es-toolkit';

/** The whole parts of each paint in a mix, the lightest paint first. */
export type Ratio = readonly [number, number] | readonly [number, number, number];

const MAX_PAIR_PARTS = 10;
const MAX_TRIPLE_PARTS = 6;
const PART_COUNTS = range(1, MAX_PAIR_PARTS);

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

function isInLowestTerms(ratio: Ratio): boolean {
  return ratio.reduce(getGreatestCommonDivisor) === 1;
}

const ALL_PAIRS = PART_COUNTS.flatMap(first => PART_COUNTS.map(second => [first, second] as const));
const ALL_TRIPLES = ALL_PAIRS.flatMap(pair => PART_COUNTS.map(third => [...pair, third] as const));

/** A pale color needs much of the lightest paint and a drop or two of the others. */
const TINT_PAIRS = [12, 15, 20, 30].map((parts): Ratio => [parts, 1]);
const TINT_TRIPLES = [6, 10, 20].flatMap((parts): Ratio[] => [
  [parts, 1, 1],
  [parts, 2, 1],
  [parts, 1, 2],
]);

export const RATIOS_BY_PAINT_COUNT: Record<2 | 3, readonly Ratio[]> = {
  2: [
    ...ALL_PAIRS.filter(ratio => sum(ratio) <= MAX_PAIR_PARTS && isInLowestTerms(ratio)),
    ...TINT_PAIRS,
  ],
  3: [
    ...ALL_TRIPLES.filter(ratio => sum(ratio) <= MAX_TRIPLE_PARTS && isInLowestTerms(ratio)),
    ...TINT_TRIPLES,
  ],
};

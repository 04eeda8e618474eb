import { MATCH_SCORE } from './matchScore';
import type { Paint } from '../catalog/paint';
import { normalizeCode, removeLeadingZeros, splitWords } from '../paintText/normalize';

export type ScoreByTerm = Map<string, number>;

/** How often each word occurs in the names of all indexed paints. */
type Vocabulary = ReadonlyMap<string, number>;

const LETTER_OR_DIGIT_RUN_PATTERN = /\d+|\D+/g;
const NUMBER_PATTERN = /^\d+$/;
const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;
const STANDARD_OR_NUMBER_PATTERN = /^(?:fs|ral|rlm|bs|ana)?\d*$/;
const SEARCHABLE_ATTRIBUTE_PATTERN = /^(?:binder|finish)\.(\w+)$/;
const MIN_COMMON_WORD_COUNT = 50;
const MIN_TYPE_INITIAL_COUNT = 3;

function addTerm(scoreByTerm: ScoreByTerm, word: string, score: number): void {
  const term = removeLeadingZeros(word);
  if (term !== '' && score > (scoreByTerm.get(term) ?? 0)) scoreByTerm.set(term, score);
}

function addCode(scoreByTerm: ScoreByTerm, code: string): void {
  addTerm(scoreByTerm, normalizeCode(code), MATCH_SCORE.code);
  addTerm(scoreByTerm, LAST_NUMBER_PATTERN.exec(code)?.[0] ?? '', MATCH_SCORE.codeNumber);
}

function addFragments(scoreByTerm: ScoreByTerm, word: string): void {
  word
    .match(LETTER_OR_DIGIT_RUN_PATTERN)
    ?.forEach(fragment => addTerm(scoreByTerm, fragment, MATCH_SCORE.fragment));
}

/** Returns `gunmetal` and `metalgray` for `gun metal gray`. */
function joinAdjacentWords(words: readonly string[]): string[] {
  return words.slice(1).map((word, previousIndex) => words[previousIndex] + word);
}

export function extractPaintTerms(
  paint: Paint,
  nameWords: readonly string[],
  vocabulary: Vocabulary,
): ScoreByTerm {
  const scoreByTerm: ScoreByTerm = new Map();
  const compounds = joinAdjacentWords(nameWords).filter(compound => vocabulary.has(compound));
  for (const word of nameWords.concat(compounds)) {
    if (!NUMBER_PATTERN.test(word)) addTerm(scoreByTerm, word, MATCH_SCORE.nameWord);
    addFragments(scoreByTerm, word);
  }
  for (const standard of paint.standards.map(normalizeCode)) {
    addTerm(scoreByTerm, standard, MATCH_SCORE.standard);
    addFragments(scoreByTerm, standard);
  }
  for (const alias of paint.codeAliases)
    addTerm(scoreByTerm, normalizeCode(alias), MATCH_SCORE.codeAlias);
  if (paint.code !== null) addCode(scoreByTerm, paint.code);
  return scoreByTerm;
}

export function extractAttributeTerms(attributeKeys: readonly string[]): ScoreByTerm {
  const terms = attributeKeys.flatMap(key =>
    splitWords(SEARCHABLE_ATTRIBUTE_PATTERN.exec(key)?.[1] ?? ''),
  );
  if (attributeKeys.includes('finish.matte')) terms.push('flat');
  return new Map(terms.map(term => [term, MATCH_SCORE.attribute]));
}

/** Modellers abbreviate Green Stuff World to GSW, and Vallejo Model Color to VMC. */
function getInitials(words: readonly string[], minWordCount: number): string {
  return words.length >= minWordCount ? words.map(word => word[0]).join('') : '';
}

/** The terms that paint shares with all other paints of its type. */
export function extractTypeTerms({ brand, type }: Paint, vocabulary: Vocabulary): ScoreByTerm {
  const scoreByTerm: ScoreByTerm = new Map();
  const getTerms = (words: string[]): string[] => words.concat(joinAdjacentWords(words));
  for (const term of [brand.name, ...brand.aliases].map(splitWords).flatMap(getTerms)) {
    // Someone who types "green" means the color, not Green Stuff World.
    const isCommonInNames = (vocabulary.get(term) ?? 0) >= MIN_COMMON_WORD_COUNT;
    addTerm(scoreByTerm, term, isCommonInNames ? MATCH_SCORE.typeWord : MATCH_SCORE.brandWord);
  }
  const brandWords = splitWords(brand.name);
  const typeWords = splitWords(type?.name ?? '');
  getTerms(typeWords).forEach(term => addTerm(scoreByTerm, term, MATCH_SCORE.typeWord));
  addTerm(scoreByTerm, getInitials(brandWords, 2), MATCH_SCORE.typeWord);
  const typeInitials = getInitials(brandWords.concat(typeWords), MIN_TYPE_INITIAL_COUNT);
  addTerm(scoreByTerm, typeInitials, MATCH_SCORE.attribute);
  const isAliasOfType = (alias: string): boolean =>
    typeWords.length > 1 && (alias === typeInitials || typeWords.join('').startsWith(alias));
  brand.aliases
    .map(normalizeCode)
    .filter(isAliasOfType)
    .forEach(alias => addTerm(scoreByTerm, alias, MATCH_SCORE.typeAlias));
  return scoreByTerm;
}

/** Counts 2 for `Ocean gray 2 (RAF)` and for `Ocean Grey BS 629`. */
export function countMainNameWords(name: string): number {
  return splitWords(name.split('(')[0]!).filter(word => !STANDARD_OR_NUMBER_PATTERN.test(word))
    .length;
}

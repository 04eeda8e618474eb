import { MATCH_SCORE } from './matchScore';
import { normalizeCode, removeLeadingZeros, splitWords } from './normalize';
import type { Paint } from '../catalog/paint';

export type ScoreByTerm = Map<string, number>;

const LETTER_OR_DIGIT_RUN_PATTERN = /\d+|\D+/g;
const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

function addTerm(scoreByTerm: ScoreByTerm, word: string, score: number): void {
  const term = removeLeadingZeros(word);
  if (term !== '' && score > (scoreByTerm.get(term) ?? 0)) scoreByTerm.set(term, score);
}

/** Adds `rlm2`, `rlm` and `2` for `rlm02`. */
function addWordAndParts(scoreByTerm: ScoreByTerm, word: string, score: number): void {
  addTerm(scoreByTerm, word, score);
  const parts = word.match(LETTER_OR_DIGIT_RUN_PATTERN) ?? [];
  if (parts.length > 1) parts.forEach(part => addTerm(scoreByTerm, part, MATCH_SCORE.codeNumber));
}

/** Returns `gunmetal` and `metalgray` for `gun metal gray`. */
function joinAdjacentWords(words: readonly string[]): string[] {
  return words.slice(1).map((word, previousIndex) => words[previousIndex] + word);
}

/** vocabulary holds the words of all names; it tells which word pairs are also written as one. */
export function extractPaintTerms(
  paint: Paint,
  nameWords: readonly string[],
  vocabulary: ReadonlySet<string>,
): ScoreByTerm {
  const scoreByTerm: ScoreByTerm = new Map();
  nameWords.forEach(word => addWordAndParts(scoreByTerm, word, MATCH_SCORE.nameWord));
  joinAdjacentWords(nameWords)
    .filter(compound => vocabulary.has(compound))
    .forEach(compound => addTerm(scoreByTerm, compound, MATCH_SCORE.nameWord));
  paint.standards.forEach(standard =>
    addWordAndParts(scoreByTerm, normalizeCode(standard), MATCH_SCORE.standard),
  );
  paint.codeAliases.forEach(alias =>
    addTerm(scoreByTerm, normalizeCode(alias), MATCH_SCORE.codeAlias),
  );
  if (paint.code !== null) {
    addTerm(scoreByTerm, normalizeCode(paint.code), MATCH_SCORE.code);
    addTerm(scoreByTerm, LAST_NUMBER_PATTERN.exec(paint.code)?.[0] ?? '', MATCH_SCORE.codeNumber);
  }
  return scoreByTerm;
}

/** Modellers abbreviate Green Stuff World to GSW, and Vallejo Model Color to VMC. */
function getInitials(words: readonly string[]): string {
  return words.length > 1 ? words.map(word => word[0]).join('') : '';
}

/** The terms that paint shares with all other paints of its type. */
export function extractTypeTerms({ brand, type }: Paint): ScoreByTerm {
  const scoreByTerm: ScoreByTerm = new Map();
  function addWords(words: readonly string[], score: number): void {
    words.concat(joinAdjacentWords(words)).forEach(word => addTerm(scoreByTerm, word, score));
  }
  const brandWords = splitWords(brand.name);
  const typeWords = splitWords(type?.name ?? '');
  addWords(brandWords, MATCH_SCORE.brandWord);
  brand.aliases.forEach(alias => addWords(splitWords(alias), MATCH_SCORE.brandWord));
  addWords(typeWords, MATCH_SCORE.typeWord);
  addTerm(scoreByTerm, getInitials(brandWords), MATCH_SCORE.typeWord);
  addTerm(scoreByTerm, getInitials(brandWords.concat(typeWords)), MATCH_SCORE.attribute);
  return scoreByTerm;
}

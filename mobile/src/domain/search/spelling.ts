import { range } from 'es-toolkit';

import type { SearchIndex } from './searchIndex';
import { hasTermWithPrefix } from './termTable';
import { CANONICAL_SPELLING_BY_VARIANT, removeLeadingZeros } from '../paintText/normalize';
import { findTypoCorrections, isTypoOf, transposeLetters } from '../paintText/typos';

const MIN_CORRECTED_WORD_LENGTH = 3;
const MIN_SPLIT_PART_LENGTH = 3;
/** Fewer letters are the prefix of a code, which as a word would match longer prefixes. */
const LETTERS_THEN_DIGITS_PATTERN = /^(\D{4,})(\d+)$/;
const DIGIT_PATTERN = /\d/;
const SPACED_CODE_PATTERN = /\b([a-z]{2,4}) ?(\d+)\b/g;
const DOUBLED_LETTER_PATTERN = /([a-z])\1/;
const FINAL_LETTER_PATTERN = /\D$/;

export function isKnownPrefix(index: SearchIndex, text: string): boolean {
  return (
    hasTermWithPrefix(index.paintTerms, text) ||
    hasTermWithPrefix(index.typeTerms, text) ||
    hasTermWithPrefix(index.attributeTerms, text)
  );
}

function isKnownWord(index: SearchIndex, word: string): boolean {
  return isKnownPrefix(index, removeLeadingZeros(word));
}

function splitIntoKnownWords(index: SearchIndex, word: string): string[] | undefined {
  const positions = range(MIN_SPLIT_PART_LENGTH, word.length - MIN_SPLIT_PART_LENGTH + 1);
  const splits = positions.map(position => [word.slice(0, position), word.slice(position)]);
  const lettersAndDigits = LETTERS_THEN_DIGITS_PATTERN.exec(word);
  if (lettersAndDigits) splits.unshift(lettersAndDigits.slice(1));
  return splits.find(
    parts => FINAL_LETTER_PATTERN.test(parts[0]!) && parts.every(part => isKnownWord(index, part)),
  );
}

/** Splits words such as `revell31` and `flatblack`. */
export function insertMissingSpaces(index: SearchIndex, words: readonly string[]): string[] {
  return words.flatMap(word =>
    isKnownWord(index, word) ? word : (splitIntoKnownWords(index, word) ?? word),
  );
}

/** `rml 02` becomes `rlm02`. On its own, so short a word has too many corrections. */
export function correctTransposedCodes(index: SearchIndex, words: readonly string[]): string[] {
  function correctCode(code: string, letters: string, digits: string): string {
    return (
      range(letters.length - 1)
        .map(letterIndex => transposeLetters(letters, letterIndex) + digits)
        .find(correction => isKnownWord(index, correction)) ?? code
    );
  }
  return words.join(' ').replace(SPACED_CODE_PATTERN, correctCode).split(' ');
}

/** `abbadon` for `abaddon` is two edits, but one error: the wrong letter is doubled. */
function moveDoubledLetter(word: string): string[] {
  const shortWord = word.replace(DOUBLED_LETTER_PATTERN, '$1');
  if (shortWord === word) return [];
  return range(shortWord.length)
    .map(index => shortWord.slice(0, index + 1) + shortWord.slice(index))
    .filter(spelling => spelling !== word && DOUBLED_LETTER_PATTERN.test(spelling));
}

function findCorrections(index: SearchIndex, word: string): string[] {
  // `gery` is one error away from `grey`, but the index holds only `gray`.
  const canonicalSpellings = Object.entries(CANONICAL_SPELLING_BY_VARIANT)
    .filter(([variant]) => isTypoOf(word, variant))
    .map(([, spelling]) => spelling);
  const isKnown = (text: string): boolean => isKnownPrefix(index, text);
  return [
    ...findTypoCorrections(word, isKnown),
    ...moveDoubledLetter(word).filter(isKnown),
    ...canonicalSpellings,
  ];
}

/**
 * Corrects the words that the index lacks, or all words if it has each of them. A code is never
 * corrected, because X-18 and XF-18 are different paints.
 */
export function findCorrectionsByWord(index: SearchIndex, words: readonly string[]): string[][] {
  const unknownWords = words.filter(word => !isKnownWord(index, word));
  const correctableWords = unknownWords.length > 0 ? unknownWords : words;
  return words.map(word =>
    correctableWords.includes(word) &&
    !DIGIT_PATTERN.test(word) &&
    word.length >= MIN_CORRECTED_WORD_LENGTH
      ? findCorrections(index, removeLeadingZeros(word))
      : [],
  );
}

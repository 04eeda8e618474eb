import { compact, difference, uniq } from 'es-toolkit';

import { isPaintDescriptor, tokenize } from './tokenize';
import { FINISH_WORDS, getCanonicalWord } from './vocabulary';

export interface ParsedName {
  /** The canonical words, without standards. */
  words: string[];
  /** The key of the whole name, and of a Japanese name as typed without its middle dots. */
  wholeKeys: string[];
  /** wholeKeys, then the keys of the usual short forms. */
  keys: string[];
}

const NAME_PART_SEPARATOR_PATTERN = /\(.*?\)|\/| [–-] /;
const NUMBER_PATTERN = /^\d+$/;

/** The canonical words and the numbers of text, without standards and measures. */
export function getCanonicalWords(text: string): string[] {
  return tokenize(text)
    .filter(token => isPaintDescriptor(token) && token.kind !== 'standard')
    .map(token => getCanonicalWord(token.key));
}

/**
 * Equal for Gun Metal and Gunmetal, and for Flat Black and Black Matt. Blue Grey and Grey Blue are
 * different colors, so the order of the other words counts.
 */
export function getNameKey(words: readonly string[]): string {
  return words.filter(word => !FINISH_WORDS.has(word)).join('');
}

/**
 * The short forms are each side of `Hemp / Camouflage Beige`, and the name without a parenthesis, a
 * final number, or the typeWords that it repeats.
 */
export function parseName(name: string, typeWords: readonly string[]): ParsedName {
  const words = getCanonicalWords(name);
  const parts = NAME_PART_SEPARATOR_PATTERN.test(name)
    ? name.split(NAME_PART_SEPARATOR_PATTERN).map(getCanonicalWords)
    : [];
  const wholeKeys = [getNameKey(words)];
  if (name.includes('・')) wholeKeys.push(getNameKey(getCanonicalWords(name.replace(/・/g, ''))));
  const forms = [...parts];
  const mainWords = parts[0] ?? words;
  if (NUMBER_PATTERN.test(mainWords.at(-1) ?? '')) forms.push(mainWords.slice(0, -1));
  if (words.some(word => typeWords.includes(word))) forms.push(difference(mainWords, typeWords));
  const keys = compact(wholeKeys.concat(forms.map(getNameKey)));
  return { words, wholeKeys, keys: keys.length > 1 ? uniq(keys) : keys };
}

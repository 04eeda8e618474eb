const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');
const DIGIT_PATTERN = /\d/;

/** Swaps the characters of word at index and index + 1. */
export function transposeLetters(word: string, index: number): string {
  return word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
}

/**
 * Returns the strings that differ from word by one missing, extra, wrong or transposed letter and
 * that isKnownPrefix accepts. Digits are never changed, because another number is another paint.
 */
export function findTypoCorrections(
  word: string,
  isKnownPrefix: (text: string) => boolean,
): string[] {
  const candidates = new Set<string>();
  for (let position = 0; position < word.length; position++) {
    const head = word.slice(0, position);
    if (!isKnownPrefix(head)) break;
    const character = word.charAt(position);
    if (DIGIT_PATTERN.test(character)) continue;
    const tail = word.slice(position + 1);
    candidates.add(head + tail);
    candidates.add(transposeLetters(word, position));
    for (const letter of LETTERS) {
      if (!isKnownPrefix(head + letter)) continue;
      candidates.add(head + letter + tail);
      candidates.add(head + letter + character + tail);
    }
  }
  candidates.delete(word);
  return Array.from(candidates).filter(isKnownPrefix);
}

/** Whether word is correctWord with one missing, extra, wrong or transposed letter. */
export function isTypoOf(word: string, correctWord: string): boolean {
  if (Math.abs(word.length - correctWord.length) > 1) return false;
  if (word === correctWord.slice(0, -1)) return !DIGIT_PATTERN.test(correctWord.slice(-1));
  return findTypoCorrections(word, text => correctWord.startsWith(text)).includes(correctWord);
}

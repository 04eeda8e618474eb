import { splitWords } from '../../paintText/normalize';

const FINISH_WORDS = new Set(
  splitWords('flat matt matte mat gloss semi satin silk silky metallic seidenmatt glänzend'),
);
const COLOR_WORDS = new Set(
  splitWords('black white gray red green blue yellow brown orange pink purple violet silver gold'),
);

export function isFinishWord(word: string): boolean {
  return FINISH_WORDS.has(word);
}

export function isColorWord(word: string): boolean {
  return COLOR_WORDS.has(word);
}

/** Whether words name a color, and paintWords none of those colors. */
export function hasOtherColorWord(words: string[], paintWords: string[]): boolean {
  const colorWords = words.filter(isColorWord);
  const paintText = paintWords.join('');
  return colorWords.length > 0 && !colorWords.some(word => paintText.includes(word));
}

import { uniqBy } from 'es-toolkit';

import { splitWords } from './normalize';

const MAX_WORD_COUNT = 10;
const DIGIT_PATTERN = /\d/;
/** Text from labels and shop listings that no paint is indexed by: "10 ml", "No.", "BS 381C". */
const FILLER_PATTERN = /\b(?:\d+ ?ml|n[or]|paints?|colors?)\b|(?:\b|(bs))381 ?c\b/g;

/** Keeps codes such as `71.001` and initials such as `W&N` in one piece. */
function splitOutsideCodes(query: string): string[] {
  return query.split(/\s+/).flatMap(chunk => {
    const words = splitWords(chunk);
    const joinedWord = words.join('');
    const isInitials = words.length > 1 && joinedWord.length === words.length;
    return isInitials || DIGIT_PATTERN.test(joinedWord) ? joinedWord : words;
  });
}

/** Returns the distinct ways to split query into words, the strictest first. */
export function getLiteralReadings(query: string): string[][] {
  const words = splitWords(query);
  const essentialWords = splitWords(words.join(' ').replace(FILLER_PATTERN, '$1 '));
  return uniqBy([splitOutsideCodes(query), words, essentialWords], reading => reading.join(' '))
    .filter(reading => reading.length > 0)
    .map(reading => reading.slice(0, MAX_WORD_COUNT));
}

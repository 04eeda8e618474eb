import { uniqBy } from 'es-toolkit';

import { getCatalogWord } from './synonyms';
import { normalizeText, splitWords } from '../paintText/normalize';

const MAX_WORD_COUNT = 10;
const DIGIT_PATTERN = /\d/;
/** Text from labels and shop listings that no paint is indexed by: "10 ml", "No.", AV in AV70950. */
const FILLER_PATTERN = /\b(?:\d+ ?ml|n[or]|and|by|the|paints?|colors?)\b|\b(?:av|vj) ?(?=\d)/g;
/** FS 595 and BS 381C name the documents that define the colors. */
const STANDARD_DOCUMENT_PATTERN = /\b(?:(fs) ?595 ?[abc]?|(bs)(?: ?381 ?c?|c)) ?(?=\d)/g;
const SPACED_STANDARD_PATTERN = /\b(fs|ral|rlm|bs|ana) (?=\d)/g;

/** Keeps codes such as `71.001` and initials such as `W&N` in one piece. */
function joinCodeParts(query: string): string {
  const chunks = query.split(/\s+/).map(chunk => {
    const chunkWords = splitWords(chunk);
    const joinedWord = chunkWords.join('');
    const isInitials = joinedWord.length === chunkWords.length;
    return isInitials || DIGIT_PATTERN.test(joinedWord) ? joinedWord : chunkWords.join(' ');
  });
  return chunks.join(' ');
}

/** As two words, `rlm 02` would also match an RLM 65 paint whose code starts with 2. */
function joinStandardParts(text: string): string {
  return text.replace(STANDARD_DOCUMENT_PATTERN, '$1$2').replace(SPACED_STANDARD_PATTERN, '$1');
}

/** The words of query without filler, and with synonyms replaced. */
export function getEssentialWords(query: string): string[] {
  return splitWords(joinStandardParts(normalizeText(query)).replace(FILLER_PATTERN, ' '))
    .slice(0, MAX_WORD_COUNT)
    .map(getCatalogWord);
}

/** Returns the distinct ways to split query into words, the strictest first. */
export function getLiteralReadings(query: string): string[][] {
  const readings = [
    splitWords(joinStandardParts(joinCodeParts(query))),
    splitWords(query),
    getEssentialWords(query),
  ];
  return uniqBy(readings, reading => reading.join(' '))
    .filter(reading => reading.length > 0)
    .map(reading => reading.slice(0, MAX_WORD_COUNT));
}

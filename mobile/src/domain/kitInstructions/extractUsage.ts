import { isSubset, takeWhile } from 'es-toolkit';

import type { Paint } from '../catalog/paint';
import { normalizeText, splitWords } from '../search/normalize';

const FINISH_WORDS = new Set(
  splitWords('flat matt matte mat gloss semi satin silk silky metallic seidenmatt glänzend'),
);
const MODIFIER_WORDS = new Set(splitWords('light medium dark'));
const COLOR_WORDS = new Set(
  splitWords('black white gray red green blue yellow brown orange silver gold'),
);

/** Whether words, which all belong to color names, are a complete name rather than its start. */
function isCompleteName(words: string[], paintNames: string[][]): boolean {
  return (
    words.some(word => COLOR_WORDS.has(word)) ||
    paintNames.some(name => name.length > 0 && isSubset(words, name))
  );
}

/** "Cockpit green walls" becomes "walls"; "cockpit walls" is unchanged. */
function removeLeadingColorName(segment: string, paintNames: string[][]): string {
  const isNameWord = (word: string): boolean =>
    [FINISH_WORDS, MODIFIER_WORDS, COLOR_WORDS].some(words => words.has(word)) ||
    paintNames.some(name => name.includes(word));

  const terms = segment.split(' ');
  // A repeated word starts the usage, as in "Cockpit green cockpit walls".
  const nameTerms = takeWhile(
    terms.map(normalizeText),
    (term, index, allTerms) =>
      allTerms.indexOf(term) === index && splitWords(term).every(isNameWord),
  );
  const hasName = isCompleteName(splitWords(nameTerms.join(' ')), paintNames);
  return hasName ? terms.slice(nameTerms.length).join(' ') : segment;
}

/** Sheets repeat a color name in several languages: "Black / Schwarz / Noir". */
function isTranslatedName(segment: string, paintNames: string[][]): boolean {
  return segment.split(' / ').some(text => removeLeadingColorName(text, paintNames) === '');
}

/** Returns the text segments of an instruction line without the color names of its paints. */
export function extractUsage(textSegments: readonly string[], paints: readonly Paint[]): string {
  const paintNames = paints.map(({ name }) =>
    splitWords(name).filter(word => !FINISH_WORDS.has(word)),
  );
  return (
    textSegments
      .filter(segment => !isTranslatedName(segment, paintNames))
      .map(segment => removeLeadingColorName(segment, paintNames))
      // A finish marks a color name that differs from the catalog's, such as "Anthrazit, matt".
      .filter(
        segment => segment !== '' && !splitWords(segment).some(word => FINISH_WORDS.has(word)),
      )
      .join(', ')
  );
}

import { isSubset, takeWhile } from 'es-toolkit';

import type { Paint } from '../catalog/paint';
import { compactText, normalizeText, splitWords } from '../paintText/normalize';
import { isColorWord, isFinishWord } from '../paintText/vocabulary';

const MODIFIER_WORDS = new Set(splitWords('light medium dark'));
const JAPANESE_TEXT = /[\u3040-\u9fff]/;

/** Whether words, which all belong to color names, are a complete name rather than its start. */
function isCompleteName(words: string[], paintNames: string[][]): boolean {
  return (
    words.some(isColorWord) || paintNames.some(name => name.length > 0 && isSubset(words, name))
  );
}

/** "Cockpit green walls" becomes "walls"; "cockpit walls" is unchanged. */
function removeLeadingColorName(segment: string, paintNames: string[][]): string {
  const isNameWord = (word: string): boolean =>
    isFinishWord(word) ||
    isColorWord(word) ||
    MODIFIER_WORDS.has(word) ||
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

/** "Model Air" in "Vallejo Model Air 71.057" names the paint's range. */
function isRangeName(segment: string, paints: readonly Paint[]): boolean {
  const compactSegment = compactText(segment);
  return paints.some(({ brand, type }) =>
    [`${brand.name} ${type?.name}`, type?.name ?? ''].some(
      name => compactText(name) === compactSegment,
    ),
  );
}

/** "RAF" in "Dark green 2 (RAF)" belongs to the paint's name. */
function isNameSuffix(segment: string, paints: readonly Paint[]): boolean {
  return paints.some(({ name }) => name.toLowerCase().includes(`(${segment.toLowerCase()})`));
}

/** Returns the text segments of an instruction line without the color names of its paints. */
export function extractUsage(textSegments: readonly string[], paints: readonly Paint[]): string {
  const paintNames = paints.map(({ name }) => splitWords(name).filter(word => !isFinishWord(word)));
  const nameIndex = textSegments.findIndex(segment => isTranslatedName(segment, paintNames));
  return (
    textSegments
      // Japanese sheets print the Japanese color name before the English one.
      .filter((segment, index) => index >= nameIndex || !JAPANESE_TEXT.test(segment))
      .filter(segment => !isTranslatedName(segment, paintNames) && !isRangeName(segment, paints))
      .filter(segment => !isNameSuffix(segment, paints))
      .map(segment => removeLeadingColorName(segment, paintNames))
      // A finish marks a color name that differs from the catalog's, such as "Anthrazit, matt".
      .filter(segment => segment !== '' && !splitWords(segment).some(isFinishWord))
      .join(', ')
  );
}

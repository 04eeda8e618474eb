import { splitWords } from '../../paintText/normalize';

const SYNONYMS = [
  'acrylic acryl acrylique acrílico acrílica アクリル 水性',
  'enamel email emaille esmalte エナメル',
  'lacquer lack laque laca ラッカー',
  'spray aerosol bombe スプレー',
  'air airbrush',
  'matte matt mat flat',
  'gloss glossy',
  'primer prime',
  'wash washes',
].map(splitWords);

/** The first word of each list is the canonical one. */
const SYNONYMS_BY_WORD = new Map(
  SYNONYMS.flatMap(words => words.map(word => [word, words] as const)),
);

function removePluralSuffix(word: string): string {
  return word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
}

/** The search's words, with plurals and the synonyms of a binder or finish in one spelling. */
export function splitMatchWords(text: string): string[] {
  if (text === '') return [];
  return splitWords(text).map(word => SYNONYMS_BY_WORD.get(word)?.[0] ?? removePluralSuffix(word));
}

/** Returns the search's words that splitMatchWords converts to `word`. */
export function getWordSpellings(word: string): string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [word, `${word}s`];
}

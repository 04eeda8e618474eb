import { splitWords } from '../../search/normalize';

const SPELLINGS_BY_WORD = {
  acrylic: 'acryl acrylique acrílico acrílica アクリル 水性',
  enamel: 'email emaille esmalte エナメル',
  lacquer: 'lack laque laca ラッカー',
  spray: 'aerosol bombe スプレー',
  air: 'airbrush',
  matte: 'matt mat flat',
  gloss: 'glossy',
  primer: 'prime',
  wash: 'washes',
};

const WORD_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_WORD).flatMap(([word, spellings]) =>
    splitWords(spellings).map(spelling => [spelling, word] as const),
  ),
);

function removePluralSuffix(word: string): string {
  return word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
}

/** The search's words, with plurals and the synonyms of a binder or finish in one spelling. */
export function splitMatchWords(text: string): string[] {
  if (text === '') return [];
  return splitWords(text).map(word => WORD_BY_SPELLING.get(word) ?? removePluralSuffix(word));
}

import { splitWords } from '../paintText/normalize';

/** Abbreviations, and basic colors in German, French, Spanish and Japanese (model-labelled). */
const SYNONYMS_BY_CATALOG_WORD = {
  black: 'blk schwarz noir negro ブラック 黒',
  white: 'wht weiß blanc blanco ホワイト 白',
  gray: 'grau gris グレー グレイ',
  red: 'rot rouge rojo レッド 赤',
  green: 'grn grün vert verde グリーン 緑',
  blue: 'blau bleu azul ブルー 青',
  yellow: 'gelb jaune amarillo イエロー 黄',
  brown: 'brn braun brun marrón ブラウン 茶',
  silver: 'silber argent plata シルバー 銀',
  gloss: 'glänzend brillant brillante 光沢',
  matt: 'mate フラット つや消し',
  dark: 'dk drk',
  light: 'lt',
  vmc: 'mc',
  '3rd': '3g 3gen',
};

const CATALOG_WORD_BY_SYNONYM = new Map(
  Object.entries(SYNONYMS_BY_CATALOG_WORD).flatMap(([catalogWord, synonyms]) =>
    splitWords(synonyms).map(synonym => [synonym, catalogWord] as const),
  ),
);

/** Returns the word that the catalog uses for word. */
export function getCatalogWord(word: string): string {
  return CATALOG_WORD_BY_SYNONYM.get(word) ?? word;
}

const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const IGNORED_CHARACTER_PATTERN = /['`´‘’™®©]/g;
const TRADEMARK_SIGN_PATTERN = /[™®©]/g;
const APOSTROPHE_PATTERN = /[´‘’]/g;
const UNDECOMPOSED_LETTER_PATTERN = /[ßæœøłđı]/g;
/** Latin, Greek and Cyrillic letters, digits, kana without the middle dot, and ideographs. */
const WORD_PATTERN = /[a-z0-9\u0370-\u04ff\u3041-\u30fa\u30fc\u4e00-\u9fff]+/g;
const LEADING_ZERO_PATTERN = /(^|\D)0+(?=\d)/g;

/** Letters for which Unicode defines no decomposition. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

export const CANONICAL_SPELLING_BY_VARIANT: Readonly<Record<string, string>> = {
  grey: 'gray',
  colour: 'color',
  armour: 'armor',
  aluminium: 'aluminum',
  matte: 'matt',
  ochre: 'ocher',
  sulphur: 'sulfur',
  tyre: 'tire',
  levelling: 'leveling',
  vermillion: 'vermilion',
  camouflage: 'camo',
};
const VARIANT_SPELLING_PATTERN = new RegExp(
  Object.keys(CANONICAL_SPELLING_BY_VARIANT).join('|'),
  'g',
);
const UNNORMALIZED_WORD_PATTERN = new RegExp(`[^a-z]|${VARIANT_SPELLING_PATTERN.source}`);

/** Converts full-width and half-width characters, and keeps case, accents and punctuation. */
export function normalizeWidth(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return text
    .replace(TRADEMARK_SIGN_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKC');
}

function foldCharacters(text: string): string {
  const plainText = text.replace(IGNORED_CHARACTER_PATTERN, '');
  // normalize calls into Java on Android, so ASCII text skips it.
  if (!NON_ASCII_PATTERN.test(plainText)) return plainText.toLowerCase();
  return plainText
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, letter => ASCII_BY_LETTER[letter] ?? letter);
}

/** Splits text at punctuation and spaces, ignoring case, accents, width and UK or US spelling. */
export function splitWords(text: string): string[] {
  const foldedText = foldCharacters(text).replace(
    VARIANT_SPELLING_PATTERN,
    spelling => CANONICAL_SPELLING_BY_VARIANT[spelling] ?? spelling,
  );
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** `Olivgrün / Sea-Grey` becomes `olivgrun sea gray`. */
export function normalizeText(text: string): string {
  return splitWords(text).join(' ');
}

/** `Bf 109` and `bf-109` become `bf109`. */
export function compactText(text: string): string {
  return splitWords(text).join('');
}

/** Equals compactText(word), with one pattern test instead of four for most words. */
export function normalizeWord(word: string): string {
  const lowercaseWord = word.toLowerCase();
  return UNNORMALIZED_WORD_PATTERN.test(lowercaseWord) ? compactText(word) : lowercaseWord;
}

/** `rlm02` becomes `rlm2`; the zeros inside `71001` stay. */
export function removeLeadingZeros(word: string): string {
  return word.includes('0') ? word.replace(LEADING_ZERO_PATTERN, '$1') : word;
}

/**
 * The comparison key of a code, standard or barcode: `XF-01` and `xf 1` become `xf1`, `70.950`
 * becomes `70950`, and a UPC-A barcode equals its EAN-13 form.
 */
export function normalizeCode(code: string): string {
  return removeLeadingZeros(compactText(code));
}

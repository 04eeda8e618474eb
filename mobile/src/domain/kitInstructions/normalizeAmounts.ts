import { sum } from 'es-toolkit';

import { replaceNumberWords } from '../paintText/replaceNumberWords';

const TRACE =
  'a? ?(?:very )?(?:small|tiny) (?:amount|quantity|bit|drop)(?: of)?|a little(?: bit of)?|' +
  '(?:just )?a (?:touch|drop|dash|hint|bit|tad|dab|spot|splash|few drops|couple of drops)(?: of)?|trace|' +
  'etwas|ein(?:em)? (?:wenig|bisschen|schuss|(?:paar )?tropfen)|' +
  '(?:un peu|une (?:goutte|pointe|touche)|un poco|una (?:gota|pizca))(?: de)?';

/** Each notation becomes one that the tokenizer labels as a ratio. A trace becomes 0%. */
const REPLACEMENTS: [RegExp, string][] = [
  [new RegExp(`\\b(?:${TRACE})\\b|(?:極|ごく)?少量|微量|少々|少し|ちょっと|数滴`, 'gi'), ' 0% '],
  // XF-66:3
  [/([a-z]-?\d{1,3}|\d\.\d{3}|\b[a-z]):(\d\d?)(?![\d.:%])/gi, '$1 $2 parts'],
  // 7 : 3
  [/(?<![\w.-])(\d\d?) : (?=\d)/g, '$1:'],
  // A 50/50 mix
  [
    /(?<![\d/])(50\/50|60\/40|40\/60|70\/30|30\/70|75\/25|25\/75|80\/20|20\/80|90\/10)(?![\w/])/g,
    '$1%',
  ],
  [/\b(\d\d)\/(\d\d) ?%/g, '$1% $2%'],
  [
    /\b(?:in )?equal (?:parts|amounts)(?: of)?|zu gleichen teilen|[àa] part(?:e?s) (?:égales|iguales)/gi,
    '1:1',
  ],
  [/\b(\d\d?) (?:drops?|tropfen|gouttes?|gotas?|partes?|volumes?)\b/gi, '$1 parts'],
  [/(%|parts?) (?:of|de) /gi, '$1 '],
  [/\ban? (?=\d+[%:])/g, ''],
];

/** In a mix, a digit beside a code counts parts: "2 XF-61 + XF-4 (1)". */
const BARE_PARTS_PATTERN =
  /(?<=(?:[a-z]-?\d{1,3}|\d\.\d{3}) \(?)\d(?=\)|$| ?[+:\t](?!\d))|(?<=^|[+:\t] ?)\d(?= (?:xf?-?|\d\d\.)\d)/gi;
const FRACTION_PATTERN = /\b([1-7])\/([2-8]) /g;
/** The numbers after the last paint of a mix: "(2/1)", ", 4 to 1" or "XF-2 50-30-20". */
const CLOSING_RATIO_PATTERN =
  /(?<=\(|[,=] |ratio |(?:[a-z]-?\d{1,3}|\d\.\d{3}) )\d\d?(?:(?:[:/-]| to | zu )\d\d?)+(?=\)|$)/i;
/** Japanese names that are each followed by their parts: レッド5:ホワイト1. */
const NAMES_WITH_PARTS_PATTERN =
  /(?:[ァ-ヺー色] ?\d\d? ?[:+] ?[ァ-ヺー一-鿿]*)+[ァ-ヺー色] ?\d\d?$/;
/** A larger number, as in 1/48, is more likely a scale. */
const MAX_PART_COUNT = 20;

function formatClosingRatio(text: string, componentCount: number): string {
  const amounts = text.match(/\d+/g)!.map(Number);
  const isPercent = sum(amounts) === 100 && !text.includes(':');
  const isRatio = isPercent || Math.max(...amounts) <= MAX_PART_COUNT;
  if (!isRatio || amounts.length !== componentCount) return text;
  return amounts.map(amount => (isPercent ? `${amount}%` : `${amount} parts`)).join(' ');
}

function formatFraction(_: string, numerator: string, denominator: string): string {
  return `${Math.round((100 * Number(numerator)) / Number(denominator))}% `;
}

/** Rewrites the amounts of a mix as "3 parts", "3:1" or "75%". */
export function normalizeAmounts(line: string): string {
  const text = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    replaceNumberWords(line),
  ).replace(NAMES_WITH_PARTS_PATTERN, mix => mix.replace(/\d+/g, ' $& parts').replaceAll(':', '+'));
  if (!/\+| : /.test(text)) return text;
  return text
    .replace(CLOSING_RATIO_PATTERN, ratio => formatClosingRatio(ratio, text.split('+').length))
    .replace(FRACTION_PATTERN, formatFraction)
    .replace(BARE_PARTS_PATTERN, '$& parts');
}

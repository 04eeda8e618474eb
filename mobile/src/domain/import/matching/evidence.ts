import { isSubset, uniq } from 'es-toolkit';

import type { CodeKeys, PaintKeys, QueryKeys } from './paintKeys';
import { splitMatchWords } from './splitMatchWords';

/** How strongly a query indicates a paint. */
export const EVIDENCE = {
  none: 0,
  /** A part of the name or of the code agrees, which is enough for a question only. */
  weak: 1,
  /** The query is a short form of the code, such as 950 for 70.950; the name does not agree. */
  shortCode: 2,
  similarCodeAndPartialName: 3,
  name: 4,
  similarCodeAndName: 5,
  /** The name is absent or different, as it is in another language. */
  code: 6,
  codeAndName: 7,
} as const;

export interface Candidate {
  paint: PaintKeys;
  /** A value of EVIDENCE. */
  evidence: number;
}

const NAME_AGREEMENT = { none: 0, partial: 1, exceptTypeWords: 2, identical: 3 } as const;

const MIN_SHORT_CODE_DIGIT_COUNT = 3;
/** These words qualify a color without naming another one. */
export const QUALIFIER_WORDS = splitMatchWords('matte satin gloss metallic clear primer');

export function isCodeOnly(evidence: number): boolean {
  return evidence === EVIDENCE.code || evidence === EVIDENCE.shortCode;
}

/** Blue Grey and Grey Blue are different colors, but a finish can stand on either side. */
function haveSameOrder(first: string[], second: string[]): boolean {
  const joinSharedWords = (words: string[], otherWords: string[]): string =>
    uniq(words.filter(word => otherWords.includes(word) && !QUALIFIER_WORDS.includes(word))).join();
  return joinSharedWords(first, second) === joinSharedWords(second, first);
}

function compareWords(words: string[], queryTypeWords: string[], paint: PaintKeys): number {
  if (words.join('') === paint.nameKey) return NAME_AGREEMENT.identical;
  const extraWords = words.filter(word => !paint.nameWords.includes(word));
  if (extraWords.length === words.length) return NAME_AGREEMENT.none;

  const isQueryCovered = extraWords.every(word => paint.typeWords.includes(word));
  const isPaintCovered = paint.nameWords.every(
    word => words.includes(word) || queryTypeWords.includes(word),
  );
  if (isQueryCovered && isPaintCovered && haveSameOrder(words, paint.nameWords)) {
    return NAME_AGREEMENT.exceptTypeWords;
  }
  return isQueryCovered || isPaintCovered ? NAME_AGREEMENT.partial : NAME_AGREEMENT.none;
}

export function getNameAgreement(query: QueryKeys, paint: PaintKeys): number {
  return query.nameAlternatives.reduce<number>(
    (agreement, words) => Math.max(agreement, compareWords(words, query.typeWords, paint)),
    NAME_AGREEMENT.none,
  );
}

/** An alias that is a small number or the code's number, such as 12 for C12, fits H12 as well. */
function hasCode(paint: PaintKeys, { key }: CodeKeys): boolean {
  if (paint.code?.key === key) return true;
  return (
    paint.aliasKeys.includes(key) &&
    !/^\d{1,2}$/.test(key) &&
    Number(key) !== Number(paint.code?.digits)
  );
}

/** Whether `code` is `shortCode` with a prefix or a suffix: WP3001P, MPA-006, D160029011. */
function isShortFormOf(shortCode: CodeKeys, code: CodeKeys): boolean {
  if (shortCode.digits === '') return false;
  if (Number(shortCode.digits) === Number(code.digits)) {
    return code.key.startsWith(shortCode.key) || code.key.endsWith(shortCode.key);
  }
  // TCP-026 and 62.026 have their own prefix, so they are other paints than TCP-9026.
  return (
    shortCode.digits.length >= MIN_SHORT_CODE_DIGIT_COUNT &&
    code.digits.endsWith(shortCode.digits) &&
    code.key.includes(shortCode.key) &&
    /^\d/.test(shortCode.key)
  );
}

/** A number of one or two digits occurs in many ranges, so it needs the range: "Mr Color 12". */
function isSpecific(shortCode: CodeKeys, queryTypeWords: string[], paint: PaintKeys): boolean {
  return (
    shortCode.digits.length >= MIN_SHORT_CODE_DIGIT_COUNT ||
    (queryTypeWords.length > 0 && isSubset(paint.typeWords, queryTypeWords))
  );
}

export function getEvidence(query: QueryKeys, paint: PaintKeys): number {
  const nameAgreement = getNameAgreement(query, paint);
  if (query.code && hasCode(paint, query.code)) {
    return nameAgreement === NAME_AGREEMENT.none ? EVIDENCE.code : EVIDENCE.codeAndName;
  }
  const isSameName = nameAgreement >= NAME_AGREEMENT.exceptTypeWords;
  const isPartialName = nameAgreement === NAME_AGREEMENT.partial;

  if (query.code && paint.code) {
    const isShortCode = isShortFormOf(query.code, paint.code);
    if (isShortCode || isShortFormOf(paint.code, query.code)) {
      if (isSameName) return EVIDENCE.similarCodeAndName;
      if (isPartialName) return EVIDENCE.similarCodeAndPartialName;
      return isShortCode && isSpecific(query.code, query.typeWords, paint)
        ? EVIDENCE.shortCode
        : EVIDENCE.weak;
    }
  }
  if (isSameName) return EVIDENCE.name;
  return isPartialName ? EVIDENCE.weak : EVIDENCE.none;
}

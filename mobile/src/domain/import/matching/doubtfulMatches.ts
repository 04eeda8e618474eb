import { isSubset, xor } from 'es-toolkit';

import type { BrandScope } from './brandScope';
import type { MatchResult } from './decideMatch';
import { EVIDENCE, QUALIFIER_WORDS, isCodeOnly } from './evidence';
import type { CodeAndName } from './splitCodeAndName';
import { splitMatchWords } from './splitMatchWords';
import type { Paint } from '../../catalog/paint';
import { normalizeCode } from '../../paintText/normalize';

const NUMBER = /^\d+$/;
const DOTTED_NUMBER = /^\d+[.,]\d/;
/** One letter before a code denotes another range: ASM-7 is not SM-7. */
const MIN_SHOP_PREFIX_LENGTH = 2;

/** XF-71 and 70.950 identify their brand; a brand that the catalog lacks may well use N18 or 33. */
function isDistinctiveCode(code: string): boolean {
  return /^[a-z]{2}|\d{5}/.test(normalizeCode(code));
}

/** Words before the code may name another brand, and the number in "Flesh 1" another shade. */
export function isDoubtfulInBrand(
  { evidence }: MatchResult,
  split: CodeAndName,
  scopes: BrandScope[],
): boolean {
  const isShortCodeOnly = isCodeOnly(evidence) && !isDistinctiveCode(split.code);
  return (
    (isShortCodeOnly || evidence === EVIDENCE.name) &&
    splitMatchWords(split.leadingText).some(
      word => !scopes.some(scope => scope.typeWords.has(word)),
    )
  );
}

/** Whether code is the paint's own, in a short form (950) or with a shop's prefix (AV70950). */
function isFormOfCode(code: string, paint: Paint): boolean {
  const codeKey = normalizeCode(code);
  const paintCode = paint.code ?? '';
  const paintKey = normalizeCode(paintCode);
  if (NUMBER.test(code)) return paintKey.includes(codeKey);
  const hasShopPrefix = codeKey.indexOf(paintKey) >= MIN_SHOP_PREFIX_LENGTH;
  return paintKey.startsWith(codeKey) || (hasShopPrefix && isDistinctiveCode(paintCode));
}

/** Vallejo's 85.019 equals a Tamiya item number, and Mr Hobby's C27 a short form of HTK-C027. */
function isCodeCollision(code: string, paint: Paint): boolean {
  const paintCode = paint.code ?? '';
  if (DOTTED_NUMBER.test(code)) return !DOTTED_NUMBER.test(paintCode);
  return !isDistinctiveCode(code) && normalizeCode(code) !== normalizeCode(paintCode);
}

function hasSameName(name: string, paint: Paint): boolean {
  const optionalWords = splitMatchWords(`${paint.type?.name} ${paint.binder}`).concat(
    QUALIFIER_WORDS,
  );
  return isSubset(optionalWords, xor(splitMatchWords(name), splitMatchWords(paint.name)));
}

/** A heading, or a code that fits no paint exactly, may belong to a brand that the catalog lacks. */
export function isDoubtfulWithoutBrand(
  { evidence, candidates }: MatchResult,
  { code, name, leadingText }: CodeAndName,
  heading: string,
): boolean {
  if (evidence < EVIDENCE.similarCodeAndName) return heading !== '' || code !== '';
  const paint = candidates[0]!;
  if (evidence === EVIDENCE.similarCodeAndName && !isFormOfCode(code, paint)) return true;
  if (evidence === EVIDENCE.code) {
    const mayNameOtherBrand = name !== '' && (heading !== '' || paint.section !== 'model');
    if (mayNameOtherBrand || isCodeCollision(code, paint)) return true;
  }
  if (isDistinctiveCode(code)) return false;
  // In "RN11 B6 Medium Blue", B6 is a part of the name.
  if (heading !== '' || /\d/.test(leadingText)) return true;
  const isNumber = /^\d/.test(code);
  const followsText = leadingText !== '';
  if (evidence === EVIDENCE.code) return isNumber || followsText;
  // Dozens of brands have a paint 12, and one of them is some kind of yellow.
  return isNumber && (followsText || !hasSameName(name, paint));
}

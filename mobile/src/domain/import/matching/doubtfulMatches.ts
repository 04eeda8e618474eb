import type { BrandScope } from './brandScope';
import type { MatchResult } from './decideMatch';
import { EVIDENCE, isCodeOnly } from './evidence';
import type { CodeAndName } from './splitCodeAndName';
import { splitMatchWords } from './splitMatchWords';
import { normalizeCode } from '../../search/normalize';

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

/** A heading, or a code that fits no paint exactly, may belong to a brand that the catalog lacks. */
export function isDoubtfulWithoutBrand(
  { evidence }: MatchResult,
  { code, name, leadingText }: CodeAndName,
  heading: string,
): boolean {
  if (evidence < EVIDENCE.similarCodeAndName) return heading !== '' || code !== '';
  if (isDistinctiveCode(code)) return heading !== '' && evidence === EVIDENCE.code && name !== '';
  if (heading !== '') return true;
  const isNumber = /^\d/.test(code);
  const followsText = leadingText !== '';
  return evidence === EVIDENCE.code ? isNumber || followsText : isNumber && followsText;
}

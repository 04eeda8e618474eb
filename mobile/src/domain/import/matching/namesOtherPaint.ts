import { difference } from 'es-toolkit';

import type { BrandScope } from './brandScope';
import { hasOtherColorWord } from './colorWords';
import { type Candidate, EVIDENCE, QUALIFIER_WORDS, isCodeOnly } from './evidence';
import { countSharedTypeWords } from './narrowCandidates';
import { getCodeFormat } from './paintKeys';
import type { PaintKeys, QueryKeys } from './paintKeys';

const PREFIXED_CODE = /^[a-z]{1,4}\d+$/;

/** A code in a format that the brand does not use can be a row id, a shop's SKU or a short form. */
function namesOtherCode(
  query: QueryKeys,
  { paint, evidence }: Candidate,
  scope: BrandScope,
): boolean {
  if (!query.code) return false;
  const isBrandFormat = scope.usesCodeFormat(query.code.key);
  if (!paint.code) return isBrandFormat;
  if (evidence === EVIDENCE.name) return isBrandFormat || PREFIXED_CODE.test(query.code.key);
  const format = getCodeFormat(query.code.key);
  const paintFormat = getCodeFormat(paint.code.key);
  if (format === paintFormat) return false;
  // A suffix is often omitted (WP3001P), but with another name it denotes another paint (P-01a).
  const differsBySuffix = paintFormat.startsWith(format) || format.startsWith(paintFormat);
  if (differsBySuffix && evidence === EVIDENCE.similarCodeAndPartialName) return true;
  // A prefix denotes another range (S165).
  return isBrandFormat && !paintFormat.startsWith(format);
}

function namesOtherType(query: QueryKeys, paint: PaintKeys, scope: BrandScope): boolean {
  const sharedWordCount = countSharedTypeWords(query, paint.typeWords.concat(paint.nameWords));
  return (
    sharedWordCount < query.typeWords.length &&
    scope.wordsOfTypes.some(words => countSharedTypeWords(query, words) > sharedWordCount)
  );
}

/** A translated name shares no word with the paint either, but the brand uses none of its words. */
function namesOtherColor(query: QueryKeys, paint: PaintKeys, scope: BrandScope): boolean {
  const words = difference(query.nameWords, paint.typeWords.concat(QUALIFIER_WORDS));
  if (hasOtherColorWord(words, paint.nameWords)) return true;
  return (
    words.length > 1 &&
    !words.some(word => paint.nameKey.includes(word)) &&
    words.some(word => !/\d/.test(word) && scope.findWord(word).length > 0)
  );
}

/** Whether the query may well name a paint that the catalog lacks. */
export function namesOtherPaint(query: QueryKeys, best: Candidate, scope: BrandScope): boolean {
  if (isCodeOnly(best.evidence) && namesOtherColor(query, best.paint, scope)) return true;
  return (
    best.evidence < EVIDENCE.code &&
    (namesOtherCode(query, best, scope) || namesOtherType(query, best.paint, scope))
  );
}

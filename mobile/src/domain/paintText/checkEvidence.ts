import { CODE_MATCH, hasName } from './comparePaint';
import type { Candidate } from './comparePaint';
import { isPartOfLongerName } from './conflicts';
import type { CandidateSet } from './createCandidateFinder';
import { getImpliedTypes } from './labelSpans';
import type { PaintQuery } from './parseQuery';
import type { AmbiguityReason } from './resolution';
import { findCompleteName, keepBestEvidence } from './selectCandidates';
import { tokenize } from './tokenize';
import { isAppearanceWord } from './vocabulary';
import type { Catalog } from '../catalog/catalog';
import { isMainBrand } from '../catalog/isMainBrand';

/** An item number such as 81701 needs no brand; dozens of brands have a paint 33 or 1001. */
const MIN_UNIQUE_NUMBER_LENGTH = 5;

export function isBrandStated({ paint, nameTerms }: Candidate, query: PaintQuery): boolean {
  if (query.brandIds.includes(paint.brand.id)) return true;
  // Model Air implies its brand, but Candy in the name "Candy Red" does not.
  return query.terms.some(
    term => getImpliedTypes(term.span).includes(paint.type!) && !nameTerms.includes(term),
  );
}

function isInContext({ paint }: Candidate, { context }: PaintQuery): boolean {
  return context.brandIds?.includes(paint.brand.id) ?? false;
}

function hasTextBeforeCode({ codeTerm, otherTerms }: Candidate, { terms }: PaintQuery): boolean {
  return otherTerms.length > 0 && terms.indexOf(otherTerms[0]!) < terms.indexOf(codeTerm!);
}

function checkNumber(best: Candidate, query: PaintQuery): AmbiguityReason | null {
  const { span, unpaddedKey, isCode } = best.codeTerm!;
  const isStated = isBrandStated(best, query);
  const hasBrand = isStated || isInContext(best, query);
  // The kit number 05093 is not the paint 5093, but a barcode may have a zero more or less.
  const key = best.codeMatch === CODE_MATCH.otherPadding ? unpaddedKey : span.key;
  const isUnique = key.length >= MIN_UNIQUE_NUMBER_LENGTH && best.codeMatch > CODE_MATCH.number;
  const hasOtherText = best.otherTerms.length > 0;
  if (hasName(best)) {
    const isAlone = !hasOtherText && !query.context.brandIds?.length;
    return hasBrand || isUnique || isAlone ? null : 'missingBrand';
  }
  const isLabelled = (isCode && hasBrand) || (isStated && !hasTextBeforeCode(best, query));
  if (hasOtherText && !isLabelled) return 'numberInText';
  if (best.otherTerms.some(term => term.span.kind === 'number') && !isCode) return 'conflict';
  return hasBrand || isUnique ? null : 'missingBrand';
}

/** Without a brand or a name, a code may belong to a brand that the catalog lacks. */
function checkCode(best: Candidate, query: PaintQuery, catalog: Catalog): AmbiguityReason | null {
  if (isBrandStated(best, query) || isInContext(best, query) || hasName(best)) return null;
  const prefix = best.codeTerm!.span.words[0]!.toUpperCase();
  const contextTypes = query.context.brandIds?.flatMap(catalog.getTypesOfBrand) ?? [];
  const isAsPrinted = best.codeMatch > CODE_MATCH.otherPadding;
  const mayBeOtherBrand =
    contextTypes.some(type => type.codePrefixes.includes(prefix)) ||
    (prefix.length === 1 && !isAsPrinted && !isMainBrand(best.paint.brand)) ||
    (hasTextBeforeCode(best, query) && (prefix.length === 1 || !isAsPrinted)) ||
    (best.paint.section !== 'model' && (best.otherTerms.length > 0 || !isAsPrinted));
  return mayBeOtherBrand ? 'missingBrand' : null;
}

/** "Gray" is not RLM02 Gray, although the brand has no other paint of that name. */
function omitsStandard({ paint }: Candidate, { terms }: PaintQuery): boolean {
  const words = terms.flatMap(({ span }) => (span.kind === 'brand' ? [] : span.words));
  return (
    words.length === 1 &&
    isAppearanceWord(words[0]!) &&
    tokenize(paint.name).some(token => token.kind === 'standard')
  );
}

/** A name needs a brand, or must be unique among model paints. A standard always needs a brand. */
function checkName(best: Candidate, query: PaintQuery, set: CandidateSet): AmbiguityReason | null {
  if (isPartOfLongerName(best, query) || omitsStandard(best, query)) return 'similarName';
  if (isBrandStated(best, query) || isInContext(best, query)) return null;
  const isUnique =
    !set.isTruncated &&
    best.paint.section === 'model' &&
    findCompleteName(best, query) !== undefined &&
    keepBestEvidence(set.candidates, query).every(({ paint }) => paint.brand === best.paint.brand);
  const isWordInText = best.nameTerms.length === 1 && best.otherTerms.length > 0;
  return isUnique && !isWordInText && !query.context.brandIds?.length ? null : 'missingBrand';
}

/** Returns null if the code or name that best shares with query is enough to identify it. */
export function checkEvidence(
  best: Candidate,
  query: PaintQuery,
  set: CandidateSet,
  catalog: Catalog,
): AmbiguityReason | null {
  if (!best.codeTerm) return checkName(best, query, set);
  return best.codeTerm.span.kind === 'number'
    ? checkNumber(best, query)
    : checkCode(best, query, catalog);
}

import { CODE_MATCH, getOtherWords, hasName, hasWord } from './comparePaint';
import type { Candidate } from './comparePaint';
import { getTypeWords } from './paintKeys';
import { isCodeOrNumber } from './parseQuery';
import type { PaintQuery, QueryTerm } from './parseQuery';
import { hasVolumeConflict } from './selectCandidates';
import { COLOR_WORDS, isAppearanceWord } from './vocabulary';
import type { PaintType } from '../catalog/paint';

/** A translated or former name may differ from the catalog's, but not in its basic color. */
function hasColorConflict(candidate: Candidate): boolean {
  const nameText = candidate.keys.nameWords.join('');
  return (
    !hasName(candidate) &&
    getOtherWords(candidate).some(word => COLOR_WORDS.has(word) && !nameText.includes(word))
  );
}

/** Lacquers are also sold as solvent-based acrylics, so those two binders do not conflict. */
function hasProductConflict(candidate: Candidate): boolean {
  const { binder } = candidate.paint;
  const otherBinders = binder === 'enamel' ? ['acrylic', 'lacquer'] : ['enamel'];
  return getOtherWords(candidate).some(
    word =>
      word === 'spray' || word === 'marker' || (binder !== null && otherBinders.includes(word)),
  );
}

/** Shops give their own SKUs to a paint without a code. A number beside a code can be a kit part. */
function hasCodeConflict({ paint, codeMatch, otherTerms }: Candidate): boolean {
  if (paint.code === null) return false;
  return otherTerms.some(({ span, isCode }) =>
    codeMatch === CODE_MATCH.none ? isCodeOrNumber(span) || span.kind === 'standard' : isCode,
  );
}

/** Whether another of brandTypes fits the stated range better. A whole code overrules the range. */
function hasRangeConflict(
  { keys, codeMatch, otherTerms }: Candidate,
  { terms, rangeWords }: PaintQuery,
  brandTypes: readonly PaintType[],
): boolean {
  if (codeMatch > CODE_MATCH.number) return false;
  const rangeTerms = terms.filter(
    ({ span }) => span.kind === 'range' && span.types.some(type => brandTypes.includes(type)),
  );
  if (rangeTerms.length > 0 && rangeTerms.every(term => otherTerms.includes(term))) return true;

  const sharedWordCount = rangeWords.filter(word => hasWord(keys, word)).length;
  return (
    sharedWordCount < rangeWords.length &&
    brandTypes.some(
      type => rangeWords.filter(word => getTypeWords(type).includes(word)).length > sharedWordCount,
    )
  );
}

/** Whether a part of query contradicts candidate. brandTypes are the ranges of its brand. */
export function hasConflict(
  candidate: Candidate,
  query: PaintQuery,
  brandTypes: readonly PaintType[],
): boolean {
  if (hasVolumeConflict(candidate, query) || hasRangeConflict(candidate, query, brandTypes)) {
    return true;
  }
  return (
    candidate.otherTerms.length > 0 &&
    (hasBrandConflict(candidate, query) ||
      hasCodeConflict(candidate) ||
      hasColorConflict(candidate) ||
      hasProductConflict(candidate))
  );
}

export function hasBrandConflict({ paint, otherTerms }: Candidate, query: PaintQuery): boolean {
  return (
    !query.brandIds.includes(paint.brand.id) && otherTerms.some(term => term.span.kind === 'brand')
  );
}

/** Whether the text continues the name, as "Dark Sea Green" and "Sea Green, dark" do Sea Green. */
export function isPartOfLongerName(
  { nameTerms, otherTerms }: Candidate,
  { terms }: PaintQuery,
): boolean {
  return otherTerms.some(({ clauseIndex }) => {
    const isInClause = (term: QueryTerm): boolean => term.clauseIndex === clauseIndex;
    return (
      nameTerms.some(isInClause) ||
      terms.filter(isInClause).every(term => term.span.words.every(isAppearanceWord))
    );
  });
}

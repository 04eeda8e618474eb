import { difference, maxBy, uniq, uniqBy } from 'es-toolkit';

import type { BrandScope } from './brandScope';
import { EVIDENCE, FINISH_WORDS, getEvidence, isCodeOnly } from './evidence';
import { countSharedTypeWords, getColorKey, narrowCandidates } from './narrowCandidates';
import { getCodeFormat } from './paintKeys';
import type { PaintKeys, QueryKeys } from './paintKeys';
import type { Paint } from '../../catalog/paint';

export interface MatchResult {
  /** Best first, one for each variant group. Empty when the catalog has nothing similar. */
  candidates: Paint[];
  /** If true, the candidates are one paint, or one code of one brand in several binders. */
  isCertain: boolean;
  /** A value of EVIDENCE. */
  evidence: number;
}

interface Candidate {
  paint: PaintKeys;
  evidence: number;
}

export const NO_MATCH: MatchResult = { candidates: [], isCertain: false, evidence: EVIDENCE.none };

export const MAX_CANDIDATE_COUNT = 6;

function isOneColor(candidates: PaintKeys[]): boolean {
  if (candidates.length === 1) return true;
  const binders = uniq(candidates.flatMap(({ paint }) => paint.binder ?? []));
  return uniqBy(candidates, getColorKey).length === 1 && binders.length === candidates.length;
}

/** A code in a format that the brand does not use is a shop's SKU, a former SKU or a short form. */
function namesOtherCode(
  query: QueryKeys,
  { paint, evidence }: Candidate,
  scope: BrandScope,
): boolean {
  const format = query.code && getCodeFormat(query.code.key);
  const paintFormat = paint.code && getCodeFormat(paint.code.key);
  if (!format || (format !== paintFormat && !scope.getCodeFormats().has(format))) return false;
  // A prefix denotes another range (S165), whereas a suffix is often omitted (WP3001P).
  return evidence === EVIDENCE.name || !paintFormat?.startsWith(format);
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
  const colorWords = difference(query.nameWords, paint.typeWords.concat(FINISH_WORDS));
  return (
    colorWords.length > 1 &&
    !colorWords.some(word => paint.nameKey.includes(word)) &&
    colorWords.some(word => !/\d/.test(word) && scope.findWord(word).length > 0)
  );
}

/** Whether the query may well name a paint that the catalog lacks. */
function namesOtherPaint(query: QueryKeys, best: Candidate, scope: BrandScope): boolean {
  if (isCodeOnly(best.evidence) && namesOtherColor(query, best.paint, scope)) return true;
  return (
    best.evidence < EVIDENCE.code &&
    (namesOtherCode(query, best, scope) || namesOtherType(query, best.paint, scope))
  );
}

/** Whether a part of the query fits `other` better than the candidate with the most evidence. */
function isConflicting(query: QueryKeys, best: Candidate, other: Candidate): boolean {
  if (best.evidence === EVIDENCE.codeAndName || other.evidence <= EVIDENCE.weak) return false;
  const typeDifference =
    countSharedTypeWords(query, other.paint.typeWords) -
    countSharedTypeWords(query, best.paint.typeWords);
  if (best.evidence === EVIDENCE.code)
    return other.evidence >= EVIDENCE.name && typeDifference >= 0;
  const hasCloserCode =
    best.evidence === EVIDENCE.name && other.evidence === EVIDENCE.similarCodeAndPartialName;
  return hasCloserCode || typeDifference > 0;
}

/** `scopes` are those of the query's brand, and empty when it names none. */
export function decideMatch(
  query: QueryKeys,
  paints: PaintKeys[],
  scopes: BrandScope[],
): MatchResult {
  const ranked = paints.map(paint => ({ paint, evidence: getEvidence(query, paint) }));
  const evidence = maxBy(ranked, candidate => candidate.evidence)?.evidence ?? EVIDENCE.none;
  if (evidence === EVIDENCE.none) return NO_MATCH;

  const selectPaints = (isSelected: (candidate: Candidate) => boolean): PaintKeys[] =>
    narrowCandidates(
      ranked.filter(isSelected).map(({ paint }) => paint),
      query,
    );
  const best = selectPaints(candidate => candidate.evidence === evidence);
  const first = { paint: best[0]!, evidence };
  const conflicting = selectPaints(
    other => other.evidence < evidence && isConflicting(query, first, other),
  );
  const isContradicted = scopes.some(scope => namesOtherPaint(query, first, scope));

  const candidates = uniqBy(best.concat(conflicting), ({ paint }) => paint.variantGroupId);
  return {
    candidates: candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ paint }) => paint),
    isCertain: evidence > EVIDENCE.weak && !isContradicted && isOneColor(candidates),
    evidence,
  };
}

import { maxBy, uniq, uniqBy } from 'es-toolkit';

import type { BrandScope } from './brandScope';
import { type Candidate, EVIDENCE, getEvidence } from './evidence';
import { namesOtherPaint } from './namesOtherPaint';
import { countSharedTypeWords, getColorKey, narrowCandidates } from './narrowCandidates';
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

export const NO_MATCH: MatchResult = { candidates: [], isCertain: false, evidence: EVIDENCE.none };

export const MAX_CANDIDATE_COUNT = 6;

function isOneColor(candidates: PaintKeys[]): boolean {
  if (candidates.length === 1) return true;
  const binders = uniq(candidates.flatMap(({ paint }) => paint.binder ?? []));
  return uniqBy(candidates, getColorKey).length === 1 && binders.length === candidates.length;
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

/** getScopes returns the brands in which the query could mean another paint than paint. */
export function decideMatch(
  query: QueryKeys,
  paints: PaintKeys[],
  getScopes: (paint: Paint) => BrandScope[],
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
  const isContradicted = getScopes(first.paint.paint).some(scope =>
    namesOtherPaint(query, first, scope),
  );

  const candidates = uniqBy(best.concat(conflicting), ({ paint }) => paint.variantGroupId);
  return {
    candidates: candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ paint }) => paint),
    isCertain: evidence > EVIDENCE.weak && !isContradicted && isOneColor(candidates),
    evidence,
  };
}

import { intersection, uniq, uniqBy } from 'es-toolkit';

import type { BrandIndex } from './brandIndex';
import { EVIDENCE, getEvidence } from './evidence';
import { getColorKey, narrowCandidates } from './narrowCandidates';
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

export const NO_MATCH: MatchResult = { candidates: [], isCertain: false, evidence: EVIDENCE.none };

const MAX_CANDIDATE_COUNT = 6;

function isOneColor(candidates: PaintKeys[]): boolean {
  if (candidates.length === 1) return true;
  const binders = uniq(candidates.flatMap(({ paint }) => paint.binder ?? []));
  return uniqBy(candidates, getColorKey).length === 1 && binders.length === candidates.length;
}

/** Whether the query names another code or type of the brand than those of `paint`. */
function contradictsName(query: QueryKeys, paint: PaintKeys, index: BrandIndex): boolean {
  // A code in a format that the brand does not use is a shop's SKU or a former one.
  const hasOtherCode =
    query.code !== null && paint.code !== null && index.codeFormats.has(getCodeFormat(query.code));
  const hasOtherType =
    query.typeWords.some(word => index.typeWords.has(word)) &&
    intersection(query.typeWords, paint.typeWords.concat(paint.nameWords)).length === 0;
  return hasOtherCode || hasOtherType;
}

/** `indexes` are those of the query's brand, and empty when it names none. */
export function decideMatch(
  query: QueryKeys,
  paints: PaintKeys[],
  indexes: BrandIndex[],
): MatchResult {
  const evidences = paints.map(paint => getEvidence(query, paint));
  const evidence = Math.max(EVIDENCE.none, ...evidences);
  if (evidence === EVIDENCE.none) return NO_MATCH;

  const selectCandidates = (level: number): PaintKeys[] =>
    narrowCandidates(
      paints.filter((_, index) => evidences[index] === level),
      query,
    );
  const best = selectCandidates(evidence);
  // The code and the name indicate different paints, so one of them is a typing error.
  const conflicting = evidence === EVIDENCE.code ? selectCandidates(EVIDENCE.name) : [];
  if (evidence === EVIDENCE.code)
    conflicting.push(...selectCandidates(EVIDENCE.similarCodeAndName));
  if (evidence === EVIDENCE.name) {
    conflicting.push(...selectCandidates(EVIDENCE.similarCodeAndPartialName));
  }
  const isContradicted =
    evidence === EVIDENCE.name &&
    best.some(paint => indexes.some(index => contradictsName(query, paint, index)));

  const candidates = uniqBy(best.concat(conflicting), ({ paint }) => paint.variantGroupId);
  return {
    candidates: candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ paint }) => paint),
    isCertain: evidence > EVIDENCE.weak && !isContradicted && isOneColor(candidates),
    evidence,
  };
}

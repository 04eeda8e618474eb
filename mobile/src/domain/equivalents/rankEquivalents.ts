import { compact, uniqBy } from 'es-toolkit';

import { createCandidateFilter } from './candidateFilter';
import { hasComparableUse } from './comparableUse';
import type { Equivalent, EquivalentReference, RankedPaint } from './equivalent';
import { collectEvidence, type Evidence } from './evidence';
import type { EquivalentsCatalog } from './linkedPaints';
import { getProductTraits } from './productTraits';
import { findReason } from './reason';
import { computeScore } from './score';
import { createTarget, type Target } from './target';
import type { Paint } from '../catalog/paint';

/** An attribute differs only if both are known. A spray in place of a pot also counts. */
function getDifferenceKeys(target: Target, paint: Paint): string[] {
  const reference = getProductTraits(target.use.attributeKeys);
  const { binderKey, finishKey, isSpray } = getProductTraits(paint.attributeKeys);
  return compact([
    reference.binderKey && binderKey !== reference.binderKey && binderKey,
    reference.finishKey && finishKey !== reference.finishKey && finishKey,
    isSpray && !reference.isSpray && 'use.spray',
  ]);
}

/** A maker that lacks a color lists its nearest paint, such as Russian 4BO for RAF Dark Green. */
function getGrade(reason: RankedPaint['reason'], evidence: Evidence): RankedPaint['grade'] {
  if (reason === null) return 'none';
  const isOnlyNearest = reason.kind === 'chart' && evidence.isOtherNamedColor;
  return isOnlyNearest || reason.kind === 'similarColor' ? 'similar' : 'equivalent';
}

function ratePaint(target: Target, paint: Paint, catalog: EquivalentsCatalog): RankedPaint {
  const evidence = collectEvidence(target, paint, catalog);
  const score = computeScore(evidence);
  const reason = findReason(target, paint, evidence, score);
  const differenceKeys = reason ? getDifferenceKeys(target, paint) : [];
  return { paint, grade: getGrade(reason, evidence), reason, score, differenceKeys };
}

function compareRankedPaints(first: RankedPaint, second: RankedPaint): number {
  return (
    Number(second.grade === 'equivalent') - Number(first.grade === 'equivalent') ||
    second.score - first.score ||
    first.differenceKeys.length - second.differenceKeys.length
  );
}

function rankCandidates(
  target: Target,
  candidates: readonly Paint[],
  catalog: EquivalentsCatalog,
): RankedPaint[] {
  const comparablePaints = candidates.filter(
    paint => paint.variantGroupId !== target.variantGroupId && hasComparableUse(target.use, paint),
  );
  return uniqBy(comparablePaints, paint => paint.variantGroupId)
    .map(paint => ratePaint(target, paint, catalog))
    .sort(compareRankedPaints);
}

/**
 * Ranks the candidates that do the job of reference, best first, whatever their grade. The first
 * candidate of each variant group represents it. The reference's own group is left out.
 */
export function rankEquivalents(
  reference: EquivalentReference,
  candidates: readonly Paint[],
  catalog: EquivalentsCatalog,
): RankedPaint[] {
  return rankCandidates(createTarget(reference, catalog), candidates, catalog);
}

/** Returns the results of rankEquivalents that may be offered, without rating distant colors. */
export function findEquivalents(
  reference: EquivalentReference,
  candidates: readonly Paint[],
  catalog: EquivalentsCatalog,
): Equivalent[] {
  const target = createTarget(reference, catalog);
  const nearCandidates = candidates.filter(createCandidateFilter(target));
  return rankCandidates(target, nearCandidates, catalog).filter(
    (result): result is Equivalent => result.grade !== 'none',
  );
}

import { uniqBy } from 'es-toolkit';

import { hasComparableUse } from './comparableUse';
import type { Equivalent, EquivalentReference, RankedPaint } from './equivalent';
import { collectEvidence, hasStatedEvidence } from './evidence';
import { findReason, getMaxUnstatedDeltaE } from './reason';
import { computeScore } from './score';
import { createTarget, type EquivalentsCatalog, type Target } from './target';
import type { Paint } from '../catalog/paint';
import { createSwatchLowerBound } from './swatchDeltaE';

const COMPARED_ATTRIBUTE_GROUPS = ['binder.', 'finish.'];

/** An attribute differs only if the reference's is known. A spray can always differs from a pot. */
function getDifferenceKeys({ use }: Target, paint: Paint): string[] {
  const knownGroups = COMPARED_ATTRIBUTE_GROUPS.filter(group =>
    use.attributeKeys.some(key => key.startsWith(group)),
  );
  return paint.attributeKeys.filter(
    key =>
      !use.attributeKeys.includes(key) &&
      (key === 'use.spray' || knownGroups.some(group => key.startsWith(group))),
  );
}

function getGrade(reason: RankedPaint['reason']): RankedPaint['grade'] {
  if (reason === null) return 'none';
  return reason.kind === 'similarColor' ? 'similar' : 'equivalent';
}

function ratePaint(target: Target, paint: Paint): RankedPaint {
  const evidence = collectEvidence(target, paint);
  const score = computeScore(evidence);
  const reason = findReason(target, paint, evidence, score);
  const differenceKeys = reason ? getDifferenceKeys(target, paint) : [];
  return { paint, grade: getGrade(reason), reason, score, differenceKeys };
}

function compareRankedPaints(first: RankedPaint, second: RankedPaint): number {
  return (
    Number(second.grade === 'equivalent') - Number(first.grade === 'equivalent') ||
    second.score - first.score ||
    first.differenceKeys.length - second.differenceKeys.length
  );
}

function rankCandidates(target: Target, candidates: readonly Paint[]): RankedPaint[] {
  const comparablePaints = candidates.filter(
    paint => paint.variantGroupId !== target.variantGroupId && hasComparableUse(target.use, paint),
  );
  return uniqBy(comparablePaints, paint => paint.variantGroupId)
    .map(paint => ratePaint(target, paint))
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
  return rankCandidates(createTarget(reference, catalog), candidates);
}

/** Returns the results of rankEquivalents that may be offered, without rating distant colors. */
export function findEquivalents(
  reference: EquivalentReference,
  candidates: readonly Paint[],
  catalog: EquivalentsCatalog,
): Equivalent[] {
  const target = createTarget(reference, catalog);
  const maxDeltaE = getMaxUnstatedDeltaE(target);
  const getLowerBound = target.lab ? createSwatchLowerBound(target.lab, target.use) : () => 0;
  const nearCandidates = candidates.filter(
    paint =>
      paint.lab === null ||
      getLowerBound(paint.lab) <= maxDeltaE ||
      hasStatedEvidence(target, paint),
  );
  return rankCandidates(target, nearCandidates).filter(
    (result): result is Equivalent => result.grade !== 'none',
  );
}

import { uniq } from 'es-toolkit';

import { groupByPart } from './planParts';
import type { Paint } from '../catalog/paint';
import type { PaintRequirement } from '../inventory/paintRequirement';
import { getIngredientPaints } from '../models/readiness';
import type { StashIndex } from '../models/stashIndex';

export interface PaintUsages {
  paint: Paint;
  /** The usage, or else the part, of each step with paint. */
  usages: string[];
}

/** Lists each paint that goes on the model once, in the order of the plan. */
export function listPaintUsages(
  steps: readonly PaintRequirement[],
  stash: StashIndex,
): PaintUsages[] {
  const entryByGroupId = new Map<string, PaintUsages>();
  for (const step of groupByPart(steps).flatMap(part => part.steps)) {
    for (const paint of getIngredientPaints(step, stash)) {
      const knownUsages = entryByGroupId.get(paint.variantGroupId)?.usages ?? [];
      const usages = uniq(knownUsages.concat(step.usage ?? step.part ?? []));
      entryByGroupId.set(paint.variantGroupId, { paint, usages });
    }
  }
  return Array.from(entryByGroupId.values());
}

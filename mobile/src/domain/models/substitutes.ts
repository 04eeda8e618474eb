import { sortBy, union, uniqBy } from 'es-toolkit';

import type { ResolvedComponent } from './readiness';
import type { StashIndex } from './stashIndex';
import type { Lab, Paint } from '../catalog/paint';
import { convertHexToLab } from '../color/convertColor';
import { getDeltaE, MAX_CLOSE_DELTA_E } from '../color/deltaE';
import { findNearestPaints } from '../color/nearestPaints';
import type { Model } from '../inventory/model';
import { getComponentKey } from '../inventory/paintRequirement';

export interface Substitute {
  paint: Paint;
  /** null when either color is unknown. */
  deltaE: number | null;
  sharedStandard: string | null;
  hasOtherBinder: boolean;
  isPreviousChoice: boolean;
}

/** The ids of the substitutes that the user accepted, by the paint id or standard replaced. */
export type SubstituteChoices = ReadonlyMap<string, readonly string[]>;

const MAX_NEAREST_COUNT = 8;

export function collectSubstituteChoices(models: readonly Model[]): SubstituteChoices {
  const choices = new Map<string, string[]>();
  for (const { components } of models.flatMap(model => model.requirements)) {
    for (const component of components) {
      if (component.substitutePaintId === null) continue;
      for (const key of union([getComponentKey(component)], component.paintIds)) {
        choices.set(key, union(choices.get(key) ?? [], [component.substitutePaintId]));
      }
    }
  }
  return choices;
}

/** A bare standard has its own reference color; a paint that carries it only approximates that. */
export function getTargetHex(
  { component, paint }: ResolvedComponent,
  stash: StashIndex,
): string | null {
  const { paintIds, standard } = component;
  const standardHex = paintIds.length === 0 && standard ? stash.getStandardHex(standard) : null;
  return standardHex ?? paint?.hex ?? null;
}

function findClosePaints(
  stash: StashIndex,
  targetLab: Lab,
  isIncluded: (paint: Paint) => boolean,
): Paint[] {
  const options = { maxResultCount: MAX_NEAREST_COUNT, maxDeltaE: MAX_CLOSE_DELTA_E, isIncluded };
  return findNearestPaints(stash.stashPaints, targetLab, options).map(match => match.paint);
}

/**
 * Returns the owned paints of the target's appearance category that share a standard with it or
 * are close to it. Previous choices come first, then shared standards, then the lowest ΔE.
 */
export function findSubstitutes(
  target: ResolvedComponent,
  stash: StashIndex,
  choices: SubstituteChoices,
): Substitute[] {
  const targetHex = getTargetHex(target, stash);
  const targetLab = targetHex === null ? null : convertHexToLab(targetHex);
  const targetStandards = [target.component.standard, ...(target.paint?.standards ?? [])];
  const targetBinder = target.component.paintIds.length > 0 ? target.paint?.binder : null;
  const chosenIds = choices.get(getComponentKey(target.component)) ?? [];

  const hasTargetAppearance = (paint: Paint): boolean =>
    paint.appearanceCategory === (target.paint?.appearanceCategory ?? 'opaque');
  const candidates = [
    ...chosenIds.flatMap(paintId => stash.getPaint(paintId) ?? []).filter(stash.isOwned),
    ...targetStandards.flatMap(standard => (standard ? stash.getOwnedWithStandard(standard) : [])),
    ...(targetLab ? findClosePaints(stash, targetLab, hasTargetAppearance) : []),
  ].filter(hasTargetAppearance);

  const substitutes = uniqBy(candidates, paint => paint.variantGroupId).map(paint => ({
    paint,
    deltaE: targetLab && paint.lab && getDeltaE(targetLab, paint.lab),
    sharedStandard: paint.standards.find(standard => targetStandards.includes(standard)) ?? null,
    hasOtherBinder: Boolean(targetBinder && paint.binder && paint.binder !== targetBinder),
    isPreviousChoice: chosenIds.includes(paint.id),
  }));
  return sortBy(substitutes, [
    substitute => !substitute.isPreviousChoice,
    substitute => substitute.sharedStandard === null,
    substitute => substitute.deltaE ?? Infinity,
  ]);
}

export function hasSubstitute(target: ResolvedComponent, stash: StashIndex): boolean {
  return target.status === 'missing' && findSubstitutes(target, stash, new Map()).length > 0;
}

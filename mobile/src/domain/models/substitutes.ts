import { sortBy, uniqBy } from 'es-toolkit';

import { type ComponentPaints, lookUpComponent, lookUpComponents } from './componentPaints';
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

const MAX_NEAREST_COUNT = 8;

function getColorKeys({ component, paints }: ComponentPaints): string[] {
  return paints.length > 0
    ? paints.map(paint => paint.variantGroupId)
    : [getComponentKey(component)];
}

/** The owned substitutes that the user accepted for the target's color in any of models. */
function findPreviousChoices(
  target: ResolvedComponent,
  stash: StashIndex,
  models: readonly Model[],
): Paint[] {
  const targetKeys = getColorKeys(lookUpComponent(target.component, stash.getPaint));
  const replacesTarget = (entry: ComponentPaints): boolean =>
    entry.substitute !== undefined && getColorKeys(entry).some(key => targetKeys.includes(key));
  return models
    .flatMap(model => lookUpComponents(model.requirements, stash.getPaint).filter(replacesTarget))
    .flatMap(({ substitute }) => substitute ?? [])
    .filter(stash.isOwned);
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
  models: readonly Model[],
): Substitute[] {
  const targetHex = getTargetHex(target, stash);
  const targetLab = targetHex === null ? null : convertHexToLab(targetHex);
  const targetStandards = [target.component.standard, ...(target.paint?.standards ?? [])];
  const { paints: alternatives } = lookUpComponent(target.component, stash.getPaint);
  const targetBinders = alternatives.flatMap(paint => paint.binder ?? []);
  const previousChoices = findPreviousChoices(target, stash, models);

  const hasTargetAppearance = (paint: Paint): boolean =>
    paint.appearanceCategory === (target.paint?.appearanceCategory ?? 'opaque');
  const candidates = [
    ...previousChoices,
    ...targetStandards.flatMap(standard => (standard ? stash.getOwnedWithStandard(standard) : [])),
    ...(targetLab ? findClosePaints(stash, targetLab, hasTargetAppearance) : []),
  ].filter(hasTargetAppearance);

  const substitutes = uniqBy(candidates, paint => paint.variantGroupId).map(paint => ({
    paint,
    deltaE: targetLab && paint.lab && getDeltaE(targetLab, paint.lab),
    sharedStandard: paint.standards.find(standard => targetStandards.includes(standard)) ?? null,
    hasOtherBinder:
      targetBinders.length > 0 && paint.binder !== null && !targetBinders.includes(paint.binder),
    isPreviousChoice: previousChoices.includes(paint),
  }));
  return sortBy(substitutes, [
    substitute => !substitute.isPreviousChoice,
    substitute => substitute.sharedStandard === null,
    substitute => substitute.deltaE ?? Infinity,
  ]);
}

export function hasSubstitute(target: ResolvedComponent, stash: StashIndex): boolean {
  return target.status === 'missing' && findSubstitutes(target, stash, []).length > 0;
}

import { uniqBy } from 'es-toolkit';

import { type ComponentPaints, lookUpComponent, lookUpComponents } from './componentPaints';
import type { StashIndex } from './stashIndex';
import type { Paint } from '../catalog/paint';
import type { Model } from '../inventory/model';
import {
  getComponentKey,
  type PaintRequirement,
  type RequirementComponent,
} from '../inventory/paintRequirement';

export interface ResolvedComponent {
  component: RequirementComponent;
  status: 'owned' | 'substituted' | 'missing';
  /** The owned alternative, or else the one to buy; undefined when the catalog has none. */
  paint: Paint | undefined;
  /** Set when status is substituted. */
  substitute: Paint | undefined;
}

export interface Readiness {
  /** A paint that several requirements use appears once. */
  components: ResolvedComponent[];
  missingComponents: ResolvedComponent[];
}

/** Finished and disposed models need no more paint. */
export function isActiveModel(model: Model): boolean {
  return model.status === 'planned' || model.status === 'building';
}

function selectPaint({ component, paints }: ComponentPaints, stash: StashIndex): Paint | undefined {
  if (component.paintIds.length === 0 && component.standard !== null) {
    return stash.selectPaintForStandard(component.standard);
  }
  if (paints.length === 1) return paints[0];
  return paints.find(stash.isOwned) ?? paints.find(stash.isOnToBuy) ?? paints[0];
}

function resolveEntry(entry: ComponentPaints, stash: StashIndex): ResolvedComponent {
  const { component, substitute } = entry;
  const paint = selectPaint(entry, stash);
  if (paint && stash.isOwned(paint)) {
    return { component, status: 'owned', paint, substitute: undefined };
  }
  return substitute && stash.isOwned(substitute)
    ? { component, status: 'substituted', paint, substitute }
    : { component, status: 'missing', paint, substitute: undefined };
}

export function resolveComponent(
  component: RequirementComponent,
  stash: StashIndex,
): ResolvedComponent {
  return resolveEntry(lookUpComponent(component, stash.getPaint), stash);
}

/** The paints other than resolved.paint that the component names. */
export function getAlternativePaints(resolved: ResolvedComponent, stash: StashIndex): Paint[] {
  const { paints } = lookUpComponent(resolved.component, stash.getPaint);
  return paints.filter(paint => paint.id !== resolved.paint?.id);
}

function getPaintKey({ paint, component }: ResolvedComponent): string {
  return paint?.variantGroupId ?? getComponentKey(component);
}

/** A paint is missing as long as one of its uses has no substitute. */
export function getMissingComponents(
  requirements: readonly PaintRequirement[],
  stash: StashIndex,
): ResolvedComponent[] {
  const missingComponents: ResolvedComponent[] = [];
  const missingKeys: string[] = [];
  for (const entry of lookUpComponents(requirements, stash.getPaint)) {
    const resolved = resolveEntry(entry, stash);
    if (resolved.status !== 'missing') continue;
    const key = getPaintKey(resolved);
    if (missingKeys.includes(key)) continue;
    missingKeys.push(key);
    missingComponents.push(resolved);
  }
  return missingComponents;
}

export function hasMissingPaint(
  requirements: readonly PaintRequirement[],
  stash: StashIndex,
): boolean {
  return lookUpComponents(requirements, stash.getPaint).some(
    entry => resolveEntry(entry, stash).status === 'missing',
  );
}

export function getReadiness(
  requirements: readonly PaintRequirement[],
  stash: StashIndex,
): Readiness {
  const components = lookUpComponents(requirements, stash.getPaint).map(entry =>
    resolveEntry(entry, stash),
  );
  return {
    components: uniqBy(components, getPaintKey),
    missingComponents: getMissingComponents(requirements, stash),
  };
}

/** The paints that the model will be painted with: an accepted substitute replaces its original. */
export function getPaintsInUse({ components }: Readiness): Paint[] {
  return components.flatMap(({ paint, substitute }) => substitute ?? paint ?? []);
}

export function getMissingPaints({ missingComponents }: Readiness): Paint[] {
  return missingComponents.flatMap(({ paint }) => paint ?? []);
}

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

function selectPaint(component: RequirementComponent, stash: StashIndex): Paint | undefined {
  const { paintIds, standard } = component;
  if (paintIds.length === 0) {
    return standard === null ? undefined : stash.selectPaintForStandard(standard);
  }
  const paints = paintIds.flatMap(paintId => stash.getPaint(paintId) ?? []);
  return paints.find(stash.isOwned) ?? paints.find(stash.isOnToBuy) ?? paints[0];
}

export function resolveComponent(
  component: RequirementComponent,
  stash: StashIndex,
): ResolvedComponent {
  const paint = selectPaint(component, stash);
  if (paint && stash.isOwned(paint)) {
    return { component, status: 'owned', paint, substitute: undefined };
  }
  const { substitutePaintId } = component;
  const substitute = substitutePaintId === null ? undefined : stash.getPaint(substitutePaintId);
  return substitute && stash.isOwned(substitute)
    ? { component, status: 'substituted', paint, substitute }
    : { component, status: 'missing', paint, substitute: undefined };
}

/** The paints other than resolved.paint that the component names. */
export function getAlternativePaints(resolved: ResolvedComponent, stash: StashIndex): Paint[] {
  return resolved.component.paintIds
    .flatMap(paintId => stash.getPaint(paintId) ?? [])
    .filter(paint => paint.id !== resolved.paint?.id);
}

export function getReadiness(
  requirements: readonly PaintRequirement[],
  stash: StashIndex,
): Readiness {
  const componentByKey = new Map<string, ResolvedComponent>();
  for (const requirement of requirements) {
    for (const component of requirement.components) {
      const resolved = resolveComponent(component, stash);
      const key = resolved.paint?.variantGroupId ?? getComponentKey(component);
      // A paint is missing as long as one of its uses has no substitute.
      if (resolved.status === 'missing' || !componentByKey.has(key)) {
        componentByKey.set(key, resolved);
      }
    }
  }
  const components = Array.from(componentByKey.values());
  return { components, missingComponents: components.filter(({ status }) => status === 'missing') };
}

/** The paints that the model will be painted with: an accepted substitute replaces its original. */
export function getPaintsInUse({ components }: Readiness): Paint[] {
  return components.flatMap(({ paint, substitute }) => substitute ?? paint ?? []);
}

export function getMissingPaints({ missingComponents }: Readiness): Paint[] {
  return missingComponents.flatMap(({ paint }) => paint ?? []);
}

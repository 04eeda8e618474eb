import type { PaintLookup } from './stashIndex';
import type { Paint } from '../catalog/paint';
import type { PaintRequirement, RequirementComponent } from '../inventory/paintRequirement';
import { memoizeByReferencePair } from '../memoizeByReference';

/** A component with the paints that its ids name. Ids that the catalog lacks are left out. */
export interface ComponentPaints {
  component: RequirementComponent;
  paints: Paint[];
  substitute: Paint | undefined;
}

export function lookUpComponent(
  component: RequirementComponent,
  getPaint: PaintLookup,
): ComponentPaints {
  const { paintIds, substitutePaintId } = component;
  return {
    component,
    paints: paintIds.flatMap(paintId => getPaint(paintId) ?? []),
    substitute: substitutePaintId === null ? undefined : getPaint(substitutePaintId),
  };
}

/** Cached, because each change to the stash evaluates the requirements of every model again. */
export const lookUpComponents = memoizeByReferencePair(
  (requirements: readonly PaintRequirement[], getPaint: PaintLookup): ComponentPaints[] =>
    requirements
      .flatMap(requirement => requirement.components)
      .map(component => lookUpComponent(component, getPaint)),
);

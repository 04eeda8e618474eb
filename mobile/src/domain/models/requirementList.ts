import { compact, differenceBy, uniqBy } from 'es-toolkit';

import type { InventoryEdit } from '../inventory/applyEdit';
import { findFieldChanges } from '../inventory/fieldChanges';
import {
  getComponentKey,
  MAX_USAGE_LENGTH,
  type PaintRequirement,
  type RequirementComponent,
} from '../inventory/paintRequirement';

function getRecipeKey(components: readonly RequirementComponent[]): string {
  return components.map(component => `${component.parts} ${getComponentKey(component)}`).join('\n');
}

function getRecipeAndUsageKey(requirement: PaintRequirement): string {
  return `${getRecipeKey(requirement.components)}\n${requirement.usage ?? ''}`;
}

export function includesComponents(
  requirements: readonly PaintRequirement[],
  components: readonly RequirementComponent[],
): boolean {
  const recipeKey = getRecipeKey(components);
  return requirements.some(requirement => getRecipeKey(requirement.components) === recipeKey);
}

/** Appends each addition unless its paints are already listed and it names no new usage. */
export function appendRequirements(
  requirements: readonly PaintRequirement[],
  additions: readonly PaintRequirement[],
): PaintRequirement[] {
  const listedKeys = new Set(
    requirements.flatMap(requirement => [
      getRecipeAndUsageKey(requirement),
      getRecipeAndUsageKey({ ...requirement, usage: null }),
    ]),
  );
  const newRequirements = uniqBy(additions, getRecipeAndUsageKey).filter(
    addition => !listedKeys.has(getRecipeAndUsageKey(addition)),
  );
  return [...requirements, ...newRequirements];
}

function requiresOnly({ components }: PaintRequirement, componentKey: string): boolean {
  return components.every(
    ({ paintIds, standard }) => paintIds.includes(componentKey) || standard === componentKey,
  );
}

/**
 * Gives the components of addition to each requirement for replacedKey, a paint id or a standard.
 * Appends addition if there is no such requirement.
 */
export function replaceOrAppendRequirement(
  requirements: readonly PaintRequirement[],
  addition: PaintRequirement,
  replacedKey: string | undefined,
): PaintRequirement[] {
  const isReplaced = (requirement: PaintRequirement): boolean =>
    replacedKey !== undefined && requiresOnly(requirement, replacedKey);
  if (!requirements.some(isReplaced)) return [...requirements, addition];

  return requirements.map(requirement => {
    if (!isReplaced(requirement)) return requirement;
    const usage = compact([requirement.usage, addition.usage]).join(' · ');
    return { ...addition, id: requirement.id, usage: usage.slice(0, MAX_USAGE_LENGTH) || null };
  });
}

/** Sets the substitute in every requirement that uses the color, including mixes. */
export function setSubstitute(
  requirements: readonly PaintRequirement[],
  componentKey: string,
  substitutePaintId: string | null,
): PaintRequirement[] {
  return requirements.map(requirement => ({
    ...requirement,
    components: requirement.components.map(component =>
      getComponentKey(component) === componentKey ? { ...component, substitutePaintId } : component,
    ),
  }));
}

/** Returns the edits that turn previousRequirements into requirements. */
export function createRequirementEdits(
  modelId: string,
  previousRequirements: readonly PaintRequirement[],
  requirements: readonly PaintRequirement[],
): InventoryEdit[] {
  const previousById = new Map(previousRequirements.map(previous => [previous.id, previous]));
  const removed = differenceBy(previousRequirements, requirements, ({ id }) => id);
  const addedRequirements = requirements.filter(({ id }) => !previousById.has(id));
  const edits: InventoryEdit[] = [];

  if (removed.length > 0) {
    const requirementIds = removed.map(({ id }) => id);
    edits.push({ type: 'removeRequirements', modelId, requirementIds, previous: removed });
  }
  if (addedRequirements.length > 0) {
    edits.push({ type: 'addRequirements', modelId, requirements: addedRequirements });
  }
  for (const { id, ...fields } of requirements) {
    const previous = previousById.get(id);
    const changes = previous && findFieldChanges(previous, fields)?.changes;
    if (!changes) continue;
    edits.push({ type: 'updateRequirement', modelId, requirementId: id, changes, previous });
  }
  return edits;
}

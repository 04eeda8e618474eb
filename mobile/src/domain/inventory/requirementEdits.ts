import { isEqual, unionBy } from 'es-toolkit';
import { z } from 'zod';

import { idSchema } from './fields';
import type { Inventory } from './inventory';
import { updateModel } from './modelEdits';
import { type PaintRequirement, paintRequirementSchema } from './paintRequirement';

export const requirementEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('addRequirements'),
    modelId: idSchema,
    requirements: z.array(paintRequirementSchema),
  }),
  z.object({
    type: z.literal('updateRequirement'),
    modelId: idSchema,
    requirementId: idSchema,
    changes: paintRequirementSchema.omit({ id: true }).partial(),
    /** The requirement as the user saw it. It is added again if another device removed it. */
    previous: paintRequirementSchema.nullable().default(null),
  }),
  z.object({
    type: z.literal('removeRequirements'),
    modelId: idSchema,
    requirementIds: z.array(idSchema),
    /** The requirements as the user saw them. One that another device has changed stays. */
    previous: z.array(paintRequirementSchema).default([]),
  }),
]);
type RequirementEdit = z.infer<typeof requirementEditSchema>;

export function isRemovalSkipped(
  requirement: PaintRequirement,
  { previous }: Extract<RequirementEdit, { type: 'removeRequirements' }>,
): boolean {
  return previous.some(seen => seen.id === requirement.id && !isEqual(seen, requirement));
}

function editRequirements(
  requirements: PaintRequirement[],
  edit: RequirementEdit,
): PaintRequirement[] {
  switch (edit.type) {
    case 'addRequirements':
      return unionBy(requirements, edit.requirements, requirement => requirement.id);
    case 'updateRequirement':
      return unionBy(requirements, edit.previous ? [edit.previous] : [], ({ id }) => id).map(
        requirement =>
          requirement.id === edit.requirementId ? { ...requirement, ...edit.changes } : requirement,
      );
    case 'removeRequirements':
      return requirements.filter(
        requirement =>
          !edit.requirementIds.includes(requirement.id) || isRemovalSkipped(requirement, edit),
      );
  }
}

export function applyRequirementEdit(
  inventory: Inventory,
  edit: RequirementEdit,
  editedAt: string,
): Inventory {
  return updateModel(inventory, edit.modelId, editedAt, model => ({
    requirements: editRequirements(model.requirements, edit),
  }));
}

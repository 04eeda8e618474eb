import { unionBy } from 'es-toolkit';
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
  }),
  z.object({
    type: z.literal('removeRequirements'),
    modelId: idSchema,
    requirementIds: z.array(idSchema),
  }),
]);
type RequirementEdit = z.infer<typeof requirementEditSchema>;

function editRequirements(
  requirements: PaintRequirement[],
  edit: RequirementEdit,
): PaintRequirement[] {
  switch (edit.type) {
    case 'addRequirements':
      return unionBy(requirements, edit.requirements, requirement => requirement.id);
    case 'updateRequirement':
      return requirements.map(requirement =>
        requirement.id === edit.requirementId ? { ...requirement, ...edit.changes } : requirement,
      );
    case 'removeRequirements':
      return requirements.filter(requirement => !edit.requirementIds.includes(requirement.id));
  }
}

export function applyRequirementEdit(
  inventory: Inventory,
  edit: RequirementEdit,
  editedAt: string,
): Inventory {
  return updateModel(inventory, edit.modelId, editedAt, model => ({
    requirements: editRequirements(model.requirements, edit),
    deletedAt: edit.type === 'addRequirements' ? null : model.deletedAt,
  }));
}

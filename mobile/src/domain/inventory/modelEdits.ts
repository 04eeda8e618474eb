import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { createFieldChangesShape } from './fieldChanges';
import { idSchema, MAX_NOTES_LENGTH, NEW_RECORD_FIELDS } from './fields';
import type { Inventory } from './inventory';
import { mergeText } from './mergeText';
import { DEFAULT_MODEL_FIELDS, type Model, modelFieldsSchema } from './model';
import { paintRequirementSchema } from './paintRequirement';
import { updateRecord } from './recordChanges';
import { type Shop, shopSchema } from '../shops/shop';

const notesSchema = z.string().max(MAX_NOTES_LENGTH);

const newModelSchema = modelFieldsSchema.partial().extend({
  id: idSchema,
  name: modelFieldsSchema.shape.name,
  notes: notesSchema.optional(),
  requirements: z.array(paintRequirementSchema).optional(),
});
export type NewModel = z.infer<typeof newModelSchema>;

export const modelEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createModels'), models: z.array(newModelSchema) }),
  z.object({
    type: z.literal('updateModel'),
    modelId: idSchema,
    ...createFieldChangesShape(modelFieldsSchema.partial()),
  }),
  z.object({
    type: z.literal('setModelNotes'),
    modelId: idSchema,
    notes: notesSchema,
    previousNotes: z.string(),
  }),
  z.object({ type: z.literal('recordShopCorrections'), shops: z.array(shopSchema) }),
]);

export function updateModel(
  inventory: Inventory,
  modelId: string,
  editedAt: string,
  getChanges: (model: Model) => Partial<Model>,
): Inventory {
  return updateRecord(
    inventory,
    { collectionName: 'models', recordId: modelId },
    editedAt,
    getChanges,
  );
}

function createModels(inventory: Inventory, newModels: NewModel[], editedAt: string): Inventory {
  const models = { ...inventory.models };
  for (const newModel of newModels) {
    models[newModel.id] ??= {
      ...DEFAULT_MODEL_FIELDS,
      notes: '',
      requirements: [],
      ...newModel,
      createdAt: editedAt,
      updatedAt: editedAt,
      ...NEW_RECORD_FIELDS,
    };
  }
  return { ...inventory, models };
}

/** Not a change by the user, so revision, updatedAt and deletedAt stay. */
function recordShopCorrections(inventory: Inventory, shops: Shop[]): Inventory {
  const models = mapValues(inventory.models, model => {
    const shop = shops.find(({ id }) => id === model.shop?.id);
    return shop ? { ...model, shop } : model;
  });
  return { ...inventory, models };
}

export function applyModelEdit(
  inventory: Inventory,
  edit: z.infer<typeof modelEditSchema>,
  editedAt: string,
): Inventory {
  switch (edit.type) {
    case 'createModels':
      return createModels(inventory, edit.models, editedAt);
    case 'updateModel':
      return updateModel(inventory, edit.modelId, editedAt, () => edit.changes);
    case 'recordShopCorrections':
      return recordShopCorrections(inventory, edit.shops);
    case 'setModelNotes':
      return updateModel(inventory, edit.modelId, editedAt, model => ({
        notes: mergeText({
          storedText: model.notes,
          previousText: edit.previousNotes,
          editedText: edit.notes,
        }),
      }));
  }
}

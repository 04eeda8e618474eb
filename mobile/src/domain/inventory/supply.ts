import { z } from 'zod';

import { createFieldChangesShape } from './fieldChanges';
import { deletableRecordSchema, idSchema, NEW_RECORD_FIELDS, timestampSchema } from './fields';
import type { Inventory } from './inventory';
import { INLINE_SEPARATOR, mergeTextField } from './mergeText';
import { saveRecords, updateRecord } from './recordChanges';

/** The limit for typed text. A stored text can exceed it after mergeText kept two versions. */
export const MAX_SUPPLY_LENGTH = 200;

const supplyFieldsSchema = z.object({
  text: z.string().min(1),
  quantity: z.int().min(1),
  isBought: z.boolean(),
});

/** An item on To-buy that is not a paint, such as glue. */
export const supplySchema = deletableRecordSchema.extend({
  ...supplyFieldsSchema.shape,
  createdAt: timestampSchema,
});
export type Supply = z.infer<typeof supplySchema>;

export const supplyEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('addSupply'),
    supply: supplySchema.pick({ id: true, text: true, quantity: true }),
  }),
  z.object({
    type: z.literal('updateSupply'),
    supplyId: idSchema,
    ...createFieldChangesShape(supplyFieldsSchema.partial()),
  }),
]);

export function applySupplyEdit(
  inventory: Inventory,
  edit: z.infer<typeof supplyEditSchema>,
  editedAt: string,
): Inventory {
  if (edit.type === 'addSupply') {
    const supply = { ...edit.supply, ...NEW_RECORD_FIELDS, isBought: false, createdAt: editedAt };
    return saveRecords(inventory, 'supplies', [supply], editedAt);
  }
  const key = { collectionName: 'supplies', recordId: edit.supplyId } as const;
  return updateRecord(inventory, key, editedAt, supply => ({
    ...edit.changes,
    text: mergeTextField(supply.text, edit, INLINE_SEPARATOR),
  }));
}

import { z } from 'zod';

import { createFieldChangesShape } from './fieldChanges';
import { deletableRecordSchema, idSchema, NEW_RECORD_FIELDS, timestampSchema } from './fields';
import type { Inventory } from './inventory';
import { INLINE_SEPARATOR, mergeTextField } from './mergeText';
import { saveRecords, updateRecord } from './recordChanges';

export const MAX_TODO_LENGTH = 500;

export const todoItemSchema = deletableRecordSchema.extend({
  modelId: idSchema,
  /** Can exceed MAX_TODO_LENGTH after mergeText kept two versions. */
  text: z.string().min(1),
  isDone: z.boolean(),
  createdAt: timestampSchema,
});
export type TodoItem = z.infer<typeof todoItemSchema>;

const textSchema = z.string().min(1).max(MAX_TODO_LENGTH);
const todoFieldsSchema = todoItemSchema.pick({ text: true, isDone: true });

export const todoEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('addTodoItem'),
    item: z.object({ id: idSchema, modelId: idSchema, text: textSchema }),
  }),
  z.object({
    type: z.literal('updateTodoItem'),
    itemId: idSchema,
    ...createFieldChangesShape(todoFieldsSchema.partial()),
  }),
]);

export function applyTodoEdit(
  inventory: Inventory,
  edit: z.infer<typeof todoEditSchema>,
  editedAt: string,
): Inventory {
  if (edit.type === 'addTodoItem') {
    const item = { ...edit.item, ...NEW_RECORD_FIELDS, isDone: false, createdAt: editedAt };
    return saveRecords(inventory, 'todoItems', [item], editedAt);
  }
  const key = { collectionName: 'todoItems', recordId: edit.itemId } as const;
  return updateRecord(inventory, key, editedAt, item => ({
    ...edit.changes,
    text: mergeTextField(item.text, edit, INLINE_SEPARATOR),
  }));
}

import { z } from 'zod';

import { deletableRecordSchema, idSchema, NEW_RECORD_FIELDS, timestampSchema } from './fields';
import type { Inventory } from './inventory';
import { undeleteModel } from './modelEdits';
import { omitRecord } from './records';

export const MAX_TODO_LENGTH = 500;

export const todoItemSchema = deletableRecordSchema.extend({
  modelId: idSchema,
  text: z.string().min(1).max(MAX_TODO_LENGTH),
  isDone: z.boolean(),
  createdAt: timestampSchema,
});
export type TodoItem = z.infer<typeof todoItemSchema>;

export const todoEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('addTodoItem'),
    item: todoItemSchema.pick({ id: true, modelId: true, text: true }),
  }),
  z.object({
    type: z.literal('updateTodoItem'),
    itemId: idSchema,
    changes: todoItemSchema.pick({ text: true, isDone: true }).partial(),
  }),
  z.object({ type: z.literal('deleteTodoItem'), itemId: idSchema }),
]);

function saveTodoItem(inventory: Inventory, item: TodoItem): Inventory {
  return { ...inventory, todoItems: { ...inventory.todoItems, [item.id]: item } };
}

export function applyTodoEdit(
  inventory: Inventory,
  edit: z.infer<typeof todoEditSchema>,
  editedAt: string,
): Inventory {
  switch (edit.type) {
    case 'addTodoItem': {
      const item = { ...edit.item, ...NEW_RECORD_FIELDS, isDone: false, createdAt: editedAt };
      return saveTodoItem(undeleteModel(inventory, item.modelId, editedAt), item);
    }
    case 'updateTodoItem': {
      const item = inventory.todoItems[edit.itemId];
      return item ? saveTodoItem(inventory, { ...item, ...edit.changes }) : inventory;
    }
    case 'deleteTodoItem':
      return { ...inventory, todoItems: omitRecord(inventory.todoItems, edit.itemId) };
  }
}

import { difference } from 'es-toolkit';
import { z } from 'zod';

import {
  deletableRecordSchema,
  idSchema,
  NEW_RECORD_FIELDS,
  paintIdsSchema,
  timestampSchema,
} from './fields';
import type { Inventory } from './inventory';
import { appendMissingIds } from './records';

export const MAX_LIST_NAME_LENGTH = 60;
export const STASH_LIST_ID = 'stash';
export const TO_BUY_LIST_ID = 'toBuy';

const listNameSchema = z.string().min(1).max(MAX_LIST_NAME_LENGTH);

export const colorListSchema = deletableRecordSchema.extend({
  name: listNameSchema,
  paintIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type ColorList = z.infer<typeof colorListSchema>;

export const listEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createList'), listId: idSchema, name: listNameSchema }),
  z.object({ type: z.literal('renameList'), listId: idSchema, name: listNameSchema }),
  z.object({ type: z.literal('deleteList'), listId: idSchema }),
  z.object({ type: z.literal('addPaintsToList'), listId: idSchema, paintIds: paintIdsSchema }),
  z.object({ type: z.literal('removePaintsFromList'), listId: idSchema, paintIds: paintIdsSchema }),
  z.object({
    type: z.literal('movePaintInList'),
    /** The id of a ColorList, STASH_LIST_ID or TO_BUY_LIST_ID. */
    listId: idSchema,
    paintId: idSchema,
    toIndex: z.int().min(0),
  }),
]);

function updateList(
  inventory: Inventory,
  listId: string,
  getChanges: (list: ColorList) => Partial<ColorList>,
): Inventory {
  const list = inventory.lists[listId];
  if (!list) return inventory;
  return {
    ...inventory,
    lists: { ...inventory.lists, [listId]: { ...list, ...getChanges(list) } },
  };
}

function movePaint(
  inventory: Inventory,
  listId: string,
  paintId: string,
  toIndex: number,
): Inventory {
  const reorderIds = (paintIds: string[]): string[] => {
    if (!paintIds.includes(paintId)) return paintIds;
    const reorderedIds = paintIds.filter(id => id !== paintId);
    reorderedIds.splice(toIndex, 0, paintId);
    return reorderedIds;
  };
  switch (listId) {
    case STASH_LIST_ID:
      return { ...inventory, stashPaintIds: reorderIds(inventory.stashPaintIds) };
    case TO_BUY_LIST_ID:
      return { ...inventory, toBuyPaintIds: reorderIds(inventory.toBuyPaintIds) };
    default:
      return updateList(inventory, listId, list => ({ paintIds: reorderIds(list.paintIds) }));
  }
}

export function applyListEdit(
  inventory: Inventory,
  edit: z.infer<typeof listEditSchema>,
  editedAt: string,
): Inventory {
  const { listId } = edit;
  switch (edit.type) {
    case 'createList': {
      if (inventory.lists[listId]) return inventory;
      const list = {
        id: listId,
        name: edit.name,
        paintIds: [],
        createdAt: editedAt,
        ...NEW_RECORD_FIELDS,
      };
      return { ...inventory, lists: { ...inventory.lists, [listId]: list } };
    }
    case 'renameList':
      return updateList(inventory, listId, () => ({ name: edit.name }));
    case 'deleteList':
      return updateList(inventory, listId, () => ({ deletedAt: editedAt }));
    case 'addPaintsToList':
      return updateList(inventory, listId, list => ({
        paintIds: appendMissingIds(list.paintIds, edit.paintIds),
        deletedAt: null,
      }));
    case 'removePaintsFromList':
      return updateList(inventory, listId, list => ({
        paintIds: difference(list.paintIds, edit.paintIds),
      }));
    case 'movePaintInList':
      return movePaint(inventory, listId, edit.paintId, edit.toIndex);
  }
}

import { difference } from 'es-toolkit';
import { z } from 'zod';

import { appendMissingIds } from './appendMissingIds';
import { setRecords } from './deletableRecord';
import {
  deletableRecordSchema,
  idSchema,
  NEW_RECORD_FIELDS,
  paintIdsSchema,
  timestampSchema,
} from './fields';
import type { Inventory } from './inventory';
import { updateRecord } from './recordChanges';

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
  z.object({
    type: z.literal('renameList'),
    listId: idSchema,
    name: listNameSchema,
    previous: z.object({ name: listNameSchema.optional() }).default({}),
  }),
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

function movePaint(paintIds: string[], paintId: string, toIndex: number): string[] {
  if (!paintIds.includes(paintId)) return paintIds;
  const reorderedIds = paintIds.filter(id => id !== paintId);
  reorderedIds.splice(toIndex, 0, paintId);
  return reorderedIds;
}

export function applyListEdit(
  inventory: Inventory,
  edit: z.infer<typeof listEditSchema>,
  editedAt: string,
): Inventory {
  const { listId } = edit;
  const updateList = (getChanges: (list: ColorList) => Partial<ColorList>): Inventory =>
    updateRecord(inventory, { collectionName: 'lists', recordId: listId }, editedAt, getChanges);

  switch (edit.type) {
    case 'createList': {
      if (inventory.lists[listId]) return inventory;
      const list = { id: listId, name: edit.name, paintIds: [], createdAt: editedAt };
      return setRecords(inventory, 'lists', [{ ...list, ...NEW_RECORD_FIELDS }]);
    }
    case 'renameList':
      return updateList(() => ({ name: edit.name }));
    case 'addPaintsToList':
      return updateList(list => ({ paintIds: appendMissingIds(list.paintIds, edit.paintIds) }));
    case 'removePaintsFromList':
      return updateList(list => ({ paintIds: difference(list.paintIds, edit.paintIds) }));
    case 'movePaintInList': {
      const reorderIds = (ids: string[]): string[] => movePaint(ids, edit.paintId, edit.toIndex);
      if (listId === STASH_LIST_ID)
        return { ...inventory, stashPaintIds: reorderIds(inventory.stashPaintIds) };
      if (listId === TO_BUY_LIST_ID)
        return { ...inventory, toBuyPaintIds: reorderIds(inventory.toBuyPaintIds) };
      return updateList(list => ({ paintIds: reorderIds(list.paintIds) }));
    }
  }
}

import { z } from 'zod';

import type { InventoryEdit } from './applyEdit';
import {
  COLLECTION_NAMES,
  type DeletableRecord,
  getRecord,
  type RecordKey,
  setRecords,
} from './deletableRecord';
import { deleteDependents } from './dependents';
import { expectedRevisionSchema as expectedRevision, idSchema } from './fields';
import type { Inventory } from './inventory';

export const deleteEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('deleteModel'), modelId: idSchema, expectedRevision }),
  z.object({ type: z.literal('deleteList'), listId: idSchema, expectedRevision }),
  z.object({ type: z.literal('deleteCustomPaint'), paintId: idSchema, expectedRevision }),
  z.object({ type: z.literal('deleteDiaryEntry'), entryId: idSchema, expectedRevision }),
  z.object({ type: z.literal('deleteTodoItem'), itemId: idSchema, expectedRevision }),
  z.object({ type: z.literal('deleteSavedSearch'), searchId: idSchema, expectedRevision }),
  z.object({ type: z.literal('deleteSupply'), supplyId: idSchema, expectedRevision }),
  z.object({
    type: z.literal('removeAttachments'),
    attachmentIds: z.array(idSchema),
    /** Applies to each attachment. */
    expectedRevision,
  }),
]);

export const restoreRecordEditSchema = z.object({
  type: z.literal('restoreRecord'),
  collectionName: z.enum(COLLECTION_NAMES),
  recordId: idSchema,
});

type DeletingEdit = Extract<InventoryEdit, { expectedRevision: unknown }>;

export function getDeletedKeys(edit: DeletingEdit): RecordKey[] {
  switch (edit.type) {
    case 'deleteModel':
      return [{ collectionName: 'models', recordId: edit.modelId }];
    case 'deleteList':
      return [{ collectionName: 'lists', recordId: edit.listId }];
    case 'deleteCustomPaint':
      return [{ collectionName: 'customPaints', recordId: edit.paintId }];
    case 'deleteDiaryEntry':
      return [{ collectionName: 'diaryEntries', recordId: edit.entryId }];
    case 'deleteTodoItem':
      return [{ collectionName: 'todoItems', recordId: edit.itemId }];
    case 'deleteSavedSearch':
      return [{ collectionName: 'savedSearches', recordId: edit.searchId }];
    case 'deleteSupply':
      return [{ collectionName: 'supplies', recordId: edit.supplyId }];
    case 'removeAttachments':
      return edit.attachmentIds.map(recordId => ({ collectionName: 'attachments', recordId }));
    case 'replaceAttachment':
      return [{ collectionName: 'attachments', recordId: edit.attachment.id }];
  }
}

/** True if record has a change that the deleting user had not seen, so that it stays. */
export function isDeletionSkipped(record: DeletableRecord, edit: DeletingEdit): boolean {
  return (
    record.deletedAt === null && record.revision !== (edit.expectedRevision ?? record.revision)
  );
}

export function applyDeleteEdit(
  inventory: Inventory,
  edit: DeletingEdit,
  editedAt: string,
): Inventory {
  let result = inventory;
  for (const key of getDeletedKeys(edit)) {
    const record = getRecord(result, key);
    if (record?.deletedAt !== null || isDeletionSkipped(record, edit)) continue;
    result = setRecords(result, key.collectionName, [{ ...record, deletedAt: editedAt }]);
    result = deleteDependents(result, key);
  }
  return result;
}

import {
  COLLECTION_NAMES,
  getCollection,
  getRecords,
  isRecordDeleted,
  setRecords,
} from './deletableRecord';
import { findDroppedRecords, reinsertDroppedRecords } from './droppedRecords';
import type { Inventory } from './inventory';
import { markChanged } from './recordChanges';

/** Returns the inventory that replaces current when the user restores backup. */
export function restoreInventory(
  current: Inventory,
  backup: Inventory,
  editedAt: string,
): Inventory {
  // A deletion that was reversed since is not repeated, because it would remove files from the drive.
  const undeletedKeys = COLLECTION_NAMES.flatMap(collectionName =>
    getRecords(current, collectionName)
      .filter(record => getCollection(backup, collectionName)[record.id]?.deletedAt)
      .filter(record => !isRecordDeleted(current, record))
      .map(record => ({ collectionName, recordId: record.id })),
  );
  let result = markChanged(backup, undeletedKeys, editedAt);
  // A revision never decreases, or another device's pending deletion could match it by accident.
  for (const name of COLLECTION_NAMES) {
    const olderRecords = getRecords(result, name).flatMap(record => {
      const currentRevision = getCollection(current, name)[record.id]?.revision ?? 0;
      return record.revision < currentRevision ? { ...record, revision: currentRevision + 1 } : [];
    });
    result = setRecords(result, name, olderRecords);
  }
  return reinsertDroppedRecords(result, findDroppedRecords(result, current));
}

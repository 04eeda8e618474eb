import { COLLECTION_NAMES, getRecords, setRecords } from './deletableRecord';
import { dropRecords } from './deletedRecords';
import type { Inventory } from './inventory';

/** Returns the inventory that replaces current when the user restores backup. */
export function restoreInventory(current: Inventory, backup: Inventory): Inventory {
  // A deletion that was reversed since is not repeated, because it would remove files from the drive.
  let result = dropRecords(
    backup,
    (record, name) => record.deletedAt !== null && current[name][record.id]?.deletedAt === null,
  );
  // A revision never decreases, or another device's pending deletion could match it by accident.
  for (const name of COLLECTION_NAMES) {
    const olderRecords = getRecords(result, name).flatMap(record => {
      const currentRevision = current[name][record.id]?.revision ?? 0;
      return record.revision < currentRevision ? { ...record, revision: currentRevision + 1 } : [];
    });
    result = setRecords(result, name, olderRecords);
  }
  return result;
}

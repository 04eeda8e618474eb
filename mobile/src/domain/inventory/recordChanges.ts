import { uniq } from 'es-toolkit';

import {
  COLLECTION_NAMES,
  type CollectionName,
  type DeletableRecord,
  getParentKeys,
  getRecord,
  type RecordKey,
  setRecords,
} from './deletableRecord';
import { restoreDependents } from './dependents';
import type { Inventory } from './inventory';

function incrementRevision(record: DeletableRecord, editedAt: string): DeletableRecord {
  const changedRecord = { ...record, revision: record.revision + 1, deletedAt: null };
  delete changedRecord.isUndone;
  return 'updatedAt' in changedRecord ? { ...changedRecord, updatedAt: editedAt } : changedRecord;
}

/** Increments revision and clears deletedAt, on each record of keys and on its parents. */
export function markChanged(
  inventory: Inventory,
  keys: readonly RecordKey[],
  editedAt: string,
): Inventory {
  if (keys.length === 0) return inventory;
  const parentKeys = keys.flatMap(key => getRecord(inventory, key) ?? []).flatMap(getParentKeys);
  const allKeys = keys.concat(parentKeys);
  let result = allKeys.reduce(restoreDependents, inventory);
  for (const collectionName of COLLECTION_NAMES) {
    const records = allKeys
      .filter(key => key.collectionName === collectionName)
      .flatMap(key => getRecord(result, key) ?? []);
    const changedRecords = uniq(records).map(record => incrementRevision(record, editedAt));
    result = setRecords(result, collectionName, changedRecords);
  }
  return result;
}

/** Stores records that the user created or changed. */
export function saveRecords<Name extends CollectionName>(
  inventory: Inventory,
  collectionName: Name,
  records: readonly DeletableRecord<Name>[],
  editedAt: string,
): Inventory {
  const keys = records.map(record => ({ collectionName, recordId: record.id }));
  return markChanged(setRecords(inventory, collectionName, records), keys, editedAt);
}

export function updateRecord<Name extends CollectionName>(
  inventory: Inventory,
  key: RecordKey<Name>,
  editedAt: string,
  getChanges: (record: DeletableRecord<Name>) => Partial<DeletableRecord<Name>>,
): Inventory {
  const record = getRecord(inventory, key);
  if (!record) return inventory;
  const changedRecord = { ...record, ...getChanges(record) };
  return saveRecords(inventory, key.collectionName, [changedRecord], editedAt);
}

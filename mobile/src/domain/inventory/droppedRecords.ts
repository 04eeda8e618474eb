import {
  COLLECTION_NAMES,
  type CollectionName,
  type DeletableRecord,
  getCollection,
  getRecords,
  setRecords,
} from './deletableRecord';
import { EMPTY_INVENTORY, type Inventory } from './inventory';

/**
 * The deletedAt of a record that a restore or a purge dropped from the snapshot. Such a record is not
 * listed anywhere, and it is purged before each upload unless an edit has undeleted it.
 */
export const DROPPED_TIME = new Date(0).toISOString();

function findMissingRecords(
  inventory: Inventory,
  otherInventory: Inventory,
  name: CollectionName,
): DeletableRecord[] {
  const collection = getCollection(inventory, name);
  if (collection === otherInventory[name]) return [];
  return getRecords(otherInventory, name).filter(({ id }) => !(id in collection));
}

/** Returns an inventory with only the records of olderInventory that inventory lacks, as deleted. */
export function findDroppedRecords(inventory: Inventory, olderInventory: Inventory): Inventory {
  // The records of a dropped model stay as they were, so that they return with it.
  const markDropped = (record: DeletableRecord): DeletableRecord =>
    'modelId' in record && !(record.modelId in inventory.models)
      ? record
      : { ...record, deletedAt: DROPPED_TIME };

  let result = EMPTY_INVENTORY;
  for (const name of COLLECTION_NAMES) {
    const records = findMissingRecords(inventory, olderInventory, name);
    result = setRecords(result, name, records.map(markDropped));
  }
  return result;
}

/** Adds each of droppedRecords that inventory still lacks. */
export function reinsertDroppedRecords(inventory: Inventory, droppedRecords: Inventory): Inventory {
  let result = inventory;
  for (const name of COLLECTION_NAMES) {
    result = setRecords(result, name, findMissingRecords(inventory, droppedRecords, name));
  }
  return result;
}

import dayjs from 'dayjs';
import { omit, once } from 'es-toolkit';

import {
  COLLECTION_NAMES,
  type CollectionName,
  type DeletableRecord,
  getCollection,
  getParentKeys,
  getRecord,
  getRecords,
  setRecords,
} from './deletableRecord';
import type { Inventory } from './inventory';
import { getRequiredPaintIds } from './paintRequirement';

type RecordPredicate = (record: DeletableRecord, collectionName: CollectionName) => boolean;

/** How long deleted or replaced data can be brought back. The server keeps versions as long. */
export const RETENTION_DAY_COUNT = 30;
const EXPIRED_DELETION_TIME = new Date(0).toISOString();

/** A record whose deletedAt is earlier than the result can no longer be restored. */
export function getRetentionStartTime(nowMs: number): string {
  return dayjs(nowMs).subtract(RETENTION_DAY_COUNT, 'day').toISOString();
}

/** Removes the matching records and their children. An unaffected collection keeps its reference. */
export function dropRecords(inventory: Inventory, isDropped: RecordPredicate): Inventory {
  const hasDroppedParent = (record: DeletableRecord): boolean =>
    getParentKeys(record).some(key => {
      const parent = getRecord(inventory, key);
      return parent !== undefined && isDropped(parent, key.collectionName);
    });
  const hasMatch = COLLECTION_NAMES.some(name =>
    getRecords(inventory, name).some(record => isDropped(record, name)),
  );
  if (!hasMatch) return inventory;

  let result = inventory;
  for (const name of COLLECTION_NAMES) {
    const droppedIds = getRecords(inventory, name)
      .filter(record => isDropped(record, name) || hasDroppedParent(record))
      .map(record => record.id);
    if (droppedIds.length > 0)
      result = { ...result, [name]: omit(getCollection(inventory, name), droppedIds) };
  }
  return result;
}

/**
 * Drops each record that was deleted more than RETENTION_DAY_COUNT days ago. A custom paint stays
 * while a model requires it, since the requirement would lose its name.
 */
export function purgeDeletedRecords(inventory: Inventory, nowMs: number): Inventory {
  const startTime = getRetentionStartTime(nowMs);
  const getRequiredIds = once(() => {
    const requirements = Object.values(inventory.models).flatMap(model => model.requirements);
    return new Set(getRequiredPaintIds(requirements));
  });
  return dropRecords(
    inventory,
    ({ id, deletedAt }) => deletedAt !== null && deletedAt < startTime && !getRequiredIds().has(id),
  );
}

/**
 * Adds back, as deleted, each record of olderInventory that inventory has dropped. A pending edit
 * that changes such a record undeletes it; purgeDeletedRecords drops the others again.
 */
export function reinsertDroppedRecords(inventory: Inventory, olderInventory: Inventory): Inventory {
  // The records of a dropped model stay as they were, so that they return with it.
  const markExpired = (record: DeletableRecord): DeletableRecord =>
    'modelId' in record && !(record.modelId in inventory.models)
      ? record
      : { ...record, deletedAt: EXPIRED_DELETION_TIME };

  let result = inventory;
  for (const name of COLLECTION_NAMES) {
    if (getCollection(inventory, name) === getCollection(olderInventory, name)) continue;
    const dropped = getRecords(olderInventory, name).filter(
      ({ id }) => !(id in getCollection(inventory, name)),
    );
    result = setRecords(result, name, dropped.map(markExpired));
  }
  return result;
}

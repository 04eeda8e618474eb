import dayjs from 'dayjs';
import { mapValues, pickBy } from 'es-toolkit';

import type { Inventory } from './inventory';

type ModelRecords = Pick<Inventory, 'models' | 'diaryEntries' | 'todoItems' | 'attachments'>;

/** How long deleted or replaced data can be brought back. The server keeps versions as long. */
export const RETENTION_DAY_COUNT = 30;
const EXPIRED_DELETION_TIME = new Date(0).toISOString();

function filterRecords<T>(
  records: Record<string, T>,
  predicate: (record: T) => boolean,
): Record<string, T> {
  return pickBy(records, predicate) as Record<string, T>;
}

function pickModelRecords(
  inventory: Inventory,
  isPicked: (modelId: string) => boolean,
): ModelRecords {
  return {
    models: filterRecords(inventory.models, model => isPicked(model.id)),
    diaryEntries: filterRecords(inventory.diaryEntries, entry => isPicked(entry.modelId)),
    todoItems: filterRecords(inventory.todoItems, item => isPicked(item.modelId)),
    attachments: filterRecords(inventory.attachments, attachment => isPicked(attachment.modelId)),
  };
}

/** Drops each list and model that was deleted more than RETENTION_DAY_COUNT days ago. */
export function purgeDeletedRecords(inventory: Inventory, nowMs: number): Inventory {
  const cutoffTime = dayjs(nowMs).subtract(RETENTION_DAY_COUNT, 'day').toISOString();
  const isRetained = (record?: { deletedAt: string | null }): boolean =>
    !record?.deletedAt || record.deletedAt >= cutoffTime;
  const { lists, models } = inventory;
  if ([...Object.values(lists), ...Object.values(models)].every(isRetained)) return inventory;
  return {
    ...inventory,
    ...pickModelRecords(inventory, modelId => isRetained(models[modelId])),
    lists: filterRecords(lists, isRetained),
  };
}

function markDeleted<T>(records: Record<string, T>): Record<string, T> {
  return mapValues(records, record => ({ ...record, deletedAt: EXPIRED_DELETION_TIME }));
}

/**
 * Adds back, as deleted, each list and model of olderInventory that inventory has dropped. A pending
 * edit that adds content to such a record undeletes it; purgeDeletedRecords drops the others again.
 */
export function reinsertDroppedRecords(inventory: Inventory, olderInventory: Inventory): Inventory {
  const lists = { ...markDeleted(olderInventory.lists), ...inventory.lists };
  const isDropped = (modelId: string): boolean => !(modelId in inventory.models);
  if (!Object.keys(olderInventory.models).some(isDropped)) return { ...inventory, lists };
  const dropped = pickModelRecords(olderInventory, isDropped);
  return {
    ...inventory,
    lists,
    models: { ...inventory.models, ...markDeleted(dropped.models) },
    diaryEntries: { ...dropped.diaryEntries, ...inventory.diaryEntries },
    todoItems: { ...dropped.todoItems, ...inventory.todoItems },
    attachments: { ...dropped.attachments, ...inventory.attachments },
  };
}

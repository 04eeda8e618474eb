import dayjs from 'dayjs';
import { clamp, orderBy } from 'es-toolkit';

import { type CollectionName, type DeletableRecord, getRecords } from './deletableRecord';
import { getRetentionStartTime, RETENTION_DAY_COUNT } from './deletedRecords';
import type { Inventory } from './inventory';
import type { Model } from './model';

export interface RecentDeletion {
  collectionName: CollectionName;
  record: DeletableRecord;
  /** The model that record belongs to. If it is deleted too, restoring record restores it. */
  model: Model | undefined;
  remainingDayCount: number;
}

function isDeletedWithDiaryEntry(inventory: Inventory, record: DeletableRecord): boolean {
  if (!('diaryEntryId' in record) || record.diaryEntryId === null) return false;
  return inventory.diaryEntries[record.diaryEntryId]?.deletedAt === record.deletedAt;
}

/** Returns the records that the user deleted and can still restore, the latest deletion first. */
export function getRecentDeletions(
  inventory: Inventory,
  collectionName: CollectionName,
  nowMs: number,
): RecentDeletion[] {
  const startTime = getRetentionStartTime(nowMs);
  const records = getRecords(inventory, collectionName)
    .filter(({ deletedAt, isUndone }) => deletedAt !== null && deletedAt >= startTime && !isUndone)
    .filter(record => !isDeletedWithDiaryEntry(inventory, record));
  return orderBy(records, ['deletedAt'], ['desc']).map(record => {
    const dayCount = Math.ceil(dayjs(record.deletedAt).diff(startTime, 'day', true));
    return {
      collectionName,
      record,
      model: 'modelId' in record ? inventory.models[record.modelId] : undefined,
      remainingDayCount: clamp(dayCount, 1, RETENTION_DAY_COUNT),
    };
  });
}

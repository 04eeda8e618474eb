import { isEqual, omit } from 'es-toolkit';

import { type CollectionName, getRecords, isRecordDeleted } from './deletableRecord';
import type { Inventory } from './inventory';
import type { JsonObject } from './jsonChange';
import { getPaintState } from './paintState';
import { getModels } from './selectors';

/** The id of each item, with the content that the user sees of it. */
type Items = [id: string, content: unknown][];

function getRecordItems(inventory: Inventory, collectionName: CollectionName): Items {
  // Notes are compared as items of their own.
  const getContent = (record: JsonObject): JsonObject =>
    omit(record, ['revision', 'updatedAt', 'notes']);
  return getRecords(inventory, collectionName)
    .filter(record => !isRecordDeleted(inventory, record))
    .map(record => [record.id, getContent(record)]);
}

function getItems(inventory: Inventory, category: Category): Items {
  switch (category) {
    case 'stash':
      return inventory.stashPaintIds.map(paintId => [
        paintId,
        omit(getPaintState(inventory, paintId), [
          'toBuy',
          'toBuyQuantity',
          'isQuantityKept',
          'updatedAt',
        ]),
      ]);
    case 'toBuy':
      return inventory.toBuyPaintIds.map(paintId => [paintId, null]);
    case 'notes':
      return getModels(inventory)
        .filter(model => model.notes !== '')
        .map(model => [model.id, model.notes]);
    default:
      return getRecordItems(inventory, category);
  }
}

const CATEGORIES = [
  'stash',
  'toBuy',
  'supplies',
  'lists',
  'customPaints',
  'models',
  'notes',
  'diaryEntries',
  'todoItems',
  'attachments',
] as const;
type Category = (typeof CATEGORIES)[number];

/** What restoring a backup does to the items of one category. */
export interface CategoryComparison {
  category: Category;
  backupCount: number;
  currentCount: number;
  addedCount: number;
  changedCount: number;
  removedCount: number;
}

/** Omits the categories that are empty in both inventories. */
export function compareInventories(current: Inventory, backup: Inventory): CategoryComparison[] {
  return CATEGORIES.map(category => {
    const currentItems = new Map(getItems(current, category));
    const backupItems = getItems(backup, category);
    const sharedItems = backupItems.filter(([id]) => currentItems.has(id));
    const changedItems = sharedItems.filter(([id, item]) => !isEqual(item, currentItems.get(id)));
    return {
      category,
      backupCount: backupItems.length,
      currentCount: currentItems.size,
      addedCount: backupItems.length - sharedItems.length,
      changedCount: changedItems.length,
      removedCount: currentItems.size - sharedItems.length,
    };
  }).filter(({ backupCount, currentCount }) => backupCount + currentCount > 0);
}

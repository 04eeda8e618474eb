import { keyBy } from 'es-toolkit';

import type { Inventory } from './inventory';

export const COLLECTION_NAMES = [
  'models',
  'lists',
  'customPaints',
  'diaryEntries',
  'todoItems',
  'attachments',
  'savedSearches',
  'supplies',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** The first line, up to 40 code points. */
const EXCERPT_PATTERN = /^.{0,40}/u;

/** A deleted record stays in its collection, with deletedAt set, until it is purged. */
export type DeletableRecord<Name extends CollectionName = CollectionName> =
  Required<Inventory>[Name][string];

export interface RecordKey<Name extends CollectionName = CollectionName> {
  collectionName: Name;
  recordId: string;
}

const EMPTY_COLLECTION = {};

/** inventory.supplies is absent until its first record. */
export function getCollection(
  inventory: Inventory,
  collectionName: CollectionName,
): Record<string, DeletableRecord> {
  return inventory[collectionName] ?? EMPTY_COLLECTION;
}

export function getRecord<Name extends CollectionName>(
  inventory: Inventory,
  { collectionName, recordId }: RecordKey<Name>,
): DeletableRecord<Name> | undefined {
  return getCollection(inventory, collectionName)[recordId] as DeletableRecord<Name> | undefined;
}

export function getRecords(
  inventory: Inventory,
  collectionName: CollectionName,
): DeletableRecord[] {
  return Object.values(getCollection(inventory, collectionName));
}

/** Stores records as they are. A user's change goes through saveRecords or updateRecord instead. */
export function setRecords<Name extends CollectionName>(
  inventory: Inventory,
  collectionName: Name,
  records: readonly DeletableRecord<Name>[],
): Inventory {
  if (records.length === 0) return inventory;
  const collection = {
    ...getCollection(inventory, collectionName),
    ...keyBy(records, record => record.id),
  };
  return { ...inventory, [collectionName]: collection };
}

/** Returns the model that record belongs to and, for a diary photo, its entry. */
export function getParentKeys(record: DeletableRecord): RecordKey[] {
  const keys: RecordKey[] = [];
  if ('modelId' in record) keys.push({ collectionName: 'models', recordId: record.modelId });
  if ('diaryEntryId' in record && record.diaryEntryId !== null) {
    keys.push({ collectionName: 'diaryEntries', recordId: record.diaryEntryId });
  }
  return keys;
}

/** True if the user deleted record or its model. The photos of a diary entry are deleted with it. */
export function isRecordDeleted(
  { models }: Pick<Inventory, 'models'>,
  record: DeletableRecord,
): boolean {
  if (record.deletedAt !== null) return true;
  return 'modelId' in record && Boolean(models[record.modelId]?.deletedAt);
}

/** The text by which the user knows record. It is empty for a diary entry that has only photos. */
export function getRecordName(record: DeletableRecord): string {
  if ('name' in record) return record.name;
  if ('fileName' in record) return record.fileName;
  const excerpt = EXCERPT_PATTERN.exec(record.text)?.[0] ?? '';
  return excerpt === record.text ? excerpt : `${excerpt.trimEnd()}…`;
}

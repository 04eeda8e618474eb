import { appendMissingIds } from './appendMissingIds';
import type { CustomPaintRecord } from './customPaint';
import { type RecordKey, setRecords } from './deletableRecord';
import type { Inventory } from './inventory';
import { mapPaintIds } from './paintReferences';

/** A photo that was deleted before its entry has another deletedAt, and keeps it. */
function replacePhotosDeletedAt(
  inventory: Inventory,
  entryId: string,
  { from, to }: Record<'from' | 'to', string | null>,
): Inventory {
  if (from === to) return inventory;
  const photos = Object.values(inventory.attachments)
    .filter(photo => photo.diaryEntryId === entryId && photo.deletedAt === from)
    .map(photo => ({ ...photo, deletedAt: to }));
  return setRecords(inventory, 'attachments', photos);
}

function removePaintReferences(inventory: Inventory, paint: CustomPaintRecord): Inventory {
  const { lists, paintIdByBarcode, paintStates } = inventory;
  const removedReferences = {
    state: paintStates[paint.id] ?? null,
    listIds: Object.keys(lists).filter(listId => lists[listId]?.paintIds.includes(paint.id)),
    barcodes: Object.keys(paintIdByBarcode).filter(code => paintIdByBarcode[code] === paint.id),
  };
  const unreferenced = mapPaintIds(inventory, paintId => (paintId === paint.id ? null : paintId));
  return setRecords(unreferenced, 'customPaints', [{ ...paint, removedReferences }]);
}

function restorePaintReferences(
  inventory: Inventory,
  { removedReferences, ...paint }: CustomPaintRecord,
): Inventory {
  if (!removedReferences) return inventory;
  const { state, listIds, barcodes } = removedReferences;
  const { paintIdByBarcode, paintStates, stashPaintIds, toBuyPaintIds } = inventory;
  const appendPaint = (paintIds: string[]): string[] => appendMissingIds(paintIds, [paint.id]);
  const lists = listIds
    .flatMap(listId => inventory.lists[listId] ?? [])
    .map(list => ({ ...list, paintIds: appendPaint(list.paintIds) }));
  const barcodeLinks = Object.fromEntries(barcodes.map(barcode => [barcode, paint.id]));
  return {
    ...setRecords(setRecords(inventory, 'lists', lists), 'customPaints', [paint]),
    paintStates: state ? { ...paintStates, [paint.id]: state } : paintStates,
    stashPaintIds: state?.owned ? appendPaint(stashPaintIds) : stashPaintIds,
    toBuyPaintIds: state?.toBuy ? appendPaint(toBuyPaintIds) : toBuyPaintIds,
    paintIdByBarcode: { ...barcodeLinks, ...paintIdByBarcode },
  };
}

/**
 * Removes what goes with a record that was just deleted: a diary entry's photos, or a custom
 * paint's stock, list entries and barcodes.
 */
export function deleteDependents(
  inventory: Inventory,
  { collectionName, recordId }: RecordKey,
): Inventory {
  const entry = collectionName === 'diaryEntries' && inventory.diaryEntries[recordId];
  if (entry)
    return replacePhotosDeletedAt(inventory, recordId, { from: null, to: entry.deletedAt });
  const paint = collectionName === 'customPaints' && inventory.customPaints[recordId];
  return paint ? removePaintReferences(inventory, paint) : inventory;
}

/** Reverses deleteDependents for a record whose deletedAt is about to be cleared. */
export function restoreDependents(
  inventory: Inventory,
  { collectionName, recordId }: RecordKey,
): Inventory {
  const entry = collectionName === 'diaryEntries' && inventory.diaryEntries[recordId];
  if (entry)
    return replacePhotosDeletedAt(inventory, recordId, { from: entry.deletedAt, to: null });
  const paint = collectionName === 'customPaints' && inventory.customPaints[recordId];
  return paint ? restorePaintReferences(inventory, paint) : inventory;
}

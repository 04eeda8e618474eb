import { isEqual } from 'es-toolkit';

import type { InventoryAdapters } from './inventoryStorage';
import { EMPTY_INVENTORY, type Inventory, inventorySchema } from '../../domain/inventory/inventory';
import { parseVersionedJson } from '../../domain/inventory/storedFormat';

/** Stores the result of findDroppedRecords, which the edits of an earlier launch can need. */
interface DroppedRecordFile {
  readRecords(): Promise<Inventory>;
  writeRecords(droppedRecords: Inventory): Promise<void>;
}

export function createDroppedRecordFile(
  { fileStore, logger }: InventoryAdapters,
  path: string,
): DroppedRecordFile {
  let storedRecords = EMPTY_INVENTORY;
  return {
    async readRecords() {
      const text = await fileStore.readText(path);
      const result = text === null ? null : parseVersionedJson(inventorySchema, text);
      if (result?.status === 'unreadable') logger.logError('parseDroppedRecords', result.cause);
      storedRecords = result?.status === 'valid' ? result.value : EMPTY_INVENTORY;
      return storedRecords;
    },
    async writeRecords(droppedRecords) {
      if (isEqual(droppedRecords, storedRecords)) return;
      await fileStore.writeText(path, JSON.stringify(droppedRecords));
      storedRecords = droppedRecords;
    },
  };
}

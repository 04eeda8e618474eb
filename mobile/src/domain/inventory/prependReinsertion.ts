import { applyEdits, type InventoryEdit } from './applyEdit';
import { getCollection } from './deletableRecord';
import { dropRecords, reinsertDroppedRecords } from './deletedRecords';
import type { Inventory } from './inventory';
import { createInverseEdit } from './inverseEdit';

/**
 * Completes the edits of an editor that opened on initialInventory. If a restore or a purge has since
 * dropped a record that they change, the result first adds that record back.
 */
export function prependReinsertion(
  edits: InventoryEdit[],
  initialInventory: Inventory,
  inventory: Inventory,
): InventoryEdit[] {
  const withDropped = reinsertDroppedRecords(inventory, initialInventory);
  if (withDropped === inventory) return edits;
  const edited = applyEdits(withDropped, edits, new Date(0).toISOString());
  const withChanged = dropRecords(
    withDropped,
    ({ id }, name) =>
      !(id in getCollection(inventory, name)) &&
      getCollection(edited, name)[id]?.deletedAt !== null,
  );
  return [createInverseEdit(withChanged, inventory), ...edits];
}

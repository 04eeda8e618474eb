import { buildCatalog } from './buildCatalog';
import { buildInventory, editInventory } from './buildInventory';
import { buildPaint } from './buildPaint';
import type { InventoryEdit } from '../src/domain/inventory/applyEdit';
import type { Inventory } from '../src/domain/inventory/inventory';
import { type Ownership, selectOwnership } from '../src/domain/ownership/ownership';

export const SMALL_POT = buildPaint({ id: 'small' });
export const LARGE_POT = buildPaint({ id: 'large', variantGroupId: 'small', volumeMl: 23 });
export const OTHER_PAINT = buildPaint({ id: 'other', code: 'X-7', name: 'Red' });
export const groupCatalog = buildCatalog([SMALL_POT, LARGE_POT, OTHER_PAINT]);

export function getOwnership(inventory: Inventory): Ownership {
  return selectOwnership(groupCatalog, inventory);
}

/** Builds an inventory that owns each key of stockByPaintId. */
export function buildStash(
  stockByPaintId: Record<string, object>,
  ...edits: InventoryEdit[]
): Inventory {
  const stockEdits = Object.entries(stockByPaintId).flatMap(([paintId, changes]) => [
    { type: 'setPaintsOwned', paintIds: [paintId], owned: true },
    { type: 'updatePaintStock', paintIds: [paintId], changes, previous: {} },
  ]);
  return buildInventory(...stockEdits, ...edits);
}

export function applyPlan(
  inventory: Inventory,
  planEdits: (ownership: Ownership) => InventoryEdit[],
): Inventory {
  return editInventory(inventory, ...planEdits(getOwnership(inventory)));
}

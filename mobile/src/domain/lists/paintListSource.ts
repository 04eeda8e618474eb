import type { InventoryEdit } from '../inventory/applyEdit';
import type { Inventory } from '../inventory/inventory';
import { getFavoritePaintIds } from '../inventory/selectors';

export type PaintListSource =
  { kind: 'stash' | 'toBuy' | 'favorites' } | { kind: 'list'; listId: string };

export const NO_PAINT_IDS: readonly string[] = [];

export function getListedPaintIds(
  inventory: Inventory,
  source: PaintListSource,
): readonly string[] {
  switch (source.kind) {
    case 'stash':
      return inventory.stashPaintIds;
    case 'toBuy':
      return inventory.toBuyPaintIds;
    case 'favorites':
      return getFavoritePaintIds(inventory);
    case 'list':
      return inventory.lists[source.listId]?.paintIds ?? NO_PAINT_IDS;
  }
}

/** Creates the edit that adds paintIds to source, or removes them when isMember is false. */
export function createMembershipEdit(
  source: PaintListSource,
  paintIds: readonly string[],
  isMember: boolean,
): InventoryEdit {
  switch (source.kind) {
    case 'stash':
      return { type: 'setPaintsOwned', paintIds, owned: isMember };
    case 'toBuy':
      return { type: 'setPaintsToBuy', paintIds, toBuy: isMember };
    case 'favorites':
      return { type: 'setPaintsFavorite', paintIds, favorite: isMember };
    case 'list':
      return {
        type: isMember ? 'addPaintsToList' : 'removePaintsFromList',
        listId: source.listId,
        paintIds,
      };
  }
}

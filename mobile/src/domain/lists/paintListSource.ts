import type { Paint } from '../catalog/paint';
import type { InventoryEdit } from '../inventory/applyEdit';
import type { Inventory } from '../inventory/inventory';
import { getFavoritePaintIds } from '../inventory/selectors';
import type { Ownership } from '../ownership/ownership';
import { planFavoriteEdits, planOwnedEdits, planToBuyEdits } from '../ownership/ownershipEdits';

export type PaintListSource =
  { kind: 'stash' | 'toBuy' | 'favorites' } | { kind: 'list'; listId: string };

export const NO_PAINT_IDS: readonly string[] = [];

/** The stored ids, which can include several variants of one paint. */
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

/** Returns the edits that add paints to source, or that remove all their variants from it. */
export function planMembershipEdits(
  ownership: Ownership,
  source: PaintListSource,
  paints: readonly Paint[],
  isMember: boolean,
): InventoryEdit[] {
  switch (source.kind) {
    case 'stash':
      return planOwnedEdits(ownership, paints, isMember);
    case 'toBuy':
      return planToBuyEdits(ownership, paints, isMember);
    case 'favorites':
      return planFavoriteEdits(ownership, paints, isMember);
    case 'list': {
      const { listId } = source;
      if (isMember) {
        return [{ type: 'addPaintsToList', listId, paintIds: paints.map(paint => paint.id) }];
      }
      const paintIds = paints.flatMap(ownership.getVariantStates).map(state => state.paintId);
      return [{ type: 'removePaintsFromList', listId, paintIds }];
    }
  }
}

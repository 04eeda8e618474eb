import type { InventoryEdit } from '../../domain/inventory/applyEdit';
import type { PaintListSource } from '../../navigation/routes';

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

import { sumBy } from 'es-toolkit';

import type { InventoryEdit } from './applyEdit';
import { isRestoreEdit, type QueuedEdit } from './queuedEdit';

type VersionKind = 'beforeImport' | 'beforeRemoval' | 'beforeRestore';

/** A model or a list counts as many items, because its content goes with it. */
function countRemovedItems(edit: InventoryEdit): number {
  switch (edit.type) {
    case 'deleteModel':
    case 'deleteList':
      return Infinity;
    case 'setPaintsOwned':
      return edit.owned ? 0 : edit.paintIds.length;
    case 'setPaintsToBuy':
      return edit.toBuy ? 0 : edit.paintIds.length;
    case 'setPaintsFavorite':
      return edit.favorite ? 0 : edit.paintIds.length;
    case 'removePaintsFromList':
      return edit.paintIds.length;
    case 'removeRequirements':
      return edit.requirementIds.length;
    case 'removeAttachments':
      return edit.attachmentIds.length;
    default:
      return 0;
  }
}

/** The kind of version that keeps the state before queuedEdit; null for an ordinary edit. */
export function getVersionKind(queuedEdit: QueuedEdit): VersionKind | null {
  if (isRestoreEdit(queuedEdit)) return 'beforeRestore';
  if (queuedEdit.isImport) return 'beforeImport';
  return sumBy(queuedEdit.edits, countRemovedItems) > 1 ? 'beforeRemoval' : null;
}

import { useState } from 'react';

import { useDispatchEdit } from './useDispatchEdit';
import { useInitialInventory } from './useInitialInventory';
import type { InventoryEdit } from '../../domain/inventory/applyEdit';
import { prependReinsertion } from '../../domain/inventory/prependReinsertion';
import type { DispatchOptions } from '../../services/inventory/inventoryService';
import { useAccountServices } from '../../store/services';

interface EditCommit {
  /** Disable the controls while true: a repeated edit would replace Undo with an empty one. */
  isCommitting: boolean;
  commitEdit: (edits: InventoryEdit[], undoMessage?: string) => Promise<void>;
}

/** For the edit that closes a screen. isCommitting stays true once the edit is stored. */
export function useCommitEdit(onStored: () => void, options?: DispatchOptions): EditCommit {
  const dispatchEdit = useDispatchEdit();
  const inventoryStore = useAccountServices().inventory.store;
  const initialInventory = useInitialInventory();
  const [isCommitting, setIsCommitting] = useState(false);

  async function commitEdit(edits: InventoryEdit[], undoMessage?: string): Promise<void> {
    setIsCommitting(true);
    const completeEdits = prependReinsertion(
      edits,
      initialInventory,
      inventoryStore.getState().inventory,
    );
    if (await dispatchEdit(completeEdits, { ...options, undoMessage })) onStored();
    else setIsCommitting(false);
  }

  return { isCommitting, commitEdit };
}

import { useState } from 'react';

import { type EditOptions, useDispatchEdit } from './useDispatchEdit';
import type { InventoryEdit } from '../../domain/inventory/applyEdit';

interface EditCommit {
  /** Disable the controls while true: a repeated edit would replace Undo with an empty one. */
  isCommitting: boolean;
  commitEdit: (edits: InventoryEdit[], undoMessage?: string) => Promise<void>;
}

/** For the edit that closes a screen. isCommitting stays true once the edit is stored. */
export function useCommitEdit(onStored: () => void, options?: EditOptions): EditCommit {
  const dispatchEdit = useDispatchEdit();
  const [isCommitting, setIsCommitting] = useState(false);

  async function commitEdit(edits: InventoryEdit[], undoMessage?: string): Promise<void> {
    setIsCommitting(true);
    if (await dispatchEdit(edits, { ...options, undoMessage })) onStored();
    else setIsCommitting(false);
  }

  return { isCommitting, commitEdit };
}

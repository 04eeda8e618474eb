import { useState } from 'react';

import type { InventoryEdit } from '../../domain/inventory/applyEdit';
import { useDispatchEdit } from '../../hooks/useDispatchEdit';

interface ImportCommit {
  isCommitting: boolean;
  commitImport: (edits: InventoryEdit[], undoMessage: string) => Promise<void>;
}

export function useCommitImport(onImported: () => void): ImportCommit {
  const dispatchEdit = useDispatchEdit();
  const [isCommitting, setIsCommitting] = useState(false);

  async function commitImport(edits: InventoryEdit[], undoMessage: string): Promise<void> {
    setIsCommitting(true);
    if (await dispatchEdit(edits, { undoMessage })) onImported();
    else setIsCommitting(false);
  }

  return { isCommitting, commitImport };
}

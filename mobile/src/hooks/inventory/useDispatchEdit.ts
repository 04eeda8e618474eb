import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/primitives';
import type { InventoryEdit } from '../../domain/inventory/applyEdit';
import type { DispatchOptions } from '../../services/inventory/inventoryService';
import { useAccountServices } from '../../store/services';

/**
 * Applies the edits at once, as one action. Resolves with false if they were not stored; the user
 * has then seen the Paywall or an error. undoMessage shows a toast with Undo.
 */
type DispatchEdit = (
  edits: InventoryEdit | readonly InventoryEdit[],
  options?: DispatchOptions & { undoMessage?: string },
) => Promise<boolean>;

export function useDispatchEdit(): DispatchEdit {
  const { t } = useTranslation();
  const { inventory } = useAccountServices();

  return useCallback<DispatchEdit>(
    async function dispatchEdit(edits, { undoMessage, ...options } = {}) {
      const result = await inventory.dispatchEdit([edits].flat(), options);
      if (result.status === 'invalid') showToast(t('sync.editInvalid'), { isError: true });
      if (result.status === 'writeFailed') showToast(t('sync.editNotStored'), { isError: true });
      if (result.status === 'stored' && undoMessage !== undefined) {
        showToast(undoMessage, { onUndo: () => dispatchEdit(result.getInverseEdit()) });
      }
      return result.status === 'stored';
    },
    [inventory, t],
  );
}

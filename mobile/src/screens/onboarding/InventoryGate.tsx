import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, MessageScreen } from '../../components/primitives';
import { useInventoryStore } from '../../store/inventoryStore';

/** Renders children once the account's stored inventory has been read. */
export function InventoryGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const loadStatus = useInventoryStore(state => state.loadStatus);
  const loadInventory = useInventoryStore(state => state.loadInventory);
  if (loadStatus === 'loaded') return children;
  return (
    <MessageScreen>
      {loadStatus === 'failed' && (
        <ErrorState
          title={t('onboarding.inventoryError.title')}
          message={t('onboarding.inventoryError.message')}
          onRetry={loadInventory}
        />
      )}
    </MessageScreen>
  );
}

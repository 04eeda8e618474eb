import { useState } from 'react';

import type { Inventory } from '../../domain/inventory/inventory';
import { useAccountStores } from '../../store/storeContext';

/** The inventory when the component mounted. An editor compares its form with this version. */
export function useInitialInventory(): Inventory {
  const { inventory } = useAccountStores();
  const [initialInventory] = useState(() => inventory.getState().inventory);
  return initialInventory;
}

import { useState } from 'react';

import type { Inventory } from '../../domain/inventory/inventory';
import { useAccountServices } from '../../store/services';

/** The inventory when the component mounted. An editor compares its form with this version. */
export function useInitialInventory(): Inventory {
  const { inventory } = useAccountServices();
  const [initialInventory] = useState(() => inventory.store.getState().inventory);
  return initialInventory;
}

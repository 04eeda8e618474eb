import { useShallow } from 'zustand/react/shallow';

import { getPaintState } from '../../domain/inventory/paintState';
import { useInventoryStore } from '../../store/inventoryStore';

export function useLowStockPaintIds(): readonly string[] {
  return useInventoryStore(
    useShallow(({ inventory }) =>
      inventory.stashPaintIds.filter(paintId => getPaintState(inventory, paintId).isLowStock),
    ),
  );
}

import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { Supply } from '../../domain/inventory/supply';
import { useInventoryStore } from '../../store/services';

/** Oldest first. */
export function useSupplies(): Supply[] {
  const records = useInventoryStore(state => state.inventory.supplies);
  return useMemo(() => {
    const supplies = Object.values(records ?? {}).filter(supply => supply.deletedAt === null);
    return sortBy(supplies, ['createdAt']);
  }, [records]);
}

export function useSuppliesToBuy(): Supply[] {
  return useSupplies().filter(supply => !supply.isBought);
}

import type { Paint } from '../../domain/catalog/paint';
import { getPaintState } from '../../domain/inventory/paintState';
import { useInventoryStore } from '../../store/services';

export function useOwnedCount(paints: readonly Paint[]): number {
  return useInventoryStore(
    ({ inventory }) => paints.filter(paint => getPaintState(inventory, paint.id).owned).length,
  );
}

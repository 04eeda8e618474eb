import { pick } from 'es-toolkit';
import { useStore, type StoreApi } from 'zustand';

import { createServiceStore } from './createServiceStore';
import { useAccountStores } from './storeContext';
import { getPaintState, type PaintState } from '../domain/inventory/paintState';
import type { InventoryService, InventoryState } from '../services/inventory/inventoryService';

/** Components dispatch through useDispatchEdit, which also reports a failure and offers Undo. */
type InventoryStoreState = InventoryState &
  Pick<InventoryService, 'dispatchEdit' | 'loadInventory'>;

export type InventoryStore = StoreApi<InventoryStoreState>;

export function createInventoryStore(service: InventoryService): InventoryStore {
  return createServiceStore(service, pick(service, ['dispatchEdit', 'loadInventory']));
}

export function useInventoryStore<Value>(selector: (state: InventoryStoreState) => Value): Value {
  return useStore(useAccountStores().inventory, selector);
}

export function usePaintState(paintId: string): PaintState {
  return useInventoryStore(state => getPaintState(state.inventory, paintId));
}

import { createStore, useStore, type StoreApi } from 'zustand';

import { useStores } from './storeContext';
import type { Shop } from '../domain/shops/shop';
import type { ShopService } from '../services/shops/shopService';

interface ShopState {
  shopsById: Record<string, Shop>;
  /** A failed refresh leaves a loaded directory in place, so `failed` means that there is none. */
  status: 'loading' | 'loaded' | 'failed';
  refreshShops: () => Promise<void>;
}

export type ShopStore = StoreApi<ShopState>;

export function createShopStore(service: ShopService): ShopStore {
  const store = createStore<ShopState>(() => ({ shopsById: {}, status: 'loading', refreshShops }));
  service.onDirectoryChange(({ shopsById }) => store.setState({ shopsById, status: 'loaded' }));

  function setStatusUnlessLoaded(status: ShopState['status']): void {
    if (store.getState().status !== 'loaded') store.setState({ status });
  }

  async function refreshShops(): Promise<void> {
    setStatusUnlessLoaded('loading');
    await service.refreshShops().catch(() => setStatusUnlessLoaded('failed'));
  }

  return store;
}

export function useShopStore<Value>(selector: (state: ShopState) => Value): Value {
  return useStore(useStores().shops, selector);
}

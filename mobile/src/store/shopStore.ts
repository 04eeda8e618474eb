import { useStore, type StoreApi } from 'zustand';

import { createServiceStore } from './createServiceStore';
import { useStores } from './storeContext';
import type { ShopService, ShopState } from '../services/shops/shopService';

type ShopStoreState = ShopState & Pick<ShopService, 'refreshShops'>;

export type ShopStore = StoreApi<ShopStoreState>;

export function createShopStore(service: ShopService): ShopStore {
  return createServiceStore(service, { refreshShops: service.refreshShops });
}

export function useShopStore<Value>(selector: (state: ShopStoreState) => Value): Value {
  return useStore(useStores().shops, selector);
}

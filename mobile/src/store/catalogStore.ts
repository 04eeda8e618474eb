import { createStore, useStore, type StoreApi } from 'zustand';

import { useStores } from './storeContext';
import type { CatalogService, CatalogState } from '../services/catalog/catalogService';

type CatalogStoreState = CatalogState & Pick<CatalogService, 'refreshCatalog'>;

export type CatalogStore = StoreApi<CatalogStoreState>;

export function createCatalogStore(service: CatalogService): CatalogStore {
  const store = createStore<CatalogStoreState>(() => ({
    ...service.getState(),
    refreshCatalog: service.refreshCatalog,
  }));
  service.onStateChange(state => store.setState(state));
  return store;
}

export function useCatalogStore<Value>(selector: (state: CatalogStoreState) => Value): Value {
  return useStore(useStores().catalog, selector);
}

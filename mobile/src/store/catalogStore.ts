import { createStore, useStore, type StoreApi } from 'zustand';

import { useStores } from './storeContext';
import type { CatalogService, CatalogStatus } from '../services/catalog/catalogService';

interface CatalogState extends CatalogStatus {
  refreshCatalog: () => Promise<void>;
}

export type CatalogStore = StoreApi<CatalogState>;

export function createCatalogStore(service: CatalogService): CatalogStore {
  const store = createStore<CatalogState>(() => ({
    isCacheRead: false,
    catalog: null,
    indexedCatalog: null,
    progress: null,
    failure: null,
    refreshCatalog: service.refreshCatalog,
  }));
  service.onStatusChange(changes => store.setState(changes));
  return store;
}

export function useCatalogStore<Value>(selector: (state: CatalogState) => Value): Value {
  return useStore(useStores().catalog, selector);
}

import { pick } from 'es-toolkit';
import { useStore, type StoreApi } from 'zustand';

import { createServiceStore } from './createServiceStore';
import { useStores } from './storeContext';
import type { CatalogService, CatalogState } from '../services/catalog/catalogService';

type CatalogStoreState = CatalogState & Pick<CatalogService, 'refreshCatalog'>;

export type CatalogStore = StoreApi<CatalogStoreState>;

export function createCatalogStore(service: CatalogService): CatalogStore {
  return createServiceStore(service, pick(service, ['refreshCatalog']));
}

export function useCatalogStore<Value>(selector: (state: CatalogStoreState) => Value): Value {
  return useStore(useStores().catalog, selector);
}

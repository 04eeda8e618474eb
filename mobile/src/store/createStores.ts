import { memoize } from 'es-toolkit';

import { createCatalogStore, type CatalogStore } from './catalogStore';
import { createAccountStores, type AccountStores } from './createAccountStores';
import { createListViewStore, type ListViewStore } from './listViewStore';
import { createModelViewStore, type ModelViewStore } from './modelViewStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createShopStore, type ShopStore } from './shopStore';
import {
  createSimilarityFiltersStore,
  type SimilarityFiltersStore,
} from './similarityFiltersStore';
import type { Services } from '../services/createServices';

export interface Stores {
  serverUrl: string;
  preferences: PreferencesStore;
  session: SessionStore;
  catalog: CatalogStore;
  similarityFilters: SimilarityFiltersStore;
  shops: ShopStore;
  listViews: ListViewStore;
  modelView: ModelViewStore;
  /** Returns the same instance for each call with one accountId. */
  getAccountStores(accountId: string): AccountStores;
}

export function createStores(services: Services): Stores {
  return {
    serverUrl: services.serverUrl,
    preferences: createPreferencesStore(services.adapters.keyValueStore),
    session: createSessionStore(services.signIn),
    catalog: createCatalogStore(services.catalog),
    shops: createShopStore(services.shops),
    listViews: createListViewStore(services.adapters.keyValueStore),
    modelView: createModelViewStore(services.adapters.keyValueStore),
    similarityFilters: createSimilarityFiltersStore(services.adapters.keyValueStore),
    getAccountStores: memoize((accountId: string) => createAccountStores(services, accountId)),
  };
}

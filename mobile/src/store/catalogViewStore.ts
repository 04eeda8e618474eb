import { z } from 'zod';
import { useStore } from 'zustand';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { useAccountStores } from './storeContext';
import type { KeyValueStore } from '../adapters/KeyValueStore';
import { getAccountPath } from '../services/accountStorage';

const catalogViewSchema = z.object({
  layout: z.enum(['list', 'grid']),
  recentQueries: z.array(z.string()),
});
type CatalogView = z.infer<typeof catalogViewSchema>;

export type CatalogViewStore = PersistedStore<CatalogView>;

export function createCatalogViewStore(
  keyValueStore: KeyValueStore,
  accountId: string,
): CatalogViewStore {
  return createPersistedStore<CatalogView>({
    keyValueStore,
    key: `${getAccountPath(accountId)}/catalogView`,
    schema: catalogViewSchema,
    defaults: { layout: 'list', recentQueries: [] },
  });
}

export function useCatalogView(): [CatalogView, (changes: Partial<CatalogView>) => void] {
  const store = useAccountStores().catalogView;
  return [useStore(store), store.setState];
}

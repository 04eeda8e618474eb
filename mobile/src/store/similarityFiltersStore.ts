import { useStore } from 'zustand';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { useStores } from './storeContext';
import type { KeyValueStore } from '../adapters/KeyValueStore';
import {
  NO_SIMILARITY_FILTERS,
  type SimilarityFilters,
  similarityFiltersSchema,
} from '../domain/color/similarPaints';

export type SimilarityFiltersStore = PersistedStore<SimilarityFilters>;

export function createSimilarityFiltersStore(keyValueStore: KeyValueStore): SimilarityFiltersStore {
  return createPersistedStore({
    keyValueStore,
    key: 'similarityFilters',
    schema: similarityFiltersSchema,
    defaults: NO_SIMILARITY_FILTERS,
  });
}

export function useSimilarityFilters(): [
  filters: SimilarityFilters,
  updateFilters: (changes: Partial<SimilarityFilters>) => void,
] {
  const store = useStores().similarityFilters;
  return [useStore(store), store.setState];
}

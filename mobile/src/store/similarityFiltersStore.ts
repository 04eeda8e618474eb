import {
  createPersistedStore,
  type PersistedStore,
  type StoreAdapters,
} from './createPersistedStore';
import {
  NO_SIMILARITY_FILTERS,
  type SimilarityFilters,
  similarityFiltersSchema,
} from '../domain/color/similarPaints';

export function createSimilarityFiltersStore(
  adapters: StoreAdapters,
): PersistedStore<SimilarityFilters> {
  return createPersistedStore({
    adapters,
    key: 'similarityFilters',
    schema: similarityFiltersSchema,
    defaults: { ...NO_SIMILARITY_FILTERS, isComparableOnly: true },
  });
}

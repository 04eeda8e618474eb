import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import type { KeyValueStore } from '../adapters/KeyValueStore';
import {
  NO_SIMILARITY_FILTERS,
  type SimilarityFilters,
  similarityFiltersSchema,
} from '../domain/color/similarPaints';

export function createSimilarityFiltersStore(
  keyValueStore: KeyValueStore,
): PersistedStore<SimilarityFilters> {
  return createPersistedStore({
    keyValueStore,
    key: 'similarityFilters',
    schema: similarityFiltersSchema,
    defaults: { ...NO_SIMILARITY_FILTERS, isComparableOnly: true },
  });
}

import { z } from 'zod';
import { useStore } from 'zustand';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { useStores } from './storeContext';
import type { KeyValueStore } from '../adapters/KeyValueStore';
import { MODEL_SORT_ORDERS } from '../domain/models/sortModels';

const modelViewSchema = z.object({
  sortOrder: z.enum(MODEL_SORT_ORDERS),
  isDisposedShown: z.boolean(),
});

type ModelView = z.infer<typeof modelViewSchema>;
export type ModelViewStore = PersistedStore<ModelView>;

export function createModelViewStore(keyValueStore: KeyValueStore): ModelViewStore {
  return createPersistedStore({
    keyValueStore,
    key: 'modelView',
    schema: modelViewSchema,
    defaults: { sortOrder: 'updated', isDisposedShown: false },
  });
}

export function useModelView(): [ModelView, (changes: Partial<ModelView>) => void] {
  const { modelView } = useStores();
  return [useStore(modelView), modelView.setState];
}

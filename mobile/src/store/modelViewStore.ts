import { z } from 'zod';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import type { KeyValueStore } from '../adapters/KeyValueStore';
import { MODEL_SORT_ORDERS } from '../domain/models/sortModels';

const modelViewSchema = z.object({
  sortOrder: z.enum(MODEL_SORT_ORDERS),
  isDisposedShown: z.boolean(),
  isCompact: z.boolean(),
});

export type ModelView = z.infer<typeof modelViewSchema>;

export function createModelViewStore(keyValueStore: KeyValueStore): PersistedStore<ModelView> {
  return createPersistedStore({
    keyValueStore,
    key: 'modelView',
    schema: modelViewSchema,
    defaults: { sortOrder: 'updated', isDisposedShown: false, isCompact: false },
  });
}

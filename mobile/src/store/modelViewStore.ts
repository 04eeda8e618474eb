import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type StoreAdapters,
} from './createPersistedStore';
import { MODEL_SORT_ORDERS } from '../domain/models/sortModels';

const modelViewSchema = z.object({
  sortOrder: z.enum(MODEL_SORT_ORDERS),
  isDisposedShown: z.boolean(),
  isCompact: z.boolean(),
});

export type ModelView = z.infer<typeof modelViewSchema>;

export function createModelViewStore(adapters: StoreAdapters): PersistedStore<ModelView> {
  return createPersistedStore({
    adapters,
    key: 'modelView',
    schema: modelViewSchema,
    defaults: { sortOrder: 'updated', isDisposedShown: false, isCompact: false },
  });
}

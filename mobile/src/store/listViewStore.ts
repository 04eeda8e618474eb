import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type StoreAdapters,
} from './createPersistedStore';

const listViewSchema = z.object({
  order: z.enum(['manual', 'brand', 'name', 'color', 'model', 'location']),
  layout: z.enum(['list', 'grid']),
});
const listViewsSchema = z.record(z.enum(['stash', 'toBuy', 'favorites', 'list']), listViewSchema);

export type ListView = z.infer<typeof listViewSchema>;
export type ListViews = z.infer<typeof listViewsSchema>;

/** Stores the order and layout of each kind of paint list. */
export function createListViewStore(adapters: StoreAdapters): PersistedStore<ListViews> {
  return createPersistedStore({
    adapters,
    key: 'listViews',
    schema: listViewsSchema,
    defaults: {
      stash: { order: 'brand', layout: 'list' },
      toBuy: { order: 'brand', layout: 'list' },
      favorites: { order: 'brand', layout: 'grid' },
      list: { order: 'manual', layout: 'list' },
    },
  });
}

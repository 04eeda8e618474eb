import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type StoreAdapters,
} from './createPersistedStore';
import { getAccountPath } from '../services/accountStorage';

const catalogViewSchema = z.object({
  layout: z.enum(['list', 'grid']),
  brandOrder: z.enum(['popularity', 'name']),
  recentQueries: z.array(z.string()),
});
export type CatalogView = z.infer<typeof catalogViewSchema>;

export function createCatalogViewStore(
  adapters: StoreAdapters,
  accountId: string,
): PersistedStore<CatalogView> {
  return createPersistedStore<CatalogView>({
    adapters,
    key: `${getAccountPath(accountId)}/catalogView`,
    schema: catalogViewSchema,
    defaults: { layout: 'list', brandOrder: 'popularity', recentQueries: [] },
  });
}

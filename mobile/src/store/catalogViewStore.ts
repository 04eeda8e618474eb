import { z } from 'zod';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import type { KeyValueStore } from '../adapters/KeyValueStore';
import { getAccountPath } from '../services/accountStorage';

const catalogViewSchema = z.object({
  layout: z.enum(['list', 'grid']),
  brandOrder: z.enum(['popularity', 'name']),
  recentQueries: z.array(z.string()),
});
export type CatalogView = z.infer<typeof catalogViewSchema>;

export function createCatalogViewStore(
  keyValueStore: KeyValueStore,
  accountId: string,
): PersistedStore<CatalogView> {
  return createPersistedStore<CatalogView>({
    keyValueStore,
    key: `${getAccountPath(accountId)}/catalogView`,
    schema: catalogViewSchema,
    defaults: { layout: 'list', brandOrder: 'popularity', recentQueries: [] },
  });
}

import { keyBy, omit } from 'es-toolkit';
import { z } from 'zod';

import { type Shop, shopSchema } from './shop';

export const shopDirectorySchema = z.object({
  formatVersion: z.literal(1),
  /** The server's timestamp, sent as updatedSince; null before the first shop was received. */
  updatedAt: z.string().nullable(),
  shopsById: z.record(z.string(), shopSchema),
});
export type ShopDirectory = z.infer<typeof shopDirectorySchema>;

interface ShopChanges {
  items: Shop[];
  removedIds: string[];
  shopsUpdatedAt: string | null;
}

export function applyShopChanges(
  directory: ShopDirectory | null,
  changes: ShopChanges,
): ShopDirectory {
  const shopsById = { ...directory?.shopsById, ...keyBy(changes.items, shop => shop.id) };
  return {
    formatVersion: 1,
    updatedAt: changes.shopsUpdatedAt,
    shopsById: omit(shopsById, changes.removedIds),
  };
}

import type { FileStore } from '../../adapters/FileStore';
import { parseStoredJson } from '../../domain/parseStoredJson';
import {
  applyShopChanges,
  type ShopDirectory,
  shopDirectorySchema,
} from '../../domain/shops/shopDirectory';
import type { ApiClient } from '../api/apiClient';
import type { components } from '../api/schema.generated';
import { createEmitter, type Subscribe } from '../createEmitter';
import { coalesceCalls } from '../createTaskQueue';

export interface ShopService {
  /** Publishes the cached directory, then the server's changes. Rejects when the request fails. */
  refreshShops(): Promise<void>;
  onDirectoryChange: Subscribe<ShopDirectory>;
}

interface Dependencies {
  fileStore: FileStore;
  apiClient: ApiClient;
}

/** A file, because the directory can outgrow one AsyncStorage entry on Android. */
const CACHE_PATH = 'shops/directory.json';

export function createShopService({ fileStore, apiClient }: Dependencies): ShopService {
  const changeEmitter = createEmitter<ShopDirectory>();
  let directory: ShopDirectory | null = null;

  async function loadCache(): Promise<void> {
    directory = parseStoredJson(shopDirectorySchema, await fileStore.readText(CACHE_PATH));
    if (directory) changeEmitter.emit(directory);
  }

  async function downloadChanges(): Promise<void> {
    const { data } = await apiClient.get<components['schemas']['ShopChanges']>('/shops', {
      params: { updatedSince: directory?.updatedAt },
    });
    if (directory && data.items.length === 0 && data.removedIds.length === 0) return;
    directory = applyShopChanges(directory, data);
    changeEmitter.emit(directory);
    await fileStore.writeText(CACHE_PATH, JSON.stringify(directory));
  }

  return {
    refreshShops: coalesceCalls(async () => {
      if (!directory) await loadCache();
      await downloadChanges();
    }),
    onDirectoryChange: changeEmitter.subscribe,
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStore } from '../../adapters/FileStore';
import type { Logger } from '../../adapters/Logger';
import { parseStoredJson } from '../../domain/parseStoredJson';
import {
  applyShopChanges,
  type ShopDirectory,
  shopDirectorySchema,
} from '../../domain/shops/shopDirectory';
import type { ApiClient } from '../api/apiClient';
import { logRequestError } from '../api/apiFailure';
import { SHOP_DIRECTORY } from '../cacheDirectories';
import { coalesceCalls } from '../coalesceCalls';

export interface ShopState extends Pick<ShopDirectory, 'shopsById'> {
  /** A failed refresh keeps a loaded directory, so `failed` means that there is none. */
  status: 'loading' | 'loaded' | 'failed';
  /** Incremented each time the server has confirmed that shopsById is current. */
  refreshCount: number;
}

export interface ShopService {
  store: StoreApi<ShopState>;
  /** Publishes the cached directory, then the server's changes. */
  refreshShops(): Promise<void>;
}

interface Dependencies {
  fileStore: FileStore;
  apiClient: ApiClient;
  logger: Logger;
}

/** A file, because the directory can outgrow one AsyncStorage entry on Android. */
const CACHE_PATH = `${SHOP_DIRECTORY}/directory.json`;

export function createShopService({ fileStore, apiClient, logger }: Dependencies): ShopService {
  const store = createStore<ShopState>(() => ({
    shopsById: {},
    status: 'loading',
    refreshCount: 0,
  }));
  let directory: ShopDirectory | null = null;

  async function loadCache(): Promise<void> {
    store.setState({ status: 'loading' });
    directory = parseStoredJson(shopDirectorySchema, await fileStore.readText(CACHE_PATH), error =>
      logger.logError('parseShopCache', error),
    );
    if (directory) store.setState({ shopsById: directory.shopsById, status: 'loaded' });
  }

  async function downloadChanges(): Promise<void> {
    const { data } = await apiClient.get('/shops', {
      query: { updatedSince: directory?.updatedAt },
    });
    if (directory && data.items.length === 0 && data.removedIds.length === 0) return;
    directory = applyShopChanges(directory, data);
    store.setState({ shopsById: directory.shopsById, status: 'loaded' });
    await fileStore.writeText(CACHE_PATH, JSON.stringify(directory));
  }

  async function refreshShops(): Promise<void> {
    try {
      if (!directory) await loadCache();
      await downloadChanges();
      store.setState(state => ({ refreshCount: state.refreshCount + 1 }));
    } catch (error) {
      logRequestError(logger, 'refreshShops', error);
      if (!directory) store.setState({ status: 'failed' });
    }
  }

  return { store, refreshShops: coalesceCalls(refreshShops) };
}

import type { FileStore } from '../../adapters/FileStore';
import { parseStoredJson } from '../../domain/parseStoredJson';
import {
  applyShopChanges,
  type ShopDirectory,
  shopDirectorySchema,
} from '../../domain/shops/shopDirectory';
import type { ApiClient } from '../api/apiClient';
import type { components } from '../api/schema.generated';
import { coalesceCalls } from '../coalesceCalls';
import { createObservableState, type ObservableState } from '../createObservableState';

export interface ShopState extends Pick<ShopDirectory, 'shopsById'> {
  /** A failed refresh keeps a loaded directory, so `failed` means that there is none. */
  status: 'loading' | 'loaded' | 'failed';
}

export interface ShopService extends ObservableState<ShopState> {
  /** Publishes the cached directory, then the server's changes. */
  refreshShops(): Promise<void>;
}

interface Dependencies {
  fileStore: FileStore;
  apiClient: ApiClient;
}

/** A file, because the directory can outgrow one AsyncStorage entry on Android. */
const CACHE_PATH = 'shops/directory.json';

export function createShopService({ fileStore, apiClient }: Dependencies): ShopService {
  const { setState, ...observableState } = createObservableState<ShopState>({
    shopsById: {},
    status: 'loading',
  });
  let directory: ShopDirectory | null = null;

  async function loadCache(): Promise<void> {
    setState({ status: 'loading' });
    directory = parseStoredJson(shopDirectorySchema, await fileStore.readText(CACHE_PATH));
    if (directory) setState({ shopsById: directory.shopsById, status: 'loaded' });
  }

  async function downloadChanges(): Promise<void> {
    const { data } = await apiClient.get<components['schemas']['ShopChanges']>('/shops', {
      params: { updatedSince: directory?.updatedAt },
    });
    if (directory && data.items.length === 0 && data.removedIds.length === 0) return;
    directory = applyShopChanges(directory, data);
    setState({ shopsById: directory.shopsById, status: 'loaded' });
    await fileStore.writeText(CACHE_PATH, JSON.stringify(directory));
  }

  async function refreshShops(): Promise<void> {
    try {
      if (!directory) await loadCache();
      await downloadChanges();
    } catch {
      if (!directory) setState({ status: 'failed' });
    }
  }

  return { ...observableState, refreshShops: coalesceCalls(refreshShops) };
}

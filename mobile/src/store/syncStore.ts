import { pick } from 'es-toolkit';
import { useStore, type StoreApi } from 'zustand';

import { createServiceStore } from './createServiceStore';
import { useAccountStores } from './storeContext';
import type { SyncService, SyncState } from '../services/sync/syncService';

const ACTION_NAMES = ['syncInventory'] as const;

type SyncStoreState = SyncState & Pick<SyncService, (typeof ACTION_NAMES)[number]>;

export type SyncStore = StoreApi<SyncStoreState>;

export function createSyncStore(service: SyncService): SyncStore {
  return createServiceStore(service, pick(service, ACTION_NAMES));
}

export function useSyncStore<Value>(selector: (state: SyncStoreState) => Value): Value {
  return useStore(useAccountStores().sync, selector);
}

import { pick } from 'es-toolkit';
import { useStore, type StoreApi } from 'zustand';

import { createServiceStore } from './createServiceStore';
import { useAccountStores } from './storeContext';
import type { RecoveryState } from '../services/inventory/recoveryCopies';
import type { BackupService } from '../services/sync/backupService';

const ACTION_NAMES = ['listVersions', 'readVersion', 'readCopy', 'removeCopy'] as const;

type BackupStoreState = RecoveryState & Pick<BackupService, (typeof ACTION_NAMES)[number]>;

export type BackupStore = StoreApi<BackupStoreState>;

export function createBackupStore(service: BackupService): BackupStore {
  return createServiceStore(service, pick(service, ACTION_NAMES));
}

export function useBackupStore<Value>(selector: (state: BackupStoreState) => Value): Value {
  return useStore(useAccountStores().backups, selector);
}

import { useInventoryStore, useSyncStore } from '../../store/services';

/** True before the device's first sync, and before the sync that replaces a damaged cache. */
export function useIsCollectionLoading(): boolean {
  const isStorageDamaged = useInventoryStore(state => state.storageProblem !== null);
  return useSyncStore(state =>
    isStorageDamaged ? !state.hasSyncedSinceLaunch : state.lastSyncedAtMs === null,
  );
}

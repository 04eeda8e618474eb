import { createEditQueue } from './editQueue';
import { createSnapshotCache, type SyncedSnapshot, UNSYNCED_SNAPSHOT } from './snapshotCache';
import type { Device } from '../../adapters/Device';
import type { Logger } from '../../adapters/Logger';
import type { QueuedEdit } from '../../domain/inventory/queuedEdit';
import { includesEdit, type Snapshot } from '../../domain/inventory/snapshot';
import type { FormatProblem } from '../../domain/inventory/storedFormat';
import { getAccountPath, type StorageAdapters } from '../accountStorage';

export interface InventoryAdapters extends StorageAdapters {
  device: Pick<Device, 'createUuid' | 'getTimeMs'>;
  logger: Pick<Logger, 'logError'>;
}

export interface AcceptedSnapshot {
  snapshot: Snapshot;
  snapshotText: string;
  etag: string;
}

/** What the device has persisted: the last synced snapshot and the edits that it lacks. */
export interface InventoryStorage {
  /** Resolves with the most severe problem of the stored data; rejects on an I/O error. */
  loadStoredData(): Promise<FormatProblem | null>;
  getSyncedSnapshot(): SyncedSnapshot;
  getPendingEdits(): QueuedEdit[];
  storeEdit(queuedEdit: QueuedEdit): Promise<void>;
  storeSnapshot(accepted: AcceptedSnapshot): Promise<void>;
}

export function createInventoryStorage(
  adapters: InventoryAdapters,
  accountId: string,
): InventoryStorage {
  const accountPath = getAccountPath(accountId);

  /** Unreadable text is copied to a file of its own before its location is reused. */
  function quarantineText(text: string): Promise<void> {
    return adapters.fileStore.writeText(
      `${accountPath}/unreadable/${adapters.device.createUuid()}.txt`,
      text,
    );
  }

  const snapshotCache = createSnapshotCache(adapters, accountPath, quarantineText);
  const editQueue = createEditQueue(adapters, `${accountPath}/edits`, quarantineText);
  let synced = UNSYNCED_SNAPSHOT;

  function isSynced(queuedEdit: QueuedEdit): boolean {
    return includesEdit(synced.snapshot, queuedEdit);
  }

  return {
    async loadStoredData() {
      const result = await snapshotCache.readSnapshot();
      const problems = await editQueue.loadEdits();
      if (result.status === 'valid') synced = result.value;
      else problems.push(result.status);
      return problems.includes('newerFormat') ? 'newerFormat' : (problems[0] ?? null);
    },
    getSyncedSnapshot: () => synced,
    getPendingEdits: () => editQueue.getEdits().filter(queuedEdit => !isSynced(queuedEdit)),
    storeEdit: editQueue.appendEdit,
    async storeSnapshot({ snapshot, snapshotText, etag }) {
      // An edit leaves the queue only after a snapshot that includes it is persisted.
      await snapshotCache.writeSnapshot(snapshotText, etag);
      synced = { snapshot, etag };
      await editQueue.removeEdits(isSynced);
    },
  };
}

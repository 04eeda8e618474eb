import { omit } from 'es-toolkit';

import { createEditQueue } from './editQueue';
import {
  createSnapshotCache,
  type SnapshotUpdate,
  type SyncedSnapshot,
  UNSYNCED_SNAPSHOT,
} from './snapshotCache';
import type { Device } from '../../adapters/Device';
import type { Logger } from '../../adapters/Logger';
import type { QueuedEdit } from '../../domain/inventory/queuedEdit';
import { includesEdit, type Snapshot } from '../../domain/inventory/snapshot';
import type { FormatProblem } from '../../domain/inventory/storedFormat';
import { getAccountPath, type StorageAdapters } from '../accountStorage';

export interface InventoryAdapters extends StorageAdapters {
  device: Pick<Device, 'createUuid' | 'getTimeMs' | 'hashText'>;
  logger: Pick<Logger, 'logError'>;
}

/** What the device has persisted: the last synced snapshot and the edits that it lacks. */
export interface InventoryStorage {
  /** Resolves with the most severe problem of the stored data; rejects on an I/O error. */
  loadStoredData(): Promise<FormatProblem | null>;
  getSyncedSnapshot(): SyncedSnapshot;
  /** The queued edits that snapshot lacks, which is by default the synced one. */
  getPendingEdits(snapshot?: Snapshot): QueuedEdit[];
  storeEdit(queuedEdit: QueuedEdit): Promise<void>;
  storeSnapshot(update: SnapshotUpdate): Promise<void>;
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

  return {
    async loadStoredData() {
      const cached = await snapshotCache.readSnapshot();
      const problems = await editQueue.loadEdits();
      synced = cached.synced;
      if (cached.problem !== null) problems.push(cached.problem);
      return problems.includes('newerFormat') ? 'newerFormat' : (problems[0] ?? null);
    },
    getSyncedSnapshot: () => synced,
    getPendingEdits: (snapshot = synced.snapshot) =>
      editQueue.getEdits().filter(queuedEdit => !includesEdit(snapshot, queuedEdit)),
    storeEdit: editQueue.appendEdit,
    async storeSnapshot(update) {
      // An edit leaves the queue only after a snapshot that includes it is persisted.
      await snapshotCache.writeSnapshot(update);
      synced = omit(update, ['content']);
      await editQueue.removeEdits(queuedEdit => includesEdit(synced.snapshot, queuedEdit));
    },
  };
}

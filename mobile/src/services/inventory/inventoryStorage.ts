import { omit } from 'es-toolkit';

import { createDroppedRecordFile } from './droppedRecordFile';
import { createEditQueue } from './editQueue';
import {
  createSnapshotCache,
  type SnapshotUpdate,
  type SyncedSnapshot,
  UNSYNCED_SNAPSHOT,
} from './snapshotCache';
import type { Device } from '../../adapters/Device';
import type { Logger } from '../../adapters/Logger';
import { findDroppedRecords, reinsertDroppedRecords } from '../../domain/inventory/droppedRecords';
import { EMPTY_INVENTORY, type Inventory } from '../../domain/inventory/inventory';
import { applyQueuedEdits, type QueuedEdit } from '../../domain/inventory/queuedEdit';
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
  /**
   * The inventory to which those edits apply. It keeps the records that a restore or a purge has
   * dropped from snapshot, because a pending edit or an open editor can still change them.
   */
  getBaseInventory(snapshot?: Snapshot): Inventory;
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
  const droppedRecordFile = createDroppedRecordFile(adapters, `${accountPath}/droppedRecords.json`);
  let synced = UNSYNCED_SNAPSHOT;
  let droppedRecords = EMPTY_INVENTORY;

  function getPendingEdits(snapshot = synced.snapshot): QueuedEdit[] {
    return editQueue.getEdits().filter(queuedEdit => !includesEdit(snapshot, queuedEdit));
  }

  function getDroppedRecords(snapshot: Snapshot): Inventory {
    if (snapshot === synced.snapshot) return droppedRecords;
    const sentEdits = getPendingEdits().filter(queuedEdit => includesEdit(snapshot, queuedEdit));
    return findDroppedRecords(snapshot.inventory, applyQueuedEdits(getBaseInventory(), sentEdits));
  }

  function getBaseInventory(snapshot = synced.snapshot): Inventory {
    return reinsertDroppedRecords(snapshot.inventory, getDroppedRecords(snapshot));
  }

  return {
    async loadStoredData() {
      const cached = await snapshotCache.readSnapshot();
      const problems = await editQueue.loadEdits();
      const storedRecords = await droppedRecordFile.readRecords();
      synced = cached.synced;
      droppedRecords = getPendingEdits().length > 0 ? storedRecords : EMPTY_INVENTORY;
      if (cached.problem !== null) problems.push(cached.problem);
      return problems.includes('newerFormat') ? 'newerFormat' : (problems[0] ?? null);
    },
    getSyncedSnapshot: () => synced,
    getPendingEdits,
    getBaseInventory,
    storeEdit: editQueue.appendEdit,
    async storeSnapshot(update) {
      const nextDroppedRecords = getDroppedRecords(update.snapshot);
      await droppedRecordFile.writeRecords(nextDroppedRecords);
      // An edit leaves the queue only after a snapshot that includes it is persisted.
      await snapshotCache.writeSnapshot(update);
      synced = omit(update, ['content']);
      droppedRecords = nextDroppedRecords;
      await editQueue.removeEdits(queuedEdit => includesEdit(synced.snapshot, queuedEdit));
    },
  };
}

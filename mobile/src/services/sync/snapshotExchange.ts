import { takeWhile, uniq } from 'es-toolkit';

import type { ConflictNoticeService } from './conflictNoticeService';
import type { SnapshotApi } from './snapshotApi';
import type { Adapters } from '../../adapters/Adapters';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import { findConflictNotices } from '../../domain/inventory/conflictNotices';
import { purgeDeletedRecords, reinsertDroppedRecords } from '../../domain/inventory/deletedRecords';
import { isRestoreEdit, type QueuedEdit } from '../../domain/inventory/queuedEdit';
import {
  appendEdits,
  EMPTY_SNAPSHOT,
  includesEdit,
  includesSnapshot,
  parseSnapshot,
  type Snapshot,
} from '../../domain/inventory/snapshot';
import type { FormatProblem } from '../../domain/inventory/storedFormat';
import type { InventoryService } from '../inventory/inventoryService';
import type { RecoveryCopies } from '../inventory/recoveryCopies';
import type { SyncedSnapshot } from '../inventory/snapshotCache';

/** `incomplete` means that another device wrote first, or that edits remain to be sent. */
type ExchangeResult = 'complete' | 'incomplete' | FormatProblem;

export interface ExchangeDependencies {
  adapters: Pick<Adapters, 'device' | 'fileStore' | 'keyValueStore' | 'logger'>;
  conflictNotices: ConflictNoticeService;
  inventory: InventoryService;
  recoveryCopies: RecoveryCopies;
  snapshotApi: SnapshotApi;
}

/** A restore starts its own batch, so that the version saved before it has all earlier edits. */
function takeBatch(pendingEdits: QueuedEdit[]): QueuedEdit[] {
  return takeWhile(pendingEdits, (queuedEdit, index) => index === 0 || !isRestoreEdit(queuedEdit));
}

/** Returns a function that fetches the server's snapshot and sends it back with the pending edits. */
export function createSnapshotExchange(
  dependencies: ExchangeDependencies,
): () => Promise<ExchangeResult> {
  const { adapters, conflictNotices, inventory, recoveryCopies, snapshotApi } = dependencies;
  let lastRecoveredSnapshot: Snapshot | null = null;

  function getEditsMissingFrom(snapshot: Snapshot): QueuedEdit[] {
    return inventory.getPendingEdits().filter(queuedEdit => !includesEdit(snapshot, queuedEdit));
  }

  function buildNextSnapshot(base: Snapshot, batch: QueuedEdit[]): Snapshot {
    const localInventory = inventory.getSyncedSnapshot().snapshot.inventory;
    const baseInventory = reinsertDroppedRecords(base.inventory, localInventory);
    const edited = appendEdits({ ...base, inventory: baseInventory }, batch);
    return {
      ...edited,
      inventory: purgeDeletedRecords(edited.inventory, adapters.device.getTimeMs()),
    };
  }

  async function pushEdits(
    base: SyncedSnapshot,
    { isServerUnreadable = false } = {},
  ): Promise<ExchangeResult> {
    const batch = takeBatch(getEditsMissingFrom(base.snapshot));
    await conflictNotices.addNotices(findConflictNotices(base.snapshot.inventory, batch));
    const snapshot = buildNextSnapshot(base.snapshot, batch);
    const snapshotText = JSON.stringify(snapshot);
    const attachments = getReferencedAttachments(snapshot.inventory);
    const isReplacing = base.etag !== null && (isServerUnreadable || batch.some(isRestoreEdit));
    if (isReplacing) await snapshotApi.saveCurrentVersion();
    const etag = await snapshotApi.putSnapshot(base.etag, {
      content: snapshotText,
      referencedHashes: uniq(attachments.map(attachment => attachment.contentHash)),
    });
    if (etag === null) return 'incomplete';
    await inventory.acceptSnapshot({ snapshot, snapshotText, etag });
    return inventory.getPendingEdits().length === 0 ? 'complete' : 'incomplete';
  }

  async function saveRecoveryCopyAfterRollback(serverSnapshot: Snapshot): Promise<void> {
    const localSnapshot = inventory.getSyncedSnapshot().snapshot;
    if (includesSnapshot(serverSnapshot, localSnapshot) || localSnapshot === lastRecoveredSnapshot)
      return;
    await recoveryCopies.saveCopy(inventory.store.getState().inventory, 'serverRollback');
    lastRecoveredSnapshot = localSnapshot;
  }

  async function mergeServerSnapshot(snapshotText: string, etag: string): Promise<ExchangeResult> {
    const result = await parseSnapshot(snapshotText);
    if (result.status === 'unreadable' && inventory.getPendingEdits().some(isRestoreEdit)) {
      // Only a restore replaces an unreadable snapshot, and the server keeps that as a version.
      return pushEdits({ ...inventory.getSyncedSnapshot(), etag }, { isServerUnreadable: true });
    }
    if (result.status !== 'valid') return result.status;

    const snapshot = result.value;
    await saveRecoveryCopyAfterRollback(snapshot);
    if (getEditsMissingFrom(snapshot).length > 0) return pushEdits({ snapshot, etag });
    await inventory.acceptSnapshot({ snapshot, snapshotText, etag });
    return 'complete';
  }

  return async function exchangeSnapshot() {
    const local = inventory.getSyncedSnapshot();
    const response = await snapshotApi.fetchSnapshot(local.etag);
    const hasPendingEdits = inventory.getPendingEdits().length > 0;
    switch (response.status) {
      case 'changed':
        return mergeServerSnapshot(response.content, response.etag);
      case 'unchanged':
        return hasPendingEdits ? pushEdits(local) : 'complete';
      case 'missing': {
        const hasData = hasPendingEdits || local.snapshot !== EMPTY_SNAPSHOT;
        return hasData ? pushEdits({ ...local, etag: null }) : 'complete';
      }
    }
  };
}

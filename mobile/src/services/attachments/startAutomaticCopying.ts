import { debounce, noop } from 'es-toolkit';

import type { AttachmentService } from './attachmentService';
import type { Lifecycle, Unsubscribe } from '../../adapters/Lifecycle';
import type { InventoryService } from '../inventory/inventoryService';
import type { SyncService } from '../sync/syncService';

interface Dependencies {
  attachments: AttachmentService;
  inventory: InventoryService;
  lifecycle: Lifecycle;
  sync: SyncService;
}

/** Longer than the Undo toast, so that Undo finds a deleted file still in every store. */
const REMOVAL_DELAY_MS = 10_000;
const REFRESH_DEBOUNCE_MS = 300;
const ERROR_RETRY_DELAY_MS = 60_000;

/** Copies and removes files while the app is open, until the result is called. */
export function startAutomaticCopying({
  attachments,
  inventory,
  lifecycle,
  sync,
}: Dependencies): Unsubscribe {
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;
  let status: 'idle' | 'uploading' | 'stopped' = 'idle';
  let lastInventory = inventory.store.getState().inventory;
  let hasUnreferencedFiles = false;

  function scheduleUploads(minDelayMs = 0): void {
    if (status !== 'idle') return;
    clearTimeout(uploadTimer);
    const delayMs = attachments.getTimeUntilNextAttemptMs();
    if (delayMs !== null) uploadTimer = setTimeout(runUploads, Math.max(delayMs, minDelayMs));
  }

  async function runUploads(): Promise<void> {
    status = 'uploading';
    const minDelayMs = await attachments.processDueUploads().then(
      () => 0,
      () => ERROR_RETRY_DELAY_MS,
    );
    if (status === 'uploading') status = 'idle';
    scheduleUploads(minDelayMs);
  }

  // A removal that fails is repeated at the next resume.
  const scheduleRemoval = debounce(async () => {
    const inventoryBeforeSync = inventory.store.getState().inventory;
    const isSynced = await sync.syncInventory();
    // The next complete sync schedules another run, with a full delay for any newer deletion.
    if (!isSynced || inventory.store.getState().inventory !== inventoryBeforeSync) return;
    scheduleRemoval.cancel();
    hasUnreferencedFiles = false;
    await attachments.removeUnreferencedFiles().catch(noop);
  }, REMOVAL_DELAY_MS);

  async function refreshFiles(): Promise<void> {
    hasUnreferencedFiles = await attachments.trackFiles().catch(() => false);
    if (hasUnreferencedFiles && status !== 'stopped') scheduleRemoval();
    scheduleUploads();
  }

  const scheduleRefresh = debounce(refreshFiles, REFRESH_DEBOUNCE_MS);

  function handleResume(): void {
    refreshFiles().then(attachments.checkDriveForChanges).catch(noop);
  }

  const subscriptions = [
    lifecycle.onResume(handleResume),
    lifecycle.onConnectivityChange(isConnected => {
      if (isConnected) attachments.retryOfflineUploads().catch(noop);
    }),
    attachments.store.subscribe(() => scheduleUploads()),
    sync.onSyncEnd(syncProblem => {
      if (syncProblem === null && hasUnreferencedFiles) scheduleRemoval();
    }),
    inventory.store.subscribe(state => {
      const { attachments: attachmentRecords, models } = state.inventory;
      const hasChanged =
        attachmentRecords !== lastInventory.attachments || models !== lastInventory.models;
      lastInventory = state.inventory;
      if (hasChanged) scheduleRefresh();
    }),
  ];
  handleResume();

  return () => {
    status = 'stopped';
    clearTimeout(uploadTimer);
    scheduleRefresh.cancel();
    scheduleRemoval.cancel();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

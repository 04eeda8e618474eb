import { debounce, isEqual } from 'es-toolkit';

import type { AttachmentService } from './attachmentService';
import type { Adapters } from '../../adapters/Adapters';
import type { Unsubscribe } from '../../adapters/Lifecycle';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import type { EntitlementService } from '../account/entitlementService';
import { logRequestError } from '../api/apiFailure';
import type { InventoryService } from '../inventory/inventoryService';

interface Dependencies {
  adapters: Pick<Adapters, 'lifecycle' | 'logger'>;
  attachments: AttachmentService;
  entitlement: Pick<EntitlementService, 'store'>;
  inventory: InventoryService;
}

const RUN_DEBOUNCE_MS = 300;
const ERROR_RETRY_DELAY_MS = 60_000;
/** setTimeout overflows above this value, which is shorter than the retention period. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** The parts of the inventories on which the plan depends. Most edits leave them unchanged. */
function getPlanInputs(inventory: InventoryService): object[] {
  const current = inventory.store.getState().inventory;
  const synced = inventory.getSyncedSnapshot().snapshot.inventory;
  return [getReferencedAttachments(current), getReferencedAttachments(synced), synced.attachments];
}

/** Copies and removes files while the app is open, until the result is called. */
export function startAutomaticCopying(dependencies: Dependencies): Unsubscribe {
  const { adapters, attachments, entitlement, inventory } = dependencies;
  const { lifecycle, logger } = adapters;
  const scheduleRun = debounce(runExecutor, RUN_DEBOUNCE_MS);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let planInputs = getPlanInputs(inventory);
  let isStopped = false;

  function logError(error: unknown): void {
    logRequestError(logger, 'copyFiles', error);
  }

  async function runExecutor(): Promise<void> {
    const delayMs = await attachments.processFiles().catch(error => {
      logError(error);
      return ERROR_RETRY_DELAY_MS;
    });
    clearTimeout(timer);
    if (isStopped || delayMs === null) return;
    timer = setTimeout(runExecutor, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  async function checkStores(): Promise<void> {
    scheduleRun();
    const isOnline = await attachments.checkServerCopies();
    if (isOnline) await attachments.checkDriveFiles().catch(logError);
  }

  function handleInventoryChange(): void {
    const previousInputs = planInputs;
    planInputs = getPlanInputs(inventory);
    if (!isEqual(planInputs, previousInputs)) scheduleRun();
  }

  const subscriptions = [
    lifecycle.onResume(checkStores),
    lifecycle.onConnectivityChange(isConnected => {
      if (isConnected)
        attachments.retryOfflineCopies().then(attachments.checkServerCopies, logError);
    }),
    attachments.store.subscribe((state, previous) => {
      if (state.records !== previous.records) scheduleRun();
    }),
    inventory.store.subscribe(handleInventoryChange),
    entitlement.store.subscribe((state, previous) => {
      if (state.entitlement?.status === 'active' && previous.entitlement?.status !== 'active') {
        attachments.retryFailedCopies().catch(logError);
      }
    }),
  ];
  attachments.retryFailedCopies().catch(logError);
  void checkStores();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    scheduleRun.cancel();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

import { HttpStatusCode } from 'axios';

import { createEmitter, type Subscribe } from '../createEmitter';
import { createSnapshotExchange, type ExchangeDependencies } from './snapshotExchange';
import type { FormatProblem } from '../../domain/inventory/storedFormat';
import { getAccountPath } from '../accountStorage';
import { getApiFailure, getResponseStatus } from '../api/apiFailure';
import { createObservableState, type ObservableState } from '../createObservableState';
import { coalesceCalls } from '../createTaskQueue';

export type SyncProblem = FormatProblem | 'offline' | 'tooLarge' | 'failed';

export interface SyncState {
  isSyncing: boolean;
  /** Why the last sync did not complete. */
  syncProblem: SyncProblem | null;
  lastSyncedAtMs: number | null;
}

export interface SyncService extends ObservableState<SyncState> {
  /** Resolves with true if the device and the server agree afterwards. Never rejects. */
  syncInventory(): Promise<boolean>;
  onSyncEnd: Subscribe<SyncProblem | null>;
}

interface Dependencies extends ExchangeDependencies {
  accountId: string;
}

const MAX_EXCHANGE_COUNT = 10;

function getSyncProblem(error: unknown): SyncProblem {
  if (getResponseStatus(error) === HttpStatusCode.PayloadTooLarge) return 'tooLarge';
  return getApiFailure(error) === 'offline' ? 'offline' : 'failed';
}

export function createSyncService(dependencies: Dependencies): SyncService {
  const { accountId, adapters, inventory, recoveryCopies } = dependencies;
  const { device, keyValueStore } = adapters;
  const exchangeSnapshot = createSnapshotExchange(dependencies);
  const endEmitter = createEmitter<SyncProblem | null>();
  const lastSyncKey = `${getAccountPath(accountId)}/lastSyncedAtMs`;
  const { setState, ...observable } = createObservableState<SyncState>({
    isSyncing: false,
    syncProblem: null,
    lastSyncedAtMs: null,
  });

  async function exchangeUntilComplete(): Promise<SyncProblem | null> {
    if (!(await inventory.loadInventory())) return 'failed';
    if (inventory.getState().storageProblem === 'newerFormat') return 'newerFormat';
    for (let exchangeCount = 0; exchangeCount < MAX_EXCHANGE_COUNT; exchangeCount += 1) {
      const result = await exchangeSnapshot();
      if (result === 'complete') return null;
      if (result !== 'incomplete') return result;
    }
    return 'failed';
  }

  async function runSync(): Promise<SyncProblem | null> {
    const storedTime = await keyValueStore.getItem(lastSyncKey);
    setState({ isSyncing: true, lastSyncedAtMs: storedTime === null ? null : Number(storedTime) });
    await recoveryCopies.loadCopies();
    const syncProblem = await exchangeUntilComplete();
    if (syncProblem === null) {
      const lastSyncedAtMs = device.getTimeMs();
      await keyValueStore.setItem(lastSyncKey, String(lastSyncedAtMs));
      setState({ lastSyncedAtMs });
    }
    return syncProblem;
  }

  return {
    ...observable,
    onSyncEnd: endEmitter.subscribe,
    syncInventory: coalesceCalls(async () => {
      const syncProblem = await runSync().catch(getSyncProblem);
      setState({ isSyncing: false, syncProblem });
      endEmitter.emit(syncProblem);
      return syncProblem === null;
    }),
  };
}

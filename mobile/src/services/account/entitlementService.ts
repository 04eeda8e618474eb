import { Mutex, once } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEntitlementCache } from './entitlementCache';
import type { Adapters } from '../../adapters/Adapters';
import type { Receipt } from '../../adapters/Billing';
import { getEntitlementStatus, type Entitlement } from '../../domain/account/entitlement';
import type { ApiClient } from '../api/apiClient';
import { getResponseStatus, logRequestError } from '../api/apiFailure';
import { coalesceCalls } from '../coalesceCalls';
import { createEmitter, type Subscribe } from '../createEmitter';
import { runExclusive } from '../runExclusive';

export interface EntitlementState {
  /** null until the cached entitlement has been read. */
  entitlement: Entitlement | null;
  /** True once the launch check has succeeded or failed. */
  hasRefreshEnded: boolean;
}

export interface EntitlementService {
  store: StoreApi<EntitlementState>;
  /** Publishes the last known entitlement without a request. */
  loadEntitlement(): Promise<void>;
  /** Asks the server. When it cannot answer, the last known entitlement stays in force. */
  refreshEntitlement(): Promise<void>;
  verifyReceipt(receipt: Receipt): Promise<Entitlement>;
  /** Returns false, and emits onEditRefused, when the entitlement is expired. */
  requireEditAccess(): boolean;
  onEditRefused: Subscribe<void>;
}

interface Dependencies {
  accountId: string;
  adapters: Pick<Adapters, 'billing' | 'device' | 'keyValueStore' | 'logger'>;
  apiClient: ApiClient;
}

export function createEntitlementService(dependencies: Dependencies): EntitlementService {
  const { accountId, adapters, apiClient } = dependencies;
  const { billing, logger } = adapters;
  const cache = createEntitlementCache(adapters.keyValueStore, accountId);
  const store = createStore<EntitlementState>(() => ({
    entitlement: null,
    hasRefreshEnded: false,
  }));
  const refusalEmitter = createEmitter();
  // Closing the store's sheet resumes the app. That refresh must not overwrite the purchase.
  const mutex = new Mutex();

  function verifyReceipt(receipt: Receipt | null): Promise<Entitlement> {
    return runExclusive(mutex, async () => {
      const { data: entitlement } = await apiClient.post('/entitlements/verify', {
        body: { receipt },
      });
      store.setState({ entitlement });
      await cache.writeEntitlement(entitlement);
      if (receipt !== null) await billing.finishPurchases();
      return entitlement;
    });
  }

  async function readCache(): Promise<void> {
    try {
      store.setState({ entitlement: await cache.readEntitlement() });
    } catch (error) {
      logger.logError('readEntitlement', error);
    }
  }

  async function getCurrentReceipt(): Promise<Receipt | null> {
    try {
      return await billing.currentReceipt();
    } catch (error) {
      logger.logError('currentReceipt', error);
      return null;
    }
  }

  async function fetchEntitlement(receipt: Receipt | null): Promise<void> {
    try {
      await verifyReceipt(receipt);
    } catch (error) {
      logRequestError(logger, 'verifyReceipt', error);
      // The server also knows the status when the store is down or receipt has another owner.
      if (receipt !== null && getResponseStatus(error) !== undefined) await fetchEntitlement(null);
    }
  }

  async function refreshEntitlement(): Promise<void> {
    await fetchEntitlement(await getCurrentReceipt());
    store.setState({ hasRefreshEnded: true });
  }

  return {
    store,
    loadEntitlement: once(() => runExclusive(mutex, readCache)),
    refreshEntitlement: coalesceCalls(refreshEntitlement),
    verifyReceipt,
    requireEditAccess() {
      const { entitlement } = store.getState();
      const isExpired =
        entitlement !== null &&
        getEntitlementStatus(entitlement, adapters.device.getTimeMs()) === 'expired';
      if (isExpired) refusalEmitter.emit();
      return !isExpired;
    },
    onEditRefused: refusalEmitter.subscribe,
  };
}

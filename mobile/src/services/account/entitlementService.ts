import { noop } from 'es-toolkit';

import { createEntitlementCache } from './entitlementCache';
import type { Adapters } from '../../adapters/Adapters';
import type { Receipt } from '../../adapters/Billing';
import { getEntitlementStatus, type Entitlement } from '../../domain/account/entitlement';
import type { ApiClient } from '../api/apiClient';
import { getResponseStatus } from '../api/apiFailure';
import type { components } from '../api/schema.generated';
import { coalesceCalls } from '../coalesceCalls';
import { createEmitter, type Subscribe } from '../createEmitter';
import { createObservableState, type ObservableState } from '../createObservableState';
import { createTaskQueue } from '../createTaskQueue';

export interface EntitlementState {
  /** null until the cached entitlement has been read. */
  entitlement: Entitlement | null;
  /** True once the launch check has succeeded or failed. */
  hasRefreshEnded: boolean;
}

export interface EntitlementService extends ObservableState<EntitlementState> {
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
  adapters: Pick<Adapters, 'billing' | 'device' | 'keyValueStore'>;
  apiClient: ApiClient;
}

export function createEntitlementService(dependencies: Dependencies): EntitlementService {
  const { accountId, adapters, apiClient } = dependencies;
  const cache = createEntitlementCache(adapters.keyValueStore, accountId);
  const { getState, setState, onStateChange } = createObservableState<EntitlementState>({
    entitlement: null,
    hasRefreshEnded: false,
  });
  const refusalEmitter = createEmitter();
  // Closing the store's sheet resumes the app. That refresh must not overwrite the purchase.
  const enqueueTask = createTaskQueue();

  function verifyReceipt(receipt: Receipt | null): Promise<Entitlement> {
    return enqueueTask(async () => {
      const { data: entitlement } = await apiClient.post<components['schemas']['Entitlement']>(
        '/entitlements/verify',
        { receipt },
      );
      setState({ entitlement });
      await cache.writeEntitlement(entitlement);
      if (receipt !== null) await adapters.billing.finishPurchases();
      return entitlement;
    });
  }

  async function refreshEntitlement(): Promise<void> {
    const receipt = await adapters.billing.currentReceipt().catch(() => null);
    try {
      await verifyReceipt(receipt);
    } catch (error) {
      // The server also knows the status when the store is down or receipt has another owner.
      if (receipt !== null && getResponseStatus(error) !== undefined) {
        await verifyReceipt(null).catch(noop);
      }
    }
    setState({ hasRefreshEnded: true });
  }

  return {
    getState,
    onStateChange,
    loadEntitlement: () =>
      enqueueTask(async () => setState({ entitlement: await cache.readEntitlement() })),
    refreshEntitlement: coalesceCalls(refreshEntitlement),
    verifyReceipt,
    requireEditAccess() {
      const { entitlement } = getState();
      const isExpired =
        entitlement !== null &&
        getEntitlementStatus(entitlement, adapters.device.getTimeMs()) === 'expired';
      if (isExpired) refusalEmitter.emit();
      return !isExpired;
    },
    onEditRefused: refusalEmitter.subscribe,
  };
}

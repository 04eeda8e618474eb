import { noop } from 'es-toolkit';

import { createEntitlementCache } from './entitlementCache';
import type { Adapters } from '../../adapters/Adapters';
import type { Receipt } from '../../adapters/Billing';
import { getEntitlementStatus, type Entitlement } from '../../domain/account/entitlement';
import type { ApiClient } from '../api/apiClient';
import { getApiFailure } from '../api/apiFailure';
import type { components } from '../api/schema.generated';
import { createEmitter, type Subscribe } from '../createEmitter';

export interface EntitlementService {
  /** Publishes the last known entitlement without a request. */
  loadEntitlement(): Promise<void>;
  /** Asks the server. When it cannot answer, the last known entitlement stays in force. */
  refreshEntitlement(): Promise<void>;
  verifyReceipt(receipt: Receipt): Promise<Entitlement>;
  /** Returns false, and emits onEditRefused, when the entitlement is expired. */
  requireEditAccess(): boolean;
  onEntitlementChange: Subscribe<Entitlement>;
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
  const changeEmitter = createEmitter<Entitlement>();
  const refusalEmitter = createEmitter();
  let currentEntitlement: Entitlement | null = null;

  function publishEntitlement(entitlement: Entitlement): void {
    currentEntitlement = entitlement;
    changeEmitter.emit(entitlement);
  }

  async function verifyReceipt(receipt: Receipt | null): Promise<Entitlement> {
    const { data } = await apiClient.post<components['schemas']['Entitlement']>(
      '/entitlements/verify',
      { receipt },
    );
    publishEntitlement(data);
    await cache.writeEntitlement(data);
    if (receipt !== null) await adapters.billing.finishPurchases();
    return data;
  }

  return {
    async loadEntitlement() {
      const entitlement = await cache.readEntitlement();
      if (entitlement !== null) publishEntitlement(entitlement);
    },
    async refreshEntitlement() {
      const receipt = await adapters.billing.currentReceipt().catch(() => null);
      try {
        await verifyReceipt(receipt);
      } catch (error) {
        // The phone's store account can hold the subscription of another Tinlet account.
        if (receipt !== null && getApiFailure(error) === 'refused') {
          await verifyReceipt(null).catch(noop);
        }
      }
    },
    verifyReceipt,
    requireEditAccess() {
      const isExpired =
        currentEntitlement !== null &&
        getEntitlementStatus(currentEntitlement, adapters.device.getTimeMs()) === 'expired';
      if (isExpired) refusalEmitter.emit();
      return !isExpired;
    },
    onEntitlementChange: changeEmitter.subscribe,
    onEditRefused: refusalEmitter.subscribe,
  };
}

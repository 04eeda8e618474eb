import { createStore, useStore, type StoreApi } from 'zustand';

import { useAccountStores } from './storeContext';
import type { Entitlement } from '../domain/account/entitlement';
import type { EntitlementService } from '../services/account/entitlementService';

interface EntitlementState {
  /** null until the cached entitlement has been read. */
  entitlement: Entitlement | null;
  /** Call it before opening an editor. It returns false and opens the Paywall when expired. */
  requireEditAccess: () => boolean;
  onEditRefused: EntitlementService['onEditRefused'];
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(service: EntitlementService): EntitlementStore {
  const store = createStore<EntitlementState>(() => ({
    entitlement: null,
    requireEditAccess: service.requireEditAccess,
    onEditRefused: service.onEditRefused,
  }));
  service.onEntitlementChange(entitlement => store.setState({ entitlement }));
  return store;
}

export function useEntitlementStore<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useAccountStores().entitlement, selector);
}

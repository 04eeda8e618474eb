import { pick } from 'es-toolkit';
import { useStore, type StoreApi } from 'zustand';

import { createServiceStore } from './createServiceStore';
import { useAccountStores } from './storeContext';
import type { EntitlementService, EntitlementState } from '../services/account/entitlementService';

const ACTION_NAMES = ['requireEditAccess', 'onEditRefused'] as const;

type EntitlementStoreState = EntitlementState &
  Pick<EntitlementService, (typeof ACTION_NAMES)[number]>;

export type EntitlementStore = StoreApi<EntitlementStoreState>;

export function createEntitlementStore(service: EntitlementService): EntitlementStore {
  return createServiceStore(service, pick(service, ACTION_NAMES));
}

export function useEntitlementStore<Value>(
  selector: (state: EntitlementStoreState) => Value,
): Value {
  return useStore(useAccountStores().entitlement, selector);
}

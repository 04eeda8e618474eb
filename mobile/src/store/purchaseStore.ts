import { pick } from 'es-toolkit';
import { useStore, type StoreApi } from 'zustand';

import { createServiceStore } from './createServiceStore';
import { useAccountStores } from './storeContext';
import type { PurchaseService, PurchaseState } from '../services/account/purchaseService';

const ACTION_NAMES = ['loadProducts', 'purchaseProduct', 'restorePurchases'] as const;

type PurchaseStoreState = PurchaseState & Pick<PurchaseService, (typeof ACTION_NAMES)[number]>;

export type PurchaseStore = StoreApi<PurchaseStoreState>;

export function createPurchaseStore(service: PurchaseService): PurchaseStore {
  return createServiceStore(service, pick(service, ACTION_NAMES));
}

export function usePurchaseStore<Value>(selector: (state: PurchaseStoreState) => Value): Value {
  return useStore(useAccountStores().purchase, selector);
}

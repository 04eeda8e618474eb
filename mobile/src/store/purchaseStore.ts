import { createStore, useStore, type StoreApi } from 'zustand';

import { useAccountStores } from './storeContext';
import type { Product } from '../adapters/Billing';
import type {
  PurchaseOutcome,
  PurchaseProblem,
  PurchaseService,
} from '../services/account/purchaseService';

type PurchaseAction = 'purchase' | 'restore';

interface PurchaseState {
  /** null while loading; empty when the store is unreachable. */
  products: Product[] | null;
  runningAction: PurchaseAction | null;
  problem: PurchaseProblem | null;
  loadProducts: () => Promise<void>;
  purchaseProduct: (productId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export function createPurchaseStore(service: PurchaseService): PurchaseStore {
  return createStore<PurchaseState>((set, get) => {
    async function runAction(
      action: PurchaseAction,
      getOutcome: () => Promise<PurchaseOutcome>,
    ): Promise<void> {
      if (get().runningAction !== null) return;
      set({ runningAction: action, problem: null });
      const outcome = await getOutcome();
      const problem = outcome === 'subscribed' || outcome === 'cancelled' ? null : outcome;
      set({ runningAction: null, problem });
    }

    return {
      products: null,
      runningAction: null,
      problem: null,
      async loadProducts() {
        set({ products: null, problem: null });
        set({ products: await service.getProducts() });
      },
      purchaseProduct: productId => runAction('purchase', () => service.purchaseProduct(productId)),
      restorePurchases: () => runAction('restore', service.restorePurchases),
    };
  });
}

export function usePurchaseStore<Value>(selector: (state: PurchaseState) => Value): Value {
  return useStore(useAccountStores().purchase, selector);
}

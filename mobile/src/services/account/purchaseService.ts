import { HttpStatusCode } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntitlementService } from './entitlementService';
import type { Billing, Product, Receipt } from '../../adapters/Billing';
import type { Logger } from '../../adapters/Logger';
import { getApiFailure, getResponseStatus, logRequestError } from '../api/apiFailure';

type PurchaseAction = 'purchase' | 'restore';
type PurchaseProblem =
  'pending' | 'refused' | 'nothingToRestore' | 'otherAccount' | 'invalid' | 'unconfirmed';

export interface PurchaseState {
  /** null while loading; empty when the store is unreachable. */
  products: Product[] | null;
  runningAction: PurchaseAction | null;
  problem: PurchaseProblem | null;
}

export interface PurchaseService {
  store: StoreApi<PurchaseState>;
  loadProducts(): Promise<void>;
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
}

interface Dependencies {
  accountId: string;
  billing: Billing;
  entitlement: EntitlementService;
  logger: Logger;
}

export function createPurchaseService(dependencies: Dependencies): PurchaseService {
  const { accountId, billing, entitlement, logger } = dependencies;
  const store = createStore<PurchaseState>(() => ({
    products: null,
    runningAction: null,
    problem: null,
  }));

  async function submitReceipt(receipt: Receipt): Promise<PurchaseProblem | null> {
    try {
      const { status } = await entitlement.verifyReceipt(receipt);
      return status === 'active' ? null : 'nothingToRestore';
    } catch (error) {
      logRequestError(logger, 'submitReceipt', error);
      if (getResponseStatus(error) === HttpStatusCode.Conflict) return 'otherAccount';
      return getApiFailure(error) === 'refused' ? 'invalid' : 'unconfirmed';
    }
  }

  async function runAction(
    runningAction: PurchaseAction,
    performAction: () => Promise<PurchaseProblem | null>,
  ): Promise<void> {
    if (store.getState().runningAction !== null) return;
    store.setState({ runningAction, problem: null });
    const problem = await performAction().catch(error => {
      logger.logError(runningAction, error);
      return 'refused' as const;
    });
    store.setState({ runningAction: null, problem });
  }

  return {
    store,
    async loadProducts() {
      store.setState({ products: null, problem: null });
      try {
        store.setState({ products: await billing.getProducts() });
      } catch (error) {
        logger.logError('getProducts', error);
        store.setState({ products: [] });
      }
    },
    purchaseProduct: productId =>
      runAction('purchase', async () => {
        const result = await billing.purchase(productId, accountId);
        if (result.status === 'purchased') return submitReceipt(result.receipt);
        return result.status === 'pending' ? 'pending' : null;
      }),
    restorePurchases: () =>
      runAction('restore', async () => {
        const receipt = await billing.restore();
        return receipt === null ? 'nothingToRestore' : submitReceipt(receipt);
      }),
  };
}

import { HttpStatusCode } from 'axios';

import type { EntitlementService } from './entitlementService';
import type { Billing, Product, Receipt } from '../../adapters/Billing';
import { getApiFailure, getResponseStatus } from '../api/apiFailure';
import { createObservableState, type ObservableState } from '../createObservableState';

type PurchaseAction = 'purchase' | 'restore';
type PurchaseProblem =
  'pending' | 'refused' | 'nothingToRestore' | 'otherAccount' | 'invalid' | 'unconfirmed';

export interface PurchaseState {
  /** null while loading; empty when the store is unreachable. */
  products: Product[] | null;
  runningAction: PurchaseAction | null;
  problem: PurchaseProblem | null;
}

export interface PurchaseService extends ObservableState<PurchaseState> {
  loadProducts(): Promise<void>;
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
}

interface Dependencies {
  accountId: string;
  billing: Billing;
  entitlement: EntitlementService;
}

export function createPurchaseService(dependencies: Dependencies): PurchaseService {
  const { accountId, billing, entitlement } = dependencies;
  const { getState, setState, onStateChange } = createObservableState<PurchaseState>({
    products: null,
    runningAction: null,
    problem: null,
  });

  async function submitReceipt(receipt: Receipt): Promise<PurchaseProblem | null> {
    try {
      const { status } = await entitlement.verifyReceipt(receipt);
      return status === 'active' ? null : 'nothingToRestore';
    } catch (error) {
      if (getResponseStatus(error) === HttpStatusCode.Conflict) return 'otherAccount';
      return getApiFailure(error) === 'refused' ? 'invalid' : 'unconfirmed';
    }
  }

  async function runAction(
    runningAction: PurchaseAction,
    performAction: () => Promise<PurchaseProblem | null>,
  ): Promise<void> {
    if (getState().runningAction !== null) return;
    setState({ runningAction, problem: null });
    const problem = await performAction().catch(() => 'refused' as const);
    setState({ runningAction: null, problem });
  }

  return {
    getState,
    onStateChange,
    async loadProducts() {
      setState({ products: null, problem: null });
      setState({ products: await billing.getProducts().catch(() => []) });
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

import { HttpStatusCode } from 'axios';

import type { EntitlementService } from './entitlementService';
import type { Billing, Product, Receipt } from '../../adapters/Billing';
import { getApiFailure, getResponseStatus } from '../api/apiFailure';

export type PurchaseProblem =
  'pending' | 'refused' | 'nothingToRestore' | 'otherAccount' | 'invalid' | 'unconfirmed';

export type PurchaseOutcome = 'subscribed' | 'cancelled' | PurchaseProblem;

export interface PurchaseService {
  /** Resolves with an empty list when the store is unreachable. */
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<PurchaseOutcome>;
}

interface Dependencies {
  accountId: string;
  billing: Billing;
  entitlement: EntitlementService;
}

export function createPurchaseService(dependencies: Dependencies): PurchaseService {
  const { accountId, billing, entitlement } = dependencies;

  async function submitReceipt(receipt: Receipt): Promise<PurchaseOutcome> {
    try {
      const { status } = await entitlement.verifyReceipt(receipt);
      return status === 'active' ? 'subscribed' : 'nothingToRestore';
    } catch (error) {
      if (getResponseStatus(error) === HttpStatusCode.Conflict) return 'otherAccount';
      return getApiFailure(error) === 'refused' ? 'invalid' : 'unconfirmed';
    }
  }

  return {
    getProducts: () => billing.getProducts().catch(() => []),
    purchaseProduct: productId =>
      billing.purchase(productId, accountId).then(
        result => (result.status === 'purchased' ? submitReceipt(result.receipt) : result.status),
        () => 'refused',
      ),
    restorePurchases: () =>
      billing.restore().then(
        receipt => (receipt === null ? 'nothingToRestore' : submitReceipt(receipt)),
        () => 'refused',
      ),
  };
}

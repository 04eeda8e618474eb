import type { Billing, Product, Receipt } from '@tinlet/mobile/src/adapters/Billing';
import { delay } from 'es-toolkit';

import { devControlsStore, getDevControls } from '../controls/devControlsStore';

const PURCHASE_DURATION_MS = 600;

const PRODUCTS: Product[] = [
  { id: 'tinlet.yearly', period: 'year', displayPrice: '€14.99' },
  { id: 'tinlet.monthly', period: 'month', displayPrice: '€1.99' },
];

async function getCurrentReceipt(): Promise<Receipt | null> {
  const token = getDevControls().receiptToken;
  return token === null ? null : { store: 'apple', token };
}

function issueReceipt(productId: string): Receipt {
  const token = `dev:active:${productId}`;
  devControlsStore.setState({ receiptToken: token });
  return { store: 'apple', token };
}

export const devBilling: Billing = {
  manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
  async getProducts() {
    return getDevControls().purchaseOutcome === 'unavailable' ? [] : PRODUCTS;
  },
  async purchase(productId) {
    await delay(PURCHASE_DURATION_MS);
    const { purchaseOutcome } = getDevControls();
    if (purchaseOutcome === 'pending') return { status: 'pending' };
    if (purchaseOutcome !== 'purchased') throw new Error(`purchaseOutcome is ${purchaseOutcome}`);
    return { status: 'purchased', receipt: issueReceipt(productId) };
  },
  restore: async () =>
    getDevControls().hasRestorablePurchase ? issueReceipt('tinlet.yearly') : getCurrentReceipt(),
  currentReceipt: getCurrentReceipt,
  finishPurchases: () => Promise.resolve(),
  onPurchaseUpdate: listener =>
    devControlsStore.subscribe((controls, previousControls) => {
      if (controls.receiptToken !== previousControls.receiptToken) listener();
    }),
};

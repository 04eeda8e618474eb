import type { Billing, Product, Receipt } from '../src/adapters/Billing';

export const RECEIPT: Receipt = { store: 'apple', token: 'signed-transaction' };

const PRODUCTS: Product[] = [
  { id: 'tinlet.yearly', period: 'year', displayPrice: '€14.99' },
  { id: 'tinlet.monthly', period: 'month', displayPrice: '€1.99' },
];

export function createFakeBilling(): jest.Mocked<Billing> {
  return {
    manageSubscriptionUrl: 'https://store.example/subscriptions',
    getProducts: jest.fn().mockResolvedValue(PRODUCTS),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', receipt: RECEIPT }),
    restore: jest.fn().mockResolvedValue(null),
    currentReceipt: jest.fn().mockResolvedValue(null),
    onPurchaseUpdate: jest.fn().mockReturnValue(jest.fn()),
    finishPurchases: jest.fn().mockResolvedValue(undefined),
  };
}

import { createStoreBilling } from './storeBilling';
import { StoreBilling } from '../../../modules/store-billing';

jest.mock('../../../modules/store-billing', () => ({
  StoreBilling: { getPrices: jest.fn(), purchase: jest.fn(), getCurrentToken: jest.fn() },
}));

it('lists only the products that the store sells', async () => {
  StoreBilling.getPrices.mockResolvedValue({ 'tinlet.monthly': '$1.99' });

  expect(await createStoreBilling('ios').getProducts()).toEqual([
    { id: 'tinlet.monthly', period: 'month', displayPrice: '$1.99' },
  ]);
});

it('returns the receipt of a completed purchase', async () => {
  StoreBilling.purchase.mockResolvedValue({ status: 'purchased', token: 'purchase-token' });

  expect(await createStoreBilling('android').purchase('tinlet.yearly', 'account-1')).toEqual({
    status: 'purchased',
    receipt: { store: 'google', token: 'purchase-token' },
  });
});

it('has no current receipt without a token', async () => {
  StoreBilling.getCurrentToken.mockResolvedValue(null);

  expect(await createStoreBilling('ios').currentReceipt()).toBeNull();
});

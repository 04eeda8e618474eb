import dayjs from 'dayjs';
import { delay } from 'es-toolkit';

import { createFakeAdapters } from '../../../test/createFakeAdapters';
import { RECEIPT } from '../../../test/createFakeBilling';
import { buildEntitlement, mockApi, SESSION } from '../../../test/mockApi';
import { createServices } from '../createServices';

const EXPIRED = buildEntitlement({ status: 'expired' });
const ACTIVE = buildEntitlement({
  status: 'active',
  trialEndsAt: '2020-01-01T00:00:00Z',
  expiresAt: dayjs().add(1, 'month').toISOString(),
});

async function signInWithEntitlement(entitlement) {
  const api = mockApi({ entitlement });
  const adapters = createFakeAdapters();
  const services = createServices(adapters, 'https://tinlet.example');
  await services.signIn.signIn();
  const service = services.getAccountServices(SESSION.account.id).entitlement;
  await service.loadEntitlement();
  return { api, billing: adapters.billing, service };
}

it('keeps edit access for a subscriber who is offline', async () => {
  const { api, service } = await signInWithEntitlement(ACTIVE);
  api.onPost('/entitlements/verify').networkError();

  await service.refreshEntitlement();

  expect(service.requireEditAccess()).toBe(true);
});

it('refuses edit access after the server reports expiry', async () => {
  const { api, service } = await signInWithEntitlement(ACTIVE);
  api.onPost('/entitlements/verify').reply(200, EXPIRED);

  await service.refreshEntitlement();

  expect(service.requireEditAccess()).toBe(false);
});

it.each([409, 503])('asks again without the receipt after HTTP %d for it', async status => {
  const { api, billing, service } = await signInWithEntitlement(EXPIRED);
  billing.currentReceipt.mockResolvedValue(RECEIPT);
  api
    .onPost('/entitlements/verify')
    .reply(({ data }) => (JSON.parse(data).receipt ? [status] : [200, ACTIVE]));

  await service.refreshEntitlement();

  expect(service.requireEditAccess()).toBe(true);
});

it('keeps a purchase when an earlier refresh is answered late', async () => {
  const { api, service } = await signInWithEntitlement(EXPIRED);
  let purchase;
  api.onPost('/entitlements/verify').reply(async ({ data }) => {
    if (JSON.parse(data).receipt) return [200, ACTIVE];
    purchase = service.verifyReceipt(RECEIPT);
    await delay(10);
    return [200, EXPIRED];
  });

  await service.refreshEntitlement();
  await purchase;

  expect(service.requireEditAccess()).toBe(true);
});

it.each([
  [200, 1],
  [503, 0],
])('after HTTP %d for a receipt, finishes the purchase %d times', async (status, expectedCount) => {
  const { api, billing, service } = await signInWithEntitlement(EXPIRED);
  billing.currentReceipt.mockResolvedValue(RECEIPT);
  api.onPost('/entitlements/verify').reply(status, ACTIVE);

  await service.refreshEntitlement();

  expect(billing.finishPurchases).toHaveBeenCalledTimes(expectedCount);
});

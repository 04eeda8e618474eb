import { createShopService } from './shopService';
import { buildShop } from '../../../test/buildShop';
import { createFakeFileStore } from '../../../test/createFakeStorage';
import { createMockedApiClient } from '../../../test/createMockedApiClient';

const UPDATED_AT = '2027-01-01T10:00:00Z';
const FULL_RESPONSE = {
  items: [buildShop({ id: 'first' }), buildShop({ id: 'second' })],
  removedIds: [],
  shopsUpdatedAt: UPDATED_AT,
};

function setUpService(fileStore = createFakeFileStore()) {
  const { apiClient, api } = createMockedApiClient();
  const service = createShopService({ fileStore, apiClient, logger: { logError: jest.fn() } });
  const getShopIds = () => Object.keys(service.store.getState().shopsById);
  return { api, service, fileStore, getShopIds };
}

async function setUpServiceWithCache() {
  const { api, service, fileStore } = setUpService();
  api.onGet('/shops').reply(200, FULL_RESPONSE);
  await service.refreshShops();
  return setUpService(fileStore);
}

describe('refreshShops', () => {
  it('sends the cached server timestamp as updatedSince', async () => {
    const { api, service } = await setUpServiceWithCache();
    api.onGet('/shops').reply(200, { ...FULL_RESPONSE, items: [] });

    await service.refreshShops();

    expect(api.history.get[0].params).toEqual({ updatedSince: UPDATED_AT });
  });

  it('applies additions and removals to the cached directory', async () => {
    const { api, service, getShopIds } = await setUpServiceWithCache();
    const changes = { items: [buildShop({ id: 'third' })], removedIds: ['first'] };
    api.onGet('/shops').reply(200, { ...FULL_RESPONSE, ...changes });

    await service.refreshShops();

    expect(getShopIds()).toEqual(['second', 'third']);
  });

  it('publishes the cached directory when the request fails', async () => {
    const { api, service, getShopIds } = await setUpServiceWithCache();
    api.onGet('/shops').networkError();

    await service.refreshShops();

    expect(getShopIds()).toEqual(['first', 'second']);
  });

  it('sets status to failed when the request fails without a cache', async () => {
    const { api, service } = setUpService();
    api.onGet('/shops').networkError();

    await service.refreshShops();

    expect(service.store.getState().status).toBe('failed');
  });

  it('downloads the whole directory when the cache is corrupt', async () => {
    const { api, service, fileStore } = await setUpServiceWithCache();
    await fileStore.writeText('shops/directory.json', '{"formatVersion":');
    api.onGet('/shops').reply(200, FULL_RESPONSE);

    await service.refreshShops();

    expect(api.history.get[0].params).toEqual({ updatedSince: undefined });
  });
});

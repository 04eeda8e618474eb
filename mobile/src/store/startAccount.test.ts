import { startAccount } from './startAccount';
import { createFakeAdapters } from '../../test/createFakeAdapters';
import { mockApi, SESSION } from '../../test/mockApi';
import { EMPTY_SNAPSHOT } from '../domain/inventory/snapshot';
import { createServices } from '../services/createServices';

const REFRESHED_URLS = ['/entitlements/verify', '/paints', '/shops', '/snapshot'];

async function startSignedInAccount() {
  const api = mockApi();
  const adapters = createFakeAdapters();
  const services = createServices(adapters, 'https://tinlet.example');
  await services.session.saveSession(SESSION);
  const stopAccount = startAccount(services, SESSION.account.id);
  await jest.runAllTimersAsync();
  api.resetHistory();

  async function getRequestedUrls() {
    await jest.runAllTimersAsync();
    return api.history.map(request => request.url).sort();
  }
  return { lifecycle: adapters.lifecycle, stopAccount, getRequestedUrls };
}

beforeEach(() => jest.useFakeTimers());

it("refreshes all of the server's data on resume", async () => {
  const { lifecycle, getRequestedUrls } = await startSignedInAccount();

  lifecycle.emitResume();

  expect(await getRequestedUrls()).toEqual(REFRESHED_URLS);
});

it("refreshes all of the server's data when the connection returns", async () => {
  const { lifecycle, getRequestedUrls } = await startSignedInAccount();

  lifecycle.emitConnectivityChange(true);

  expect(await getRequestedUrls()).toEqual(REFRESHED_URLS);
});

it('sends no request after it was stopped', async () => {
  const { lifecycle, stopAccount, getRequestedUrls } = await startSignedInAccount();

  stopAccount();
  lifecycle.emitResume();

  expect(await getRequestedUrls()).toEqual([]);
});

describe('on a device that has synced before', () => {
  async function launchSyncedDevice() {
    const api = mockApi();
    const services = createServices(createFakeAdapters(), 'https://tinlet.example');
    await services.session.saveSession(SESSION);
    await services.getAccountServices(SESSION.account.id).inventory.acceptSnapshot({
      snapshot: EMPTY_SNAPSHOT,
      snapshotText: JSON.stringify(EMPTY_SNAPSHOT),
      etag: '"synced"',
    });
    const stopAccount = startAccount(services, SESSION.account.id);

    async function getUrlsAfter(durationMs) {
      await jest.advanceTimersByTimeAsync(durationMs);
      return api.history.map(request => request.url);
    }
    return { stopAccount, getUrlsAfter };
  }

  it('does not sync in the first second', async () => {
    const { getUrlsAfter } = await launchSyncedDevice();

    expect(await getUrlsAfter(900)).not.toContain('/snapshot');
  });

  it('syncs after the first second', async () => {
    const { getUrlsAfter } = await launchSyncedDevice();

    expect(await getUrlsAfter(1100)).toContain('/snapshot');
  });

  it('never syncs if it is stopped in the first second', async () => {
    const { stopAccount, getUrlsAfter } = await launchSyncedDevice();

    stopAccount();

    expect(await getUrlsAfter(60_000)).not.toContain('/snapshot');
  });
});

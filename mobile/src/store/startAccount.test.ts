import { startAccount } from './startAccount';
import { createFakeAdapters } from '../../test/createFakeAdapters';
import { mockApi, SESSION } from '../../test/mockApi';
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

describe('while the launch keeps the JavaScript thread busy', () => {
  async function launchBusyDevice() {
    const api = mockApi();
    const adapters = createFakeAdapters();
    let resolveIdle;
    adapters.lifecycle.waitUntilIdle.mockReturnValue(
      new Promise(resolve => (resolveIdle = resolve)),
    );
    const services = createServices(adapters, 'https://tinlet.example');
    await services.session.saveSession(SESSION);
    const stopAccount = startAccount(services, SESSION.account.id);
    await jest.runAllTimersAsync();

    async function becomeIdle() {
      resolveIdle();
      await jest.runAllTimersAsync();
    }
    const { inventory } = services.getAccountServices(SESSION.account.id);
    return { api, inventory, lifecycle: adapters.lifecycle, stopAccount, becomeIdle };
  }

  it('loads the inventory', async () => {
    const { inventory } = await launchBusyDevice();

    expect(inventory.getState().loadStatus).toBe('loaded');
  });

  it('sends no request when the phone first reports its connection', async () => {
    const { api, lifecycle } = await launchBusyDevice();

    lifecycle.emitConnectivityChange(true);
    await jest.runAllTimersAsync();

    expect(api.history).toHaveLength(0);
  });

  it("refreshes all of the server's data once the thread is idle", async () => {
    const { api, becomeIdle } = await launchBusyDevice();

    await becomeIdle();

    expect(api.history.map(request => request.url)).toEqual(expect.arrayContaining(REFRESHED_URLS));
  });

  it('never sends a request if the account is stopped', async () => {
    const { api, stopAccount, becomeIdle } = await launchBusyDevice();

    stopAccount();
    await becomeIdle();

    expect(api.history).toHaveLength(0);
  });
});

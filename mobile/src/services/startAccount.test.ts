import { createServices } from './createServices';
import { startAccount } from './startAccount';
import { createFakeAdapters } from '../../test/createFakeAdapters';
import { mockApi, SESSION } from '../../test/mockApi';

const REFRESHED_URLS = ['/entitlements/verify', '/files', '/paints', '/shops', '/snapshot/patches'];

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

it('sends no request if it is stopped while the stored data loads', async () => {
  const api = mockApi();
  const services = createServices(createFakeAdapters(), 'https://tinlet.example');
  await services.session.saveSession(SESSION);
  const stopAccount = startAccount(services, SESSION.account.id);

  stopAccount();
  await jest.runAllTimersAsync();

  expect(api.history).toHaveLength(0);
});

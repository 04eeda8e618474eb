import { act, render, screen } from '@testing-library/react-native';

import { buildOwnEdit } from '../../../test/buildInventory';
import { buildPaint } from '../../../test/buildPaint';
import { createFakeAdapters } from '../../../test/createFakeAdapters';
import { mockApi, SESSION } from '../../../test/mockApi';
import { pressControl } from '../../../test/pressControl';
import { App } from '../../App';
import { createServices } from '../../services/createServices';

const SERVER_URL = 'https://tinlet.example';
const CATALOG_PATH = 'catalog/catalog.json';

async function createUsedDevice() {
  const adapters = createFakeAdapters();
  const services = createServices(adapters, SERVER_URL);
  await services.session.saveSession(SESSION);
  await services.catalog.refreshCatalog();
  const { inventory, sync } = services.getAccountServices(SESSION.account.id);
  await inventory.dispatchEdit([buildOwnEdit(buildPaint().id)]);
  await sync.syncInventory();
  return adapters;
}

/** Launches the app offline. The read of the cached catalog ends when finishRead is called. */
async function launchWithPendingRead() {
  const api = mockApi();
  api.onPut('/snapshot').reply(204, '', { etag: '"synced"' });
  const adapters = await createUsedDevice();
  api.reset();
  api.onAny().networkError();
  const { readText } = adapters.fileStore;
  const catalogText = await readText(CATALOG_PATH);
  let resolveRead;
  const pendingRead = new Promise(resolve => (resolveRead = resolve));
  adapters.fileStore.readText = path => (path === CATALOG_PATH ? pendingRead : readText(path));

  render(<App services={createServices(adapters, SERVER_URL)} />);
  await screen.findAllByRole('tab');
  return { finishRead: (text = catalogText) => act(async () => resolveRead(text)) };
}

describe('while the cached catalog is being read', () => {
  it("shows Home's counts", async () => {
    await launchWithPendingRead();

    expect(screen.getByRole('button', { name: 'Stash, 1' })).toBeOnTheScreen();
  });

  it('shows no sync indicator for a collection that is synced', async () => {
    await launchWithPendingRead();

    expect(screen.queryByRole('button', { name: /sync/i })).not.toBeOnTheScreen();
  });

  it('opens a screen, which shows its paints after the read', async () => {
    const { finishRead } = await launchWithPendingRead();

    await pressControl('Stash, 1');
    await finishRead();

    expect(await screen.findByRole('checkbox', { name: 'Owned: XF-1 Flat black' })).toBeChecked();
  });

  it('replaces Home with the download when the cache is corrupt', async () => {
    const { finishRead } = await launchWithPendingRead();

    await finishRead('{');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

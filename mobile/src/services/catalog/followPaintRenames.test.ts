import { createStore } from 'zustand/vanilla';

import { followPaintRenames } from './followPaintRenames';
import { buildCatalog } from '../../../test/buildCatalog';
import { buildInventory, buildOwnEdit } from '../../../test/buildInventory';
import { buildPaint } from '../../../test/buildPaint';

const RENAMING_CATALOG = buildCatalog(
  [buildPaint({ id: 'new' })],
  [{ id: 'old', replacementId: 'new' }],
);

function startFollowing(ownedPaintId: string, dispatchStatus = 'stored') {
  const inventory = buildInventory({
    type: 'setPaintsOwned',
    paintIds: [ownedPaintId],
    owned: true,
  });
  const catalogService = { store: createStore(() => ({ catalog: null })) };
  const dispatchEdit = jest.fn().mockResolvedValue({ status: dispatchStatus });
  const inventoryService = { store: createStore(() => ({ inventory })), dispatchEdit };
  followPaintRenames(catalogService, inventoryService);
  return { catalogService, inventoryService, dispatchEdit };
}

beforeEach(() => jest.useFakeTimers());

it('replaces a former id when the catalog arrives', () => {
  const { catalogService, dispatchEdit } = startFollowing('old');

  catalogService.store.setState({ catalog: RENAMING_CATALOG });

  expect(dispatchEdit).toHaveBeenCalledWith([
    { type: 'replacePaintIds', newIdByOldId: { old: 'new' } },
  ]);
});

it('replaces a former id that a sync brings', async () => {
  const { catalogService, inventoryService, dispatchEdit } = startFollowing('new');
  catalogService.store.setState({ catalog: RENAMING_CATALOG });

  inventoryService.store.setState({ inventory: buildInventory(buildOwnEdit('old')) });
  await jest.runAllTimersAsync();

  expect(dispatchEdit).toHaveBeenCalledWith([
    { type: 'replacePaintIds', newIdByOldId: { old: 'new' } },
  ]);
});

it.each([
  ['catalogService', { progress: { paintCount: 1, totalCount: 2 } }],
  ['inventoryService', { unsyncedEditCount: 0 }],
])('searches no renames when %s only sets %j', async (serviceName, state) => {
  const services = startFollowing('new');
  const findRenames = jest.fn(() => ({}));
  services.catalogService.store.setState({ catalog: { findRenames } });
  findRenames.mockClear();

  services[serviceName].store.setState(state);
  await jest.runAllTimersAsync();

  expect(findRenames).not.toHaveBeenCalled();
});

it('dispatches nothing when every id is current', () => {
  const { catalogService, dispatchEdit } = startFollowing('new');

  catalogService.store.setState({ catalog: RENAMING_CATALOG });

  expect(dispatchEdit).not.toHaveBeenCalled();
});

it('does not repeat an edit that could not be written', async () => {
  const { catalogService, inventoryService, dispatchEdit } = startFollowing('old', 'writeFailed');
  catalogService.store.setState({ catalog: RENAMING_CATALOG });
  await jest.runAllTimersAsync();

  inventoryService.store.setState({ inventory: buildInventory(buildOwnEdit('old')) });
  await jest.runAllTimersAsync();

  expect(dispatchEdit).toHaveBeenCalledTimes(1);
});

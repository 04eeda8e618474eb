import { followPaintRenames } from './followPaintRenames';
import { buildCatalog } from '../../../test/buildCatalog';
import { buildInventory, buildOwnEdit } from '../../../test/buildInventory';
import { buildPaint } from '../../../test/buildPaint';
import { createObservableState } from '../createObservableState';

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
  const catalogService = createObservableState({ catalog: null });
  const dispatchEdit = jest.fn().mockResolvedValue({ status: dispatchStatus });
  const inventoryService = { ...createObservableState({ inventory }), dispatchEdit };
  followPaintRenames(catalogService, inventoryService);
  return { catalogService, inventoryService, dispatchEdit };
}

beforeEach(() => jest.useFakeTimers());

it('replaces a former id when the catalog arrives', () => {
  const { catalogService, dispatchEdit } = startFollowing('old');

  catalogService.setState({ catalog: RENAMING_CATALOG });

  expect(dispatchEdit).toHaveBeenCalledWith([
    { type: 'replacePaintIds', newIdByOldId: { old: 'new' } },
  ]);
});

it('replaces a former id that a sync brings', async () => {
  const { catalogService, inventoryService, dispatchEdit } = startFollowing('new');
  catalogService.setState({ catalog: RENAMING_CATALOG });

  inventoryService.setState({ inventory: buildInventory(buildOwnEdit('old')) });
  await jest.runAllTimersAsync();

  expect(dispatchEdit).toHaveBeenCalledWith([
    { type: 'replacePaintIds', newIdByOldId: { old: 'new' } },
  ]);
});

it('dispatches nothing when every id is current', () => {
  const { catalogService, dispatchEdit } = startFollowing('new');

  catalogService.setState({ catalog: RENAMING_CATALOG });

  expect(dispatchEdit).not.toHaveBeenCalled();
});

it('does not repeat an edit that could not be written', async () => {
  const { catalogService, inventoryService, dispatchEdit } = startFollowing('old', 'writeFailed');
  catalogService.setState({ catalog: RENAMING_CATALOG });
  await jest.runAllTimersAsync();

  inventoryService.setState({});
  await jest.runAllTimersAsync();

  expect(dispatchEdit).toHaveBeenCalledTimes(1);
});

import { buildInventory, editInventory } from '../../../test/buildInventory';

describe('replacePaintIds', () => {
  const renameEdit = { type: 'replacePaintIds', newIdByOldId: { old: 'new' } } as const;

  it('keeps a renamed paint at its index in the stash', () => {
    const inventory = buildInventory({
      type: 'setPaintsOwned',
      paintIds: ['old', 'other'],
      owned: true,
    });

    expect(editInventory(inventory, renameEdit).stashPaintIds).toEqual(['new', 'other']);
  });

  it('renames the paint in lists', () => {
    const inventory = buildInventory(
      { type: 'createList', listId: 'raf', name: 'RAF' },
      { type: 'addPaintsToList', listId: 'raf', paintIds: ['old'] },
    );

    expect(editInventory(inventory, renameEdit).lists.raf.paintIds).toEqual(['new']);
  });

  it('renames the paint of a linked barcode', () => {
    const inventory = buildInventory({ type: 'linkBarcode', barcode: '12345670', paintId: 'old' });

    expect(Object.values(editInventory(inventory, renameEdit).paintIdByBarcode)).toEqual(['new']);
  });

  it('adds up the quantities of two owned paints that became one', () => {
    const inventory = buildInventory({
      type: 'setPaintsOwned',
      paintIds: ['old', 'new'],
      owned: true,
    });

    expect(editInventory(inventory, renameEdit).paintStates.new.quantity).toBe(2);
  });

  it('keeps a paint owned when it is merged into one that is not', () => {
    const inventory = buildInventory(
      { type: 'setPaintsFavorite', paintIds: ['new'], favorite: true },
      { type: 'setPaintsOwned', paintIds: ['old'], owned: true },
    );

    expect(editInventory(inventory, renameEdit).paintStates.new).toMatchObject({
      owned: true,
      favorite: true,
    });
  });
});

it('replaces the id of a favorite type', () => {
  const inventory = buildInventory(
    { type: 'setTypeFavorite', typeId: 'old', favorite: true },
    { type: 'replacePaintIds', newIdByOldId: { old: 'new' } },
  );

  expect(inventory.favoriteTypeIds).toEqual(['new']);
});

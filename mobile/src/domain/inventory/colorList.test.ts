import { STASH_LIST_ID } from './colorList';
import { buildInventory, editInventory } from '../../../test/buildInventory';

const INVENTORY = buildInventory(
  { type: 'setPaintsOwned', paintIds: ['red', 'green'], owned: true },
  { type: 'createList', listId: 'raf', name: 'RAF' },
  { type: 'addPaintsToList', listId: 'raf', paintIds: ['red', 'green', 'blue'] },
);

describe('list edits', () => {
  it('appends only the paints that the list lacks', () => {
    const { lists } = editInventory(INVENTORY, {
      type: 'addPaintsToList',
      listId: 'raf',
      paintIds: ['sky', 'red'],
    });

    expect(lists.raf.paintIds).toEqual(['red', 'green', 'blue', 'sky']);
  });

  it('moves a paint to toIndex', () => {
    const { lists } = editInventory(INVENTORY, {
      type: 'movePaintInList',
      listId: 'raf',
      paintId: 'red',
      toIndex: 2,
    });

    expect(lists.raf.paintIds).toEqual(['green', 'blue', 'red']);
  });

  it('reorders the stash', () => {
    const { stashPaintIds } = editInventory(INVENTORY, {
      type: 'movePaintInList',
      listId: STASH_LIST_ID,
      paintId: 'green',
      toIndex: 0,
    });

    expect(stashPaintIds).toEqual(['green', 'red']);
  });

  it('ignores a move of a paint that another device removed', () => {
    const { lists } = editInventory(INVENTORY, {
      type: 'movePaintInList',
      listId: 'raf',
      paintId: 'sky',
      toIndex: 0,
    });

    expect(lists.raf.paintIds).toEqual(['red', 'green', 'blue']);
  });

  it('keeps ownership when a list is deleted', () => {
    const { stashPaintIds } = editInventory(INVENTORY, { type: 'deleteList', listId: 'raf' });

    expect(stashPaintIds).toEqual(['red', 'green']);
  });
});

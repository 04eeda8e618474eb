import { screen, userEvent } from '@testing-library/react-native';

import { buildPaint } from '../../../test/buildPaint';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/renderApp';

const PAINTS = [
  buildPaint({ id: 'red', code: 'X-7', name: 'Red', hex: '#FF0000' }),
  buildPaint({ id: 'blue', code: 'X-4', name: 'Blue', hex: '#0000FF' }),
];
const CUSTOM_LIST = { kind: 'list', listId: 'raf' };
const LIST_EDITS = [
  { type: 'createList', listId: 'raf', name: 'RAF' },
  { type: 'addPaintsToList', listId: 'raf', paintIds: ['red', 'blue'] },
];
const OWNED_EDIT = { type: 'setPaintsOwned', paintIds: ['red', 'blue'], owned: true };
const TO_BUY_EDIT = { type: 'setPaintsToBuy', paintIds: ['red', 'blue'], toBuy: true };

function renderList(source, edits) {
  return renderScreen('PaintList', { params: { source }, edits, api: mockApi({ paints: PAINTS }) });
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function getVisibleCodes() {
  return screen.queryAllByText(/^X-\d$/).map(text => text.props.children);
}

describe('a custom list', () => {
  it('shows only the paints that match the query', async () => {
    await renderList(CUSTOM_LIST, LIST_EDITS);

    await userEvent.paste(screen.getByRole('searchbox'), 'blue');

    expect(getVisibleCodes()).toEqual(['X-4']);
  });

  it('sorts by the chosen order', async () => {
    await renderList(CUSTOM_LIST, LIST_EDITS);

    await pressControl('radio', 'By name');

    expect(getVisibleCodes()).toEqual(['X-4', 'X-7']);
  });

  it('moves a paint with the arrow buttons', async () => {
    const { getInventory } = await renderList(CUSTOM_LIST, LIST_EDITS);

    await pressControl('button', 'More options');
    await pressControl('button', 'Reorder');
    await pressControl('button', 'Move down: X-7 Red');

    expect(getInventory().lists.raf.paintIds).toEqual(['blue', 'red']);
  });

  it('stores the trimmed name on rename', async () => {
    const { getInventory } = await renderList(CUSTOM_LIST, LIST_EDITS);

    await pressControl('button', 'More options');
    await pressControl('button', 'Rename list');
    await userEvent.paste(screen.getByLabelText('List name'), ' Navy ');
    await pressControl('button', 'Save');

    expect(getInventory().lists.raf.name).toBe('Navy');
  });

  it('removes the selected paints', async () => {
    const { getInventory } = await renderList(CUSTOM_LIST, LIST_EDITS);

    await userEvent.longPress(screen.getByRole('button', { name: /X-7 Red/ }));
    await pressControl('button', 'More options');
    await pressControl('button', 'Remove from this list');

    expect(getInventory().lists.raf.paintIds).toEqual(['blue']);
  });

  it('is restored with its paints by Undo after deletion', async () => {
    const { getInventory } = await renderList(CUSTOM_LIST, LIST_EDITS);

    await pressControl('button', 'More options');
    await pressControl('button', /Delete list/);
    await pressControl('button', 'Undo');

    expect(getInventory().lists.raf.paintIds).toEqual(['red', 'blue']);
  });
});

describe('To-buy', () => {
  it('moves a bought paint to the stash', async () => {
    const { getInventory } = await renderList({ kind: 'toBuy' }, [TO_BUY_EDIT]);

    await pressControl('checkbox', 'Bought: X-7 Red');

    expect(getInventory()).toMatchObject({ stashPaintIds: ['red'], toBuyPaintIds: ['blue'] });
  });

  it('sends its paints as a message', async () => {
    const { adapters } = await renderList({ kind: 'toBuy' }, [TO_BUY_EDIT]);

    await pressControl('button', 'Send as a message');

    expect(adapters.sharing.shareMessage).toHaveBeenCalledWith(
      'Tamiya – X-4 – Blue\nTamiya – X-7 – Red',
    );
  });

  it.each([
    [/The whole list/, 'Tamiya – X-4 – Blue\nTamiya – X-7 – Red'],
    [/Only the paints shown/, 'Tamiya – X-4 – Blue'],
  ])('sends the scope %s of a filtered list', async (scopeName, expectedText) => {
    const { adapters } = await renderList({ kind: 'toBuy' }, [TO_BUY_EDIT]);
    await userEvent.paste(screen.getByRole('searchbox'), 'blue');

    await pressControl('button', 'Send as a message');
    await pressControl('button', scopeName);

    expect(adapters.sharing.shareMessage).toHaveBeenCalledWith(expectedText);
  });

  it('reports a share sheet that fails to open', async () => {
    const { adapters } = await renderList({ kind: 'toBuy' }, [TO_BUY_EDIT]);
    adapters.sharing.shareTextFile.mockRejectedValue(new Error('ENOSPC'));

    await pressControl('button', 'Share');

    expect(await screen.findByText('Couldn’t share this list. Try again.')).toBeOnTheScreen();
  });
});

describe('Stash', () => {
  it('filters by running low', async () => {
    const stockEdit = {
      type: 'updatePaintStock',
      paintIds: ['red'],
      changes: { isLowStock: true },
    };
    await renderList({ kind: 'stash' }, [OWNED_EDIT, stockEdit]);

    await pressControl('checkbox', 'Running low');

    expect(getVisibleCodes()).toEqual(['X-7']);
  });

  it('shows quantity and storageLocation in a row', async () => {
    const changes = { quantity: 3, storageLocation: 'Drawer 2' };
    await renderList({ kind: 'stash' }, [
      OWNED_EDIT,
      { type: 'updatePaintStock', paintIds: ['red'], changes },
    ]);

    expect(screen.getByText('Tamiya · 3 pots · Drawer 2')).toBeOnTheScreen();
  });

  it('restores a removed paint at its index on Undo', async () => {
    const { getInventory } = await renderList({ kind: 'stash' }, [OWNED_EDIT]);

    await pressControl('checkbox', 'Owned: X-7 Red');
    await pressControl('button', 'Undo');

    expect(getInventory().stashPaintIds).toEqual(['red', 'blue']);
  });
});

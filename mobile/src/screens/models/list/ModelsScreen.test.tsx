import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderApp';

const CREATE_MODELS = {
  type: 'createModels',
  models: [
    { id: 'spitfire', name: 'Spitfire', status: 'building' },
    { id: 'yamato', name: 'Yamato' },
  ],
};
const SEARCH = {
  id: 'ships',
  name: 'Ships',
  query: 'yamato',
  statuses: [],
  shopId: null,
  isReadyOnly: false,
};

async function renderWithSavedSearch() {
  const app = await renderScreen('Models', {
    edits: [CREATE_MODELS, { type: 'saveSearch', search: SEARCH }],
  });
  await pressButton('Saved searches');
  return app;
}

describe('saved searches', () => {
  it('saves the current query and status under a name', async () => {
    const { getInventory } = await renderScreen('Models', { edits: [CREATE_MODELS] });
    fireEvent.changeText(screen.getByLabelText('Name, status or shop'), 'spit');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Building' }));
    await pressButton('Saved searches');
    await pressButton('Save this search');
    fireEvent.changeText(screen.getByLabelText('Name'), 'On the bench');

    await pressButton('Save');

    expect(Object.values(getInventory().savedSearches)).toMatchObject([
      { name: 'On the bench', query: 'spit', statuses: ['building'] },
    ]);
  });

  it('filters the list by the chosen search', async () => {
    await renderWithSavedSearch();

    await userEvent.press(screen.getByRole('radio', { name: 'Ships' }));

    expect(screen.getByText('Yamato')).toBeOnTheScreen();
    expect(screen.queryByText('Spitfire')).not.toBeOnTheScreen();
  });

  it('edits a search', async () => {
    const { getInventory } = await renderWithSavedSearch();
    await pressButton('Edit Ships');
    fireEvent.changeText(screen.getByLabelText('Search for'), '1/350');

    await pressButton('Save');

    expect(getInventory().savedSearches).toEqual({ ships: { ...SEARCH, query: '1/350' } });
  });

  it('deletes a search', async () => {
    const { getInventory } = await renderWithSavedSearch();
    await pressButton('Edit Ships');

    await pressButton('Delete');

    expect(getInventory().savedSearches).toEqual({});
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { buildShop } from '../../../../test/buildShop';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderApp';
import { getSavedSearches } from '../../../domain/inventory/selectors';

const CREATE_MODELS = {
  type: 'createModels',
  models: [
    {
      id: 'spitfire',
      name: 'Spitfire',
      status: 'building',
      shop: buildShop({ name: 'Sprue Corner' }),
    },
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
  await pressControl('Saved searches');
  return app;
}

it('clears the shop filter from its chip', async () => {
  await renderScreen('Models', { edits: [CREATE_MODELS] });
  await pressControl('Filter and sort');
  await pressControl('Sprue Corner', 'radio');
  await pressControl('Done');

  await pressControl('Sprue Corner', 'checkbox');

  expect(screen.getByText('Yamato')).toBeOnTheScreen();
});

describe('saved searches', () => {
  it('saves the current query and status under a name', async () => {
    const { getInventory } = await renderScreen('Models', { edits: [CREATE_MODELS] });
    fireEvent.changeText(screen.getByLabelText('Name, shop, paint or note'), 'spit');
    await pressControl('Building', 'checkbox');
    await pressControl('Saved searches');
    await pressControl('Save this search');
    fireEvent.changeText(screen.getByLabelText('Name'), 'On the bench');

    await pressControl('Save');

    expect(Object.values(getInventory().savedSearches)).toMatchObject([
      { name: 'On the bench', query: 'spit', statuses: ['building'] },
    ]);
  });

  it('rejects the name of another saved search', async () => {
    await renderWithSavedSearch();
    await pressControl('Save this search');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Ships');

    await pressControl('Save');

    expect(screen.getByText('You already use this name. Choose another.')).toBeOnTheScreen();
  });

  it('filters the list by the chosen search', async () => {
    await renderWithSavedSearch();

    await pressControl('Ships', 'radio');

    expect(screen.getByText('Yamato')).toBeOnTheScreen();
    expect(screen.queryByText('Spitfire')).not.toBeOnTheScreen();
  });

  it('edits a search', async () => {
    const { getInventory } = await renderWithSavedSearch();
    await pressControl('Edit Ships');
    fireEvent.changeText(screen.getByLabelText('Search for'), '1/350');

    await pressControl('Save');

    expect(getInventory().savedSearches).toMatchObject({ ships: { ...SEARCH, query: '1/350' } });
  });

  it('deletes a search', async () => {
    const { getInventory } = await renderWithSavedSearch();
    await pressControl('Edit Ships');

    await pressControl('Delete');

    expect(getSavedSearches(getInventory())).toEqual([]);
  });
});

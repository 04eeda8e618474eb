import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPaint } from '../../../test/buildPaint';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';

function pullToRefresh() {
  return act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

it('counts a new paint after pull to refresh', async () => {
  const { api } = await renderScreen('Catalog');
  const { type, brand, ...paint } = buildPaint({ id: 'new' });
  api.onGet('/paints').reply(200, {
    items: [{ ...paint, typeId: type.id, name: { en: 'New' } }],
    removals: [],
    nextCursor: null,
    catalogUpdatedAt: '2027-02-01T00:00:00Z',
  });

  await pullToRefresh();

  expect(await screen.findByText('2 paints')).toBeOnTheScreen();
});

it('reports a failed pull to refresh', async () => {
  const { api } = await renderScreen('Catalog');
  api.onGet('/paints').reply(400);

  await pullToRefresh();

  expect(
    await screen.findByText(
      'Couldn’t check for new paints. You’re seeing the catalog saved on this device.',
    ),
  ).toBeOnTheScreen();
});

it('shows the notice of the standards', async () => {
  await renderScreen('Catalog');
  await pressControl('Standards', 'radio');

  await pressControl(/^Sources and copyright notice/);

  expect(await screen.findByText('Standards notice')).toBeOnTheScreen();
});

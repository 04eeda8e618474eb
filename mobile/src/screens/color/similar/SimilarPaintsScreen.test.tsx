import { screen } from '@testing-library/react-native';

import { buildPaint } from '../../../../test/buildPaint';
import { mockApi } from '../../../../test/mockApi';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderApp';

const paints = [
  buildPaint({
    id: 'metal',
    code: 'XF-56',
    name: 'Metallic grey',
    hex: '#707070',
    appearanceCategory: 'metallic',
  }),
  buildPaint({ id: 'grey', code: 'XF-53', name: 'Neutral grey', hex: '#707070' }),
  buildPaint({ id: 'clear', code: 'X-22', name: 'Clear', hex: null }),
];

function renderSimilarPaints(paintId, options = {}) {
  return renderScreen('SimilarPaints', {
    params: { paintId },
    api: mockApi({ paints }),
    ...options,
  });
}

async function renderClosestColors(paintId, options = {}) {
  const result = await renderSimilarPaints(paintId, options);
  await pressControl('Closest color', 'tab');
  return result;
}

it('starts with only comparable paints among the closest colors', async () => {
  await renderClosestColors('metal');

  expect(screen.queryByText('XF-53 Neutral grey')).toBeNull();
});

it('shows an identical color as close, with a ΔE of 0', async () => {
  await renderClosestColors('metal');

  await pressControl('Comparable paints', 'checkbox');

  expect(screen.getByRole('button', { name: /Neutral grey/ })).toHaveTextContent(/ΔE 0\.0Close/);
});

it('says that a flat paint is not metallic', async () => {
  await renderClosestColors('metal');

  await pressControl('Comparable paints', 'checkbox');

  expect(screen.getByText('Not metallic')).toBeVisible();
});

it('says why a paint without a color has no matches', async () => {
  await renderClosestColors('clear');

  expect(screen.getByText('No color to compare')).toBeVisible();
});

it('offers a search by name for a paint without a color or a standard', async () => {
  await renderClosestColors('clear');

  await pressControl('Search by its name');

  expect(await screen.findByDisplayValue('Clear')).toBeVisible();
});

it('offers to clear filters that leave no match', async () => {
  await renderClosestColors('metal');
  await pressControl('Only my stash', 'checkbox');

  await pressControl('Clear filters');

  expect(screen.getByText('XF-53 Neutral grey')).toBeVisible();
});

it('remembers a filter after a restart', async () => {
  const { adapters } = await renderClosestColors('metal');
  await pressControl('Only my stash', 'checkbox');
  screen.unmount();

  await renderClosestColors('grey', { adapters });

  expect(screen.getByRole('checkbox', { name: 'Only my stash' })).toBeChecked();
});

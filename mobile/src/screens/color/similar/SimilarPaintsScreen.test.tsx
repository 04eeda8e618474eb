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

it('shows an identical color as close, with a ΔE of 0', async () => {
  await renderSimilarPaints('metal');

  expect(screen.getByRole('button', { name: /Neutral grey/ })).toHaveTextContent(/ΔE 0\.0Close/);
});

it('says that a flat paint is not metallic', async () => {
  await renderSimilarPaints('metal');

  expect(screen.getByText('Not metallic')).toBeVisible();
});

it('says why a paint without a color has no matches', async () => {
  await renderSimilarPaints('clear');

  expect(screen.getByText('No color to compare')).toBeVisible();
});

it('offers a search by name for a paint without a color or a standard', async () => {
  await renderSimilarPaints('clear');

  await pressControl('Search by its name');

  expect(await screen.findByDisplayValue('Clear')).toBeVisible();
});

it('offers to clear filters that leave no match', async () => {
  await renderSimilarPaints('metal');
  await pressControl('Only my stash', 'checkbox');

  await pressControl('Clear filters');

  expect(screen.getByText('XF-53 Neutral grey')).toBeVisible();
});

it('remembers a filter after a restart', async () => {
  const { adapters } = await renderSimilarPaints('metal');
  await pressControl('Same finish', 'checkbox');
  screen.unmount();

  await renderSimilarPaints('grey', { adapters });

  expect(screen.getByRole('checkbox', { name: 'Same finish' })).toBeChecked();
});

import { screen } from '@testing-library/react-native';

import { buildPaintSet } from '../../../test/buildCatalog';
import { buildPaint } from '../../../test/buildPaint';
import { buildEntitlement, mockApi } from '../../../test/mockApi';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';

function renderPaintSet(entitlement = buildEntitlement()) {
  const paintIds = ['black', 'white'];
  const api = mockApi({
    paints: paintIds.map(id => buildPaint({ id })),
    paintSets: [buildPaintSet({ id: 'set', paintIds, otherItems: ['AK604 Round Brush 2'] })],
    entitlement,
  });
  return renderScreen('PaintSet', { params: { paintSetId: 'set' }, api });
}

it('lists an unresolved entry by its printed name', async () => {
  await renderPaintSet();

  expect(screen.getByText('AK604 Round Brush 2')).toBeOnTheScreen();
});

it('does not offer to add the box a second time', async () => {
  await renderPaintSet();

  await pressControl('I own this set');

  expect(screen.getByRole('button', { name: 'Set added' })).toBeDisabled();
});

it('adds no pot after the trial has expired', async () => {
  await renderPaintSet(buildEntitlement({ status: 'expired' }));

  await pressControl('I own this set');

  expect(screen.queryByText('Set added', { includeHiddenElements: true })).toBeNull();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildOwnEdit } from '../../../test/buildInventory';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';

const paintId = 'tamiya/flat-black';
const ownEdit = buildOwnEdit(paintId);

function renderOwnedPaint(...edits) {
  return renderScreen('PaintDetail', { params: { paintId }, edits: [ownEdit, ...edits] });
}

it('increases the quantity', async () => {
  const { getInventory } = await renderOwnedPaint();

  await pressControl('One more Flat black');

  await waitFor(() => expect(getInventory().paintStates[paintId].quantity).toBe(2));
});

it('offers To-buy for a paint that is running low', async () => {
  const { getInventory } = await renderOwnedPaint({
    type: 'updatePaintStock',
    paintIds: [paintId],
    changes: { isLowStock: true },
  });

  await pressControl(/remember a fresh one/);
  await screen.findByText('A fresh one is on To-buy');

  expect(getInventory().paintStates[paintId]).toMatchObject({ owned: true, toBuy: true });
});

it('saves a trimmed storage location', async () => {
  const { getInventory } = await renderOwnedPaint();

  await pressControl(/Location/);
  fireEvent.changeText(await screen.findByPlaceholderText('Top drawer'), ' Rack 2 ');
  await pressControl('Save');

  await waitFor(() => expect(getInventory().paintStates[paintId].storageLocation).toBe('Rack 2'));
});

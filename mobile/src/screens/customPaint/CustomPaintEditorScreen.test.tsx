import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';

const PAINT = { id: 'custom', brandName: 'AKAN', code: '73001', name: 'Green', hex: null };

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));
const fillField = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function editExistingPaint() {
  const app = await renderScreen('PaintDetail', {
    params: { paintId: PAINT.id },
    edits: [{ type: 'saveCustomPaints', paints: [PAINT] }],
  });
  await pressButton('Edit custom paint');
  return app;
}

it('puts a new paint into the stash', async () => {
  const { getInventory } = await renderScreen('CustomPaintEditor', { params: { query: 'green' } });
  fillField('Brand', ' AKAN ');

  await pressButton('Save');

  const { customPaints, stashPaintIds } = getInventory();
  expect(customPaints[stashPaintIds[0]]).toMatchObject({
    brandName: 'AKAN',
    code: null,
    name: 'Green',
  });
});

it('asks for a missing name at the field', async () => {
  await renderScreen('CustomPaintEditor', { params: {} });

  await pressButton('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('saves a typed color', async () => {
  const { getInventory } = await editExistingPaint();
  fireEvent(screen.getByLabelText('Give it a color'), 'valueChange', true);
  fillField('Hex value', '4b5320');

  await pressButton('Save');

  expect(getInventory().customPaints.custom.hex).toBe('#4B5320');
});

it('returns to Home after deleting a paint', async () => {
  await editExistingPaint();

  await pressButton('Delete custom paint');

  expect(await screen.findByRole('heading', { name: 'Tinlet' })).toBeOnTheScreen();
});

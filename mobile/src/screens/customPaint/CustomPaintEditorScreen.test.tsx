import { fireEvent, screen } from '@testing-library/react-native';

import { buildPaint } from '../../../test/buildPaint';
import { mockApi } from '../../../test/mockApi';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';
import { convertCustomPaint } from '../../domain/catalog/convertCustomPaint';

const PAINT = { id: 'custom', brandName: 'AKAN', code: '73001', name: 'Green', hex: null };

const fillField = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const setHasColor = (hasColor: boolean) =>
  fireEvent(screen.getByLabelText('Give it a color'), 'valueChange', hasColor);

async function editExistingPaint() {
  const app = await renderScreen('PaintDetail', {
    params: { paintId: PAINT.id },
    api: mockApi({ paints: [buildPaint({ attributeKeys: ['effect.metallic'] })] }),
    edits: [{ type: 'saveCustomPaints', paints: [PAINT] }],
  });
  await pressControl('Edit custom paint');
  return app;
}

it('puts a new paint into the stash', async () => {
  const { getInventory } = await renderScreen('CustomPaintEditor', { params: { query: 'green' } });
  fillField('Brand', ' AKAN ');

  await pressControl('Save');

  const { customPaints, stashPaintIds } = getInventory();
  expect(customPaints[stashPaintIds[0]]).toMatchObject({
    brandName: 'AKAN',
    code: null,
    name: 'Green',
  });
});

it('asks for a missing name at the field', async () => {
  await renderScreen('CustomPaintEditor', { params: {} });

  await pressControl('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('saves a typed color', async () => {
  const { getInventory } = await editExistingPaint();
  setHasColor(true);
  fillField('Hex value', '4b5320');

  await pressControl('Save');

  expect(getInventory().customPaints.custom.hex).toBe('#4B5320');
});

it('does not save while the hex value is invalid', async () => {
  const { getInventory } = await editExistingPaint();
  setHasColor(true);
  fillField('Hex value', '4b53zz');

  await pressControl('Save');

  expect(getInventory().customPaints.custom.hex).toBeNull();
});

it('keeps the color when the switch is turned off and on', async () => {
  await editExistingPaint();
  setHasColor(true);
  fillField('Hex value', '4b5320');
  setHasColor(false);

  setHasColor(true);

  expect(screen.getByLabelText('Hex value')).toHaveDisplayValue('#4B5320');
});

it.each([
  ['tamiya', 'xf1', /^XF-1 Flat black/],
  ['akan', '73001', /^73001 Green/],
])('points out that %s %s already exists', async (brandName, code, expectedRowName) => {
  await renderScreen('CustomPaintEditor', {
    params: {},
    edits: [{ type: 'saveCustomPaints', paints: [PAINT] }],
  });
  fillField('Brand', brandName);

  fillField('Code (optional)', code);

  expect(await screen.findByRole('button', { name: expectedRowName })).toBeOnTheScreen();
});

it('saves a paint as metallic', async () => {
  const { getInventory } = await editExistingPaint();
  await pressControl('Metallic', 'radio');

  await pressControl('Save');

  expect(convertCustomPaint(getInventory().customPaints.custom).appearanceCategory).toBe(
    'metallic',
  );
});

it('returns to Home after deleting a paint', async () => {
  await editExistingPaint();

  await pressControl('Delete custom paint');

  expect(await screen.findByRole('heading', { name: 'Tinlet' })).toBeOnTheScreen();
});

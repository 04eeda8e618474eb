import { screen, userEvent } from '@testing-library/react-native';
import { uniq } from 'es-toolkit';

import { buildPaint } from '../../../test/buildPaint';
import { mockApi } from '../../../test/mockApi';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';
import * as paintActionsModule from '../../hooks/inventory/usePaintActions';

const PAINTS = [
  buildPaint({ id: 'red', code: 'X-7', name: 'Red' }),
  buildPaint({ id: 'blue', code: 'X-4', name: 'Blue', isDiscontinued: true }),
];

function renderPaintList() {
  return renderScreen('PaintList', {
    api: mockApi({ paints: PAINTS }),
    params: { source: { kind: 'list', listId: 'raf' } },
    edits: [
      { type: 'createList', listId: 'raf', name: 'RAF' },
      { type: 'addPaintsToList', listId: 'raf', paintIds: ['red', 'blue'] },
    ],
  });
}

describe('PaintList', () => {
  it('renders only the toggles of the toggled paint again', async () => {
    await renderPaintList();
    const hookSpy = jest.spyOn(paintActionsModule, 'usePaintActions');

    await pressControl('Owned: X-7 Red', 'checkbox');

    expect(uniq(hookSpy.mock.calls.map(([paint]) => paint.id))).toEqual(['red']);
  });

  it('plays a haptic impact on a toggle', async () => {
    const { adapters } = await renderPaintList();

    await pressControl('To-buy: X-7 Red', 'checkbox');

    expect(adapters.haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  it('marks a discontinued paint', async () => {
    await renderPaintList();

    expect(screen.getByText('Discontinued · Tamiya · Acrylic · Matte')).toBeOnTheScreen();
  });

  it('creates a list from the selected paints', async () => {
    const { getInventory } = await renderPaintList();
    await userEvent.longPress(screen.getByRole('button', { name: /X-7 Red/ }));
    await pressControl('More options');
    await pressControl('Add to a list');

    await pressControl('New list');
    await userEvent.paste(screen.getByLabelText('List name'), 'Reds');
    await pressControl('Create');

    expect(Object.values(getInventory().lists)).toContainEqual(
      expect.objectContaining({ name: 'Reds', paintIds: ['red'] }),
    );
  });
});

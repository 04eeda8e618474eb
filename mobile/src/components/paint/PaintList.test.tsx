import { screen, userEvent } from '@testing-library/react-native';
import { uniq } from 'es-toolkit';

import { buildPaint } from '../../../test/buildPaint';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/renderApp';
import * as paintActionsModule from '../../hooks/usePaintActions';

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

    await userEvent.press(screen.getByRole('checkbox', { name: 'Owned: X-7 Red' }));

    expect(uniq(hookSpy.mock.calls.map(([paint]) => paint.id))).toEqual(['red']);
  });

  it('plays a haptic impact on a toggle', async () => {
    const { adapters } = await renderPaintList();

    await userEvent.press(screen.getByRole('checkbox', { name: 'To-buy: X-7 Red' }));

    expect(adapters.haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  it('marks a discontinued paint', async () => {
    await renderPaintList();

    expect(screen.getByText('Discontinued · Tamiya · Acrylic · Matte')).toBeOnTheScreen();
  });

  it('creates a list from the selected paints', async () => {
    const { getInventory } = await renderPaintList();
    await userEvent.longPress(screen.getByRole('button', { name: /X-7 Red/ }));
    await userEvent.press(screen.getByRole('button', { name: 'More options' }));
    await userEvent.press(screen.getByRole('button', { name: 'Add to a list' }));

    await userEvent.press(screen.getByRole('button', { name: 'New list' }));
    await userEvent.paste(screen.getByLabelText('List name'), 'Reds');
    await userEvent.press(screen.getByRole('button', { name: 'Create' }));

    expect(Object.values(getInventory().lists)).toContainEqual(
      expect.objectContaining({ name: 'Reds', paintIds: ['red'] }),
    );
  });
});

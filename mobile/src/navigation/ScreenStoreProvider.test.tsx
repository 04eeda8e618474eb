import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOwnEdit } from '../../test/buildInventory';
import { buildPaint } from '../../test/buildPaint';
import { renderScreen } from '../../test/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Synchronous, so that the debounce timer cannot fire before the next assertion. */
function markPaintOwned({ accountServices }) {
  const edit = buildOwnEdit(buildPaint().id);
  act(() => void accountServices.inventory.dispatchEdit([edit]));
}

describe('ScreenStoreProvider', () => {
  it('does not render a hidden screen during an edit', async () => {
    markPaintOwned(await renderScreen('Settings'));

    expect(screen.getByLabelText('Stash, 0', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('updates a hidden screen after the debounce interval', async () => {
    markPaintOwned(await renderScreen('Settings'));

    expect(await screen.findByLabelText('Stash, 1', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('updates a hidden screen when it gains focus', async () => {
    markPaintOwned(await renderScreen('Settings'));

    fireEvent.press(screen.getByRole('tab', { name: 'Home' }));

    expect(screen.getByLabelText('Stash, 1')).toBeOnTheScreen();
  });
});

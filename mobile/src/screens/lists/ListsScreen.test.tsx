import { screen, userEvent } from '@testing-library/react-native';

import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';

async function submitListName(name) {
  await pressControl('New list');
  await userEvent.paste(screen.getByLabelText('List name'), name);
  await pressControl('Create');
}

describe('ListsScreen', () => {
  it('opens a new list', async () => {
    await renderScreen('Lists');

    await submitListName('RAF');

    expect(await screen.findByRole('heading', { name: 'RAF' })).toBeOnTheScreen();
  });

  it('rejects the name of another list, ignoring case', async () => {
    await renderScreen('Lists');
    await submitListName('RAF');
    await pressControl('Back');

    await submitListName('raf');

    expect(screen.getByText('You already use this name. Choose another.')).toBeOnTheScreen();
  });

  it.each([
    ['blank', '   ', 'Give the list a name.'],
    ['61 characters long', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('rejects a name that is %s', async (_description, name, expectedError) => {
    await renderScreen('Lists');

    await submitListName(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

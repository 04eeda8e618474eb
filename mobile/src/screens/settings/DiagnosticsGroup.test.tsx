import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';

it('shares the log with the version and the platform', async () => {
  const { adapters } = await renderScreen('About');
  adapters.logger.readLog.mockResolvedValue('writeEdit\nError: disk full');

  await userEvent.press(screen.getByRole('button', { name: 'Share diagnostics' }));

  expect(adapters.sharing.shareTextFile).toHaveBeenCalledWith({
    fileName: 'tinlet-diagnostics.txt',
    mimeType: 'text/plain',
    text: 'Tinlet 1.0.0 (ios)\n\nwriteEdit\nError: disk full',
  });
});

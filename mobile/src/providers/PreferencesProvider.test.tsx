import { act, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../test/createFakeAdapters';
import { pressControl } from '../../test/pressControl';
import { renderScreen } from '../../test/renderApp';

function setDeviceLanguages(adapters, languageCodes) {
  adapters.device.getLocale = () => ({ languageCodes, regionCode: 'CH', decimalSeparator: '.' });
}

it('starts in the first supported language of the device', async () => {
  const adapters = createFakeAdapters();
  setDeviceLanguages(adapters, ['it', 'fr', 'de']);

  await renderScreen('Settings', { adapters });

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

it('applies a chosen language at once', async () => {
  await renderScreen('Settings');

  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');

  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

it('follows a change of the device language on resume', async () => {
  const { adapters } = await renderScreen('Settings');
  setDeviceLanguages(adapters, ['ja']);

  await act(async () => adapters.lifecycle.emitResume());

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

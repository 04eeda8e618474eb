import { render, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../test/createFakeAdapters';
import { pressControl } from '../../test/pressControl';
import { App } from '../App';
import { createServices } from '../services/createServices';

function renderFailingApp() {
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  const adapters = createFakeAdapters();
  const logError = jest.spyOn(adapters.logger, 'logError');
  render(
    <App services={createServices(adapters, 'https://tinlet.example')}>
      <Child />
    </App>,
  );
  return { Child, logError };
}

describe('ErrorBoundary', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  it('shows a message when a render throws', async () => {
    renderFailingApp();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('logs the error of a render', async () => {
    const { logError } = renderFailingApp();

    await screen.findByText('Something went wrong');

    expect(logError).toHaveBeenCalledWith('renderScreen', new Error('render failed'));
  });

  it('shows the first screen again after Retry', async () => {
    const { Child } = renderFailingApp();
    await screen.findByText('Something went wrong');
    Child.mockImplementation(() => null);

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});

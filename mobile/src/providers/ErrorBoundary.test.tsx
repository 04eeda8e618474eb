import { render, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../test/createFakeAdapters';
import { pressControl } from '../../test/pressControl';
import { App } from '../App';
import { createServices } from '../services/createServices';

function renderFailingApp() {
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <App services={createServices(createFakeAdapters(), 'https://tinlet.example')}>
      <Child />
    </App>,
  );
  return { Child };
}

describe('ErrorBoundary', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  it('shows a message when a render throws', async () => {
    renderFailingApp();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('shows the first screen again after Retry', async () => {
    const { Child } = renderFailingApp();
    await screen.findByText('Something went wrong');
    Child.mockImplementation(() => null);

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});

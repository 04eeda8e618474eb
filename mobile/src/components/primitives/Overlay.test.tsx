import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { ActionSheet, OverlayProvider, Sheet, showToast, Text } from '.';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: key => key }) }));

function Providers({ children }) {
  return (
    <NavigationContainer>
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}

function TestSheet({ isVisible = true, onClose = jest.fn() }) {
  return (
    <Sheet isVisible={isVisible} title="Title" onClose={onClose}>
      <Text>Content</Text>
    </Sheet>
  );
}

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('removes its content when isVisible becomes false', () => {
    render(<TestSheet />, { wrapper: Providers });

    screen.rerender(<TestSheet isVisible={false} />);

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('hides the screen behind it from screen readers', () => {
    render(
      <>
        <Text>Screen</Text>
        <TestSheet />
      </>,
      { wrapper: Providers },
    );

    expect(screen.queryByText('Screen')).toBeNull();
  });

  it('calls onClose on the Android back action', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(<TestSheet onClose={onClose} />, { wrapper: Providers });

    const [, handleBack] = addListenerSpy.mock.lastCall;
    handleBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('hides an earlier toast when it opens', () => {
    render(<TestSheet isVisible={false} />, { wrapper: Providers });
    act(() => showToast('Saved'));

    screen.rerender(<TestSheet />);

    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('ActionSheet', () => {
  it('calls onClose before the action, which may open another overlay', async () => {
    const calls = [];
    const actions = [{ label: 'Rename', onPress: () => calls.push('onPress') }];
    render(
      <ActionSheet
        isVisible
        title="Title"
        actions={actions}
        onClose={() => calls.push('onClose')}
      />,
      { wrapper: Providers },
    );

    await userEvent.press(screen.getByRole('button', { name: 'Rename' }));

    expect(calls).toEqual(['onClose', 'onPress']);
  });
});

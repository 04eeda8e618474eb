import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppNavigator } from './navigation/AppNavigator';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { PreferencesProvider } from './providers/PreferencesProvider';
import { SplashGate } from './providers/SplashGate';
import { StoreProvider } from './providers/StoreProvider';
import type { Services } from './services/createServices';

interface AppProps {
  services: Services;
  /** Rendered above the screens, inside all providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider services={services}>
            <PreferencesProvider>
              <SplashGate>
                <ErrorBoundary>
                  <AppNavigator>{children}</AppNavigator>
                </ErrorBoundary>
              </SplashGate>
            </PreferencesProvider>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

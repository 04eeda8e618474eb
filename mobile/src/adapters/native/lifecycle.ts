import { addNetworkStateListener } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, Unsubscribe } from '../Lifecycle';

function addAppStateListener(expectedState: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

export const nativeLifecycle: Lifecycle = {
  onResume: listener => addAppStateListener('active', listener),
  onPause: listener => addAppStateListener('background', listener),
  onConnectivityChange(listener) {
    const subscription = addNetworkStateListener(state => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};

import { isEqual } from 'es-toolkit';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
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
    let previousState: NetworkState | undefined;
    // iOS sends the initial state as an event, but only to the first listener. Android sends none
    // while offline, so without this query the first real change would be taken for it.
    void getNetworkStateAsync().then(state => {
      previousState ??= state;
    });
    // Android repeats the state for each change of signal strength or estimated bandwidth.
    const subscription = addNetworkStateListener(state => {
      if (previousState && !isEqual(state, previousState)) listener(state.isConnected === true);
      previousState = state;
    });
    return () => subscription.remove();
  },
};

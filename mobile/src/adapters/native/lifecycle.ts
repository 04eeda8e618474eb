import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Lifecycle } from '../Lifecycle';

export const nativeLifecycle: Lifecycle = {
  onResume(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  onConnectivityChange(listener) {
    const subscription = addNetworkStateListener(state => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};

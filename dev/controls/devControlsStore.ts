import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_DEV_CONTROLS, DEV_CONTROLS_KEY, type DevControls } from './devControls';

export const devControlsStore = createStore<DevControls>()(
  persist(() => DEFAULT_DEV_CONTROLS, {
    name: DEV_CONTROLS_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const getDevControls = devControlsStore.getState;

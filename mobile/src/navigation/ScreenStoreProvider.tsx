import { useNavigation } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { AccountStoresContext, useAccountStores } from '../store/storeContext';

/** Short enough that a back swipe reveals current data. */
const HIDDEN_SCREEN_DEBOUNCE_MS = 400;

/** Delays a hidden screen's inventory notifications, so an edit renders the visible screen first. */
export function ScreenStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const stores = useAccountStores();
  const { inventory } = stores;
  const [notifier] = useState(() => createStore(inventory.getState));

  useLayoutEffect(() => {
    const notifyScreen = debounce(
      () => notifier.setState(inventory.getState()),
      HIDDEN_SCREEN_DEBOUNCE_MS,
    );
    const stopFunctions = [
      notifyScreen.cancel,
      navigation.addListener('focus', notifyScreen.flush),
      inventory.subscribe(() => {
        notifyScreen();
        if (navigation.isFocused()) notifyScreen.flush();
      }),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }, [inventory, navigation, notifier]);

  // getState stays that of inventory, so each render and each handler reads the current state.
  const screenStores = useMemo(
    () => ({ ...stores, inventory: { ...inventory, subscribe: notifier.subscribe } }),
    [stores, inventory, notifier],
  );
  return <AccountStoresContext value={screenStores}>{children}</AccountStoresContext>;
}

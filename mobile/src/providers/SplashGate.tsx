import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useSessionStore } from '../store/sessionStore';
import { fontAssets } from '../theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
export function SplashGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionLoading = useSessionStore(state => state.loadStatus === 'loading');
  const isReady = (areFontsLoaded || fontError !== null) && !isSessionLoading;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}

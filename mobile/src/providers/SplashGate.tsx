import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { loadStoredData } from '../services/loadStoredData';
import { useServices } from '../store/services';
import { fontAssets } from '../theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the session and the account's data are loaded. */
export function SplashGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isDataLoaded, setIsDataLoaded] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && isDataLoaded;

  useEffect(() => {
    void loadStoredData(services).then(() => setIsDataLoaded(true));
  }, [services]);

  useEffect(() => {
    if (fontError) services.adapters.logger.logError('loadFonts', fontError);
  }, [fontError, services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}

import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Appearance, useColorScheme } from 'react-native';

import { selectLanguage } from '../domain/language';
import { LanguageContext } from '../hooks/localization/useLanguage';
import { applyLocale, i18n } from '../i18n/i18n';
import { useAdapters } from '../store/services';
import { usePreferencesStore } from '../store/viewStores';
import type { ColorScheme } from '../theme/theme';
import { ThemeProvider } from '../theme/ThemeProvider';

function usePreferredColorScheme(): ColorScheme {
  const appearance = usePreferencesStore(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The keyboard, pickers and share sheet follow the native color scheme.
  useLayoutEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return appearance === 'system' ? systemScheme : appearance;
}

function usePreferredLanguage(): void {
  const { device, lifecycle } = useAdapters();
  const language = usePreferencesStore(state => state.language);

  useLayoutEffect(() => {
    function applyLanguage(): void {
      const { languageCodes, regionCode } = device.getLocale();
      applyLocale(language === 'system' ? selectLanguage(languageCodes) : language, regionCode);
    }
    applyLanguage();
    // Android keeps the app running while the system language changes.
    return lifecycle.onResume(applyLanguage);
  }, [device, lifecycle, language]);
}

function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const language = selectLanguage([useTranslation().i18n.language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const colorScheme = usePreferredColorScheme();
  usePreferredLanguage();
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <I18nextProvider i18n={i18n}>
        <LanguageProvider>{children}</LanguageProvider>
      </I18nextProvider>
    </ThemeProvider>
  );
}

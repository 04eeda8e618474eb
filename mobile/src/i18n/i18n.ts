// Hermes has no Intl.PluralRules, and without it i18next applies the English rule to each language.
import 'intl-pluralrules';
import { mapValues, memoize } from 'es-toolkit';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translationByLanguage } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translationByLanguage.en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: mapValues(translationByLanguage, translation => ({ translation })),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

// The built-in number format keys its cache on the interpolated values, so it constructs an
// Intl.NumberFormat for each distinct count, which is slow on Hermes.
const getNumberFormat = memoize((language?: string) => new Intl.NumberFormat(language));
i18n.services.formatter?.add('number', (value: number, language) =>
  getNumberFormat(language).format(value),
);

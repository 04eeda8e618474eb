import { getName, registerLocale } from 'i18n-iso-countries';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import ja from 'i18n-iso-countries/langs/ja.json';

import { type Language, LANGUAGES } from '../language';

/** The first name of these countries is a formal one, such as "People's Republic of China". */
const COUNTRIES_SHOWN_BY_ALIAS = ['CN', 'RU', 'TW', 'US'];

// Hermes has no Intl.DisplayNames.
[en, de, fr, es, ja].forEach(registerLocale);

export function getCountryName(country: string, language: Language): string {
  const select = COUNTRIES_SHOWN_BY_ALIAS.includes(country) ? 'alias' : 'official';
  return getName(country, language, { select }) ?? country;
}

/** Every name and abbreviation of country in every supported language. */
export function getAllCountryNames(country: string): string[] {
  return LANGUAGES.flatMap(language => getName(country, language, { select: 'all' }) ?? []);
}

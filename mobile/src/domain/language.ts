export const LANGUAGES = ['en', 'de', 'fr', 'es', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}

/** The first supported entry of languageCodes, or English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

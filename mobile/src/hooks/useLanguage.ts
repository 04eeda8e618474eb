import { selectLanguage, type Language } from '../domain/language';
import { useSharedTranslation } from '../i18n/TranslationProvider';

export function useLanguage(): Language {
  return selectLanguage([useSharedTranslation().language]);
}

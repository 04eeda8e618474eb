import { selectLanguage, type Language } from '../../domain/language';
import { useTranslation } from '../../i18n/TranslationProvider';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().language]);
}

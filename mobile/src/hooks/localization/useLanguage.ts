import { useTranslation } from 'react-i18next';

import { selectLanguage, type Language } from '../../domain/language';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}

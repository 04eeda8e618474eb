import { createContext, use } from 'react';

import type { Language } from '../../domain/language';

/** A context, because each useTranslation adds a listener and a paint row needs the language often. */
export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

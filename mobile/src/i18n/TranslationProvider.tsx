import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from './i18n';

interface SharedTranslation {
  t: typeof i18n.t;
  language: string;
}

const TranslationContext = createContext<SharedTranslation>(i18n);

export function TranslationProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { language } = i18n;
  const translation = useMemo(() => ({ t, language }), [t, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

/** For list rows and their hooks: useTranslation copies the i18next instance on each mount. */
export function useSharedTranslation(): SharedTranslation {
  return use(TranslationContext);
}

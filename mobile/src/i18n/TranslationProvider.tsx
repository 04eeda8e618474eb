import { createContext, use, useMemo, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- The one call, which all components share.
import { useTranslation as useI18next } from 'react-i18next';

import { i18n } from './i18n';

interface SharedTranslation {
  t: typeof i18n.t;
  language: string;
}

const TranslationContext = createContext<SharedTranslation>(i18n);

export function TranslationProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useI18next();
  const { language } = i18n;
  const translation = useMemo(() => ({ t, language }), [t, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

/** Replaces the hook of react-i18next, which copies the i18next instance on each mount. */
export function useTranslation(): SharedTranslation {
  return use(TranslationContext);
}

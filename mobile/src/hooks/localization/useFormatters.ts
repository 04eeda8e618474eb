import { memoize } from 'es-toolkit';

import { useLanguage } from './useLanguage';
import type { Device } from '../../adapters/Device';
import type { Language } from '../../domain/language';
import { createFormatters, type Formatters } from '../../i18n/formatters';
import { useAdapters } from '../../store/services';

// Intl constructors are slow on Hermes, so all components share one set for each language.
const getFormatters = memoize(
  ({ language, device }: { language: Language; device: Device }) =>
    createFormatters(language, device.getLocale().regionCode),
  { getCacheKey: ({ language }) => language },
);

export function useFormatters(): Formatters {
  return getFormatters({ language: useLanguage(), device: useAdapters().device });
}

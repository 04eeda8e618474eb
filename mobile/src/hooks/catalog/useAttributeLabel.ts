import { useCallback } from 'react';

import { useCatalog } from './useCatalog';
import { useLanguage } from '../localization/useLanguage';

/** Returns a function that translates a key such as `finish.matte` into the app's language. */
export function useAttributeLabel(): (attributeKey: string) => string {
  const catalog = useCatalog();
  const language = useLanguage();
  return useCallback(key => catalog.getAttributeLabel(key, language), [catalog, language]);
}

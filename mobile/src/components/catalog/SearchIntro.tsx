import type { ReactNode } from 'react';

import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useTranslation } from '../../i18n/TranslationProvider';
import { EmptyState } from '../primitives';

export function SearchIntro(): ReactNode {
  const { t } = useTranslation();
  const { paintCount } = useCatalog();
  return (
    <EmptyState
      title={t('catalog.search.introTitle', { paintCount })}
      message={t('catalog.search.introMessage')}
    />
  );
}

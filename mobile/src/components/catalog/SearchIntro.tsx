import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/catalog/useCatalog';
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

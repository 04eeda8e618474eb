import { useTranslation } from 'react-i18next';

import type { Paint } from '../../domain/catalog/paint';
import { useOwnedCount } from '../../hooks/inventory/useOwnedCount';
import { useIsCollectionLoading } from '../sync/useIsCollectionLoading';

/** text is "You own 3 of 8", or says that the stash is still loading. */
export function useOwnedShare(paints: readonly Paint[]): { text: string; fraction: number } {
  const { t } = useTranslation();
  const ownedCount = useOwnedCount(paints);
  const text = useIsCollectionLoading()
    ? t('sync.loadingTitle')
    : t('paintSets.ownedShare', { ownedCount, totalCount: paints.length });
  return { text, fraction: ownedCount / paints.length };
}

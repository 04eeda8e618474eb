import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useAppNavigation } from '../../routes/appRoutes';
import { useBrowseCatalogAction } from '../catalog/useBrowseCatalogAction';
import { CollectionEmptyState } from '../sync/CollectionEmptyState';

export function StashEmptyState(): ReactNode {
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  const navigation = useAppNavigation();
  const browseCatalogAction = useBrowseCatalogAction();
  return (
    <CollectionEmptyState
      title={t('lists.empty.stash.title')}
      message={t('lists.empty.stash.message')}
      action={browseCatalogAction}
      secondaryAction={{
        label: t('importing.source.typeCodes'),
        onPress: guardEdit(() => navigation.navigate('Import', { isForTyping: true })),
      }}
      tertiaryAction={{
        label: t('lists.importList'),
        onPress: guardEdit(() => navigation.navigate('Import', { destination: { kind: 'stash' } })),
      }}
    />
  );
}

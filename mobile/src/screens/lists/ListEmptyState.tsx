import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToBuyFooter } from './toBuy/ToBuyFooter';
import { StashEmptyState } from '../../components/paint/StashEmptyState';
import { RefreshControl, ScrollContent } from '../../components/primitives';
import { CollectionEmptyState } from '../../components/sync/CollectionEmptyState';
import type { PaintListSource } from '../../domain/lists/paintListSource';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useSupplies } from '../../hooks/inventory/useSupplies';
import { useAppNavigation } from '../../routes/appRoutes';
import { useAccountServices } from '../../store/services';

interface ListEmptyStateProps {
  source: PaintListSource;
  onAdd: () => void;
}

export function ListEmptyState({ source, onAdd }: ListEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  const { syncInventory } = useAccountServices().sync;
  const { navigate } = useAppNavigation();
  const { kind } = source;
  const hasSupplies = useSupplies().length > 0 && kind === 'toBuy';
  const importAction = {
    label: t('lists.importList'),
    onPress: guardEdit(() => navigate('Import', { destination: source })),
  };
  return (
    <ScrollContent refreshControl={<RefreshControl onRefresh={syncInventory} />}>
      {kind === 'stash' && <StashEmptyState />}
      {kind !== 'stash' && !hasSupplies && (
        <CollectionEmptyState
          title={t(`lists.empty.${kind}.title`)}
          message={t(`lists.empty.${kind}.message`)}
          action={{ label: t('lists.addPaints'), onPress: onAdd }}
          secondaryAction={kind === 'favorites' ? undefined : importAction}
        />
      )}
      {kind === 'toBuy' && <ToBuyFooter />}
    </ScrollContent>
  );
}

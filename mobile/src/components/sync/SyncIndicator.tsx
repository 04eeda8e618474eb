import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SYNC_STATUS_ICONS, useSyncStatus } from './useSyncStatus';
import { hasFailedCopy } from '../../domain/attachments/copyState';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import { useAppNavigation } from '../../routes/appRoutes';
import { useAttachmentStore, useInventoryStore } from '../../store/services';
import { IconButton } from '../primitives';

/** A header action that is visible only while the inventory is not synced or a copy has failed. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  const attachments = useInventoryStore(state => getReferencedAttachments(state.inventory));
  const isCopyFailed = useAttachmentStore(state => hasFailedCopy(attachments, state));
  if (status === 'synced' && !isCopyFailed) return null;
  return (
    <IconButton
      icon={SYNC_STATUS_ICONS[isCopyFailed ? 'failed' : status]}
      variant="muted"
      label={t(isCopyFailed ? 'storage.failedIndicator' : `sync.status.${status}`)}
      onPress={() => navigation.navigate('Storage')}
    />
  );
}

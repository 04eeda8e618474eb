import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SYNC_STATUS_ICONS, useSyncStatus } from './useSyncStatus';
import { hasFailedUpload } from '../../domain/attachments/upload';
import { useAppNavigation } from '../../navigation/routes';
import { useAttachmentStore, useInventoryStore } from '../../store/services';
import { IconButton } from '../primitives';

/** A header action that is visible only while the inventory is not synced or a copy has failed. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  const uploads = useAttachmentStore(state => state.uploads);
  const isCopyFailed = useInventoryStore(state => hasFailedUpload(state.inventory, uploads));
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

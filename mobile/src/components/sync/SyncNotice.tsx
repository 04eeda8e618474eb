import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { isRollbackCopy } from '../../services/inventory/recoveryCopies';
import { useBackupStore } from '../../store/backupStore';
import { useInventoryStore } from '../../store/inventoryStore';
import { useSyncStore } from '../../store/syncStore';
import { InlineMessage } from '../primitives';

type NoticeKind =
  | 'newerFormat'
  | 'unreadable'
  | 'tooLarge'
  | 'serverRollback'
  | 'damagedStorage'
  | 'firstSyncFailed';

const MAX_SNAPSHOT_BYTES = 20_000_000;

function useNoticeKind(): NoticeKind | null {
  const syncProblem = useSyncStore(state => state.syncProblem);
  const hasNeverSynced = useSyncStore(state => state.lastSyncedAtMs === null);
  const isStorageDamaged = useInventoryStore(state => state.storageProblem === 'unreadable');
  const hasRollbackCopy = useBackupStore(state => state.recoveryCopies.some(isRollbackCopy));
  const isTransientProblem = syncProblem === 'offline' || syncProblem === 'failed';

  if (syncProblem !== null && !isTransientProblem) return syncProblem;
  if (hasRollbackCopy) return 'serverRollback';
  if (isStorageDamaged) return 'damagedStorage';
  return isTransientProblem && hasNeverSynced ? 'firstSyncFailed' : null;
}

/** A banner for a sync problem that the user must know about. Being offline is not one. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const navigation = useAppNavigation();
  const kind = useNoticeKind();
  if (kind === null) return null;

  const isResolvedByRestore = kind === 'unreadable' || kind === 'serverRollback';
  const backupsAction = {
    label: t('sync.openBackups'),
    onPress: () => navigation.navigate('Backups'),
  };
  return (
    <InlineMessage
      tone="warning"
      icon={TriangleAlert}
      title={t(`sync.notices.${kind}.title`)}
      message={t(`sync.notices.${kind}.message`, { maxSize: formatBytes(MAX_SNAPSHOT_BYTES) })}
      action={isResolvedByRestore ? backupsAction : undefined}
    />
  );
}

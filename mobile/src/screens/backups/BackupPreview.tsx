import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from './backup';
import {
  Button,
  ConfirmDialog,
  InlineMessage,
  showToast,
  Skeleton,
} from '../../components/primitives';
import { BackupContents } from '../../components/sync/BackupContents';
import type { Inventory } from '../../domain/inventory/inventory';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useAsyncValue } from '../../hooks/tasks/useAsyncValue';
import { useAccountServices } from '../../store/services';
import { radii } from '../../theme/tokens.generated';

interface BackupPreviewProps {
  backup: Backup;
  onRestored: () => void;
}

export function BackupPreview({ backup, onRestored }: BackupPreviewProps): ReactNode {
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  const dispatchEdit = useDispatchEdit();
  const { readCopy, readVersion, removeCopy } = useAccountServices().backups;
  const readBackup = backup.location === 'device' ? readCopy : readVersion;
  const content = useAsyncValue(useCallback(() => readBackup(backup.id), [readBackup, backup.id]));
  const [isRestoring, setIsRestoring] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  async function restoreBackup(inventory: Inventory): Promise<void> {
    setIsConfirming(false);
    setIsRestoring(true);
    const isStored = await dispatchEdit({ type: 'restoreInventory', inventory });
    setIsRestoring(false);
    if (!isStored) return;
    showToast(t('backups.restored'));
    onRestored();
    if (backup.kind === 'serverRollback') await removeCopy(backup.id);
  }

  if (content.status === 'failed') {
    return (
      <InlineMessage
        tone="error"
        message={t('backups.problems.failed')}
        action={{ label: t('common.retry'), onPress: content.reload }}
      />
    );
  }
  const result = content.value;
  if (result === undefined) return <Skeleton height={380} radius={radii.card} />;
  if (result.status !== 'valid')
    return <InlineMessage tone="error" message={t(`backups.problems.${result.status}`)} />;
  return (
    <>
      <BackupContents backup={result.value} />
      <Button
        label={t('backups.restore')}
        isBusy={isRestoring}
        onPress={guardEdit(() => setIsConfirming(true))}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={RotateCcw}
        title={t('exporting.restore.title')}
        message={t('backups.restoreExplanation')}
        confirmLabel={t('exporting.restore.confirm')}
        onConfirm={() => restoreBackup(result.value)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

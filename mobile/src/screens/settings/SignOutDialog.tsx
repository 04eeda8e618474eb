import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/primitives';
import { type CopyState, getAttachmentCopies } from '../../domain/attachments/copyState';
import type { FileState } from '../../domain/attachments/fileRecord';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import { useReportError } from '../../hooks/device/useReportError';
import type { InventoryState } from '../../services/inventory/inventoryService';
import { useAttachmentStore, useInventoryStore, useServices } from '../../store/services';

function getMessageName(
  { inventory, unsyncedEditCount }: InventoryState,
  fileState: FileState,
): 'signOutUnsyncedMessage' | 'signOutDiscardedMessage' | 'signOutMessage' {
  const hasFiles = (copyState: CopyState): boolean =>
    getAttachmentCopies(getReferencedAttachments(inventory), fileState, copyState).length > 0;
  if (unsyncedEditCount > 0 || hasFiles('pending') || hasFiles('failed'))
    return 'signOutUnsyncedMessage';
  return hasFiles('discarded') ? 'signOutDiscardedMessage' : 'signOutMessage';
}

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const reportError = useReportError();
  const fileState = useAttachmentStore(state => state);
  const messageName = useInventoryStore(state => getMessageName(state, fileState));
  const isBackedUp = messageName === 'signOutMessage';
  const { signOut } = useServices().signIn;

  function confirmSignOut(): void {
    signOut().catch(error => reportError('signOut', error, t('settings.account.signOutFailed')));
  }

  return (
    <ConfirmDialog
      isVisible
      icon={isBackedUp ? LogOut : CloudAlert}
      title={t('settings.account.signOutTitle')}
      message={t(`settings.account.${messageName}`)}
      confirmLabel={t('settings.account.signOut')}
      isDestructive={!isBackedUp}
      onConfirm={confirmSignOut}
      onClose={onClose}
    />
  );
}

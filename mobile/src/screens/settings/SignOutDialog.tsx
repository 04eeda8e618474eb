import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/primitives';
import { getAttachmentUploads } from '../../domain/attachments/upload';
import { useReportError } from '../../hooks/device/useReportError';
import { useAttachmentStore, useInventoryStore, useServices } from '../../store/services';

function useHasUnsyncedData(): boolean {
  const uploads = useAttachmentStore(state => state.uploads);
  return useInventoryStore(
    ({ inventory, unsyncedEditCount }) =>
      unsyncedEditCount > 0 ||
      getAttachmentUploads(inventory, uploads, ['pending', 'copying', 'failed']).length > 0,
  );
}

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const reportError = useReportError();
  const hasUnsyncedData = useHasUnsyncedData();
  const { signOut } = useServices().signIn;

  function confirmSignOut(): void {
    signOut().catch(error => reportError('signOut', error, t('settings.account.signOutFailed')));
  }

  return (
    <ConfirmDialog
      isVisible
      icon={hasUnsyncedData ? CloudAlert : LogOut}
      title={t('settings.account.signOutTitle')}
      message={t(
        `settings.account.${hasUnsyncedData ? 'signOutUnsyncedMessage' : 'signOutMessage'}`,
      )}
      confirmLabel={t('settings.account.signOut')}
      isDestructive={hasUnsyncedData}
      onConfirm={confirmSignOut}
      onClose={onClose}
    />
  );
}

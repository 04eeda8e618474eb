import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showToast } from '../../components/primitives';
import { useInventoryStore } from '../../store/inventoryStore';
import { useSessionStore } from '../../store/sessionStore';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasUnsyncedEdits = useInventoryStore(state => state.unsyncedEditCount > 0);
  const signOut = useSessionStore(state => state.signOut);

  function confirmSignOut(): void {
    signOut().catch(() => showToast(t('settings.account.signOutFailed'), { isError: true }));
  }

  return (
    <ConfirmDialog
      isVisible
      icon={hasUnsyncedEdits ? CloudAlert : LogOut}
      title={t('settings.account.signOutTitle')}
      message={t(
        `settings.account.${hasUnsyncedEdits ? 'signOutUnsyncedMessage' : 'signOutMessage'}`,
      )}
      confirmLabel={t('settings.account.signOut')}
      isDestructive={hasUnsyncedEdits}
      onConfirm={confirmSignOut}
      onClose={onClose}
    />
  );
}

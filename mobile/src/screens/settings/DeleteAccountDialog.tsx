import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, InlineMessage } from '../../components/primitives';
import { useOpenUrl } from '../../hooks/device/useOpenUrl';
import { useReportError } from '../../hooks/device/useReportError';
import { useAdapters, useServices } from '../../store/services';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const reportError = useReportError();
  const { billing } = useAdapters();
  const openUrl = useOpenUrl();
  const { deleteAccount } = useServices().signIn;
  const [isDeleting, startDeletion] = useTransition();

  function confirmDeletion(): void {
    startDeletion(() =>
      deleteAccount().catch(error =>
        reportError('deleteAccount', error, t('settings.account.deleteFailed')),
      ),
    );
  }

  return (
    <ConfirmDialog
      isVisible
      icon={UserRoundX}
      title={t('settings.account.deleteTitle')}
      message={t('settings.account.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isDeleting}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <InlineMessage
        tone="warning"
        message={t('settings.account.deleteSubscriptionNote')}
        action={{
          label: t('settings.subscription.manage'),
          onPress: () => openUrl(billing.manageSubscriptionUrl),
        }}
      />
    </ConfirmDialog>
  );
}

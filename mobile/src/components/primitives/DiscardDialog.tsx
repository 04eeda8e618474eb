import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('forms.discardTitle')}
      message={t('forms.discardMessage')}
      confirmLabel={t('forms.discard')}
      cancelLabel={t('forms.keepEditing')}
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
}

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCopyStopped } from './useIsCopyStopped';
import { isPhoto } from '../../domain/attachments/photos';
import type { AttachmentDraft } from '../../domain/inventory/attachment';
import { useAccountServices } from '../../store/services';
import { ActionSheet } from '../primitives';

type AttachmentAction = (attachment: AttachmentDraft) => void;

interface AttachmentMenuProps {
  attachment: AttachmentDraft;
  isVisible: boolean;
  onOpen: AttachmentAction;
  onSetCover?: AttachmentAction;
  onReplace: AttachmentAction;
  onDelete: AttachmentAction;
  onClose: () => void;
}

export function AttachmentMenu({
  attachment,
  onOpen,
  onSetCover,
  onReplace,
  onDelete,
  ...sheetProps
}: AttachmentMenuProps): ReactNode {
  const { t } = useTranslation();
  const isCopyStopped = useIsCopyStopped(attachment);
  const { retryCopy } = useAccountServices().attachments;
  return (
    <ActionSheet
      {...sheetProps}
      title={attachment.fileName}
      actions={[
        { label: t('attachments.open'), icon: Share, onPress: () => onOpen(attachment) },
        onSetCover !== undefined &&
          isPhoto(attachment) && {
            label: t('attachments.useAsCover'),
            icon: Star,
            onPress: () => onSetCover(attachment),
          },
        isCopyStopped && {
          label: t('attachments.copyAgain'),
          icon: CloudUpload,
          onPress: () => retryCopy(attachment),
        },
        { label: t('attachments.replace'), icon: RefreshCw, onPress: () => onReplace(attachment) },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onDelete(attachment),
        },
      ]}
    />
  );
}

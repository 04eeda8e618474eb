import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentGallery } from './AttachmentGallery';
import { getCoverPhoto } from '../../domain/attachments/photos';
import { getAttachments } from '../../domain/inventory/selectors';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useInventoryStore } from '../../store/services';

/** The files of a saved model. Each change is stored at once. */
export function ModelFiles({ modelId }: { modelId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();
  const attachments = useInventoryStore(state => getAttachments(state.inventory, modelId));
  const coverId = useInventoryStore(state => getCoverPhoto(state.inventory, modelId)?.id);
  const getRevision = (attachmentId: string): number =>
    attachments.find(({ id }) => id === attachmentId)?.revision ?? 0;
  return (
    <AttachmentGallery
      modelId={modelId}
      attachments={attachments}
      coverId={coverId}
      hasEmptyState
      onAdd={added => dispatchEdit({ type: 'saveAttachments', attachments: added })}
      onReplace={replacement =>
        dispatchEdit(
          {
            type: 'replaceAttachment',
            attachment: replacement,
            expectedRevision: getRevision(replacement.id),
          },
          { undoMessage: t('attachments.replaced') },
        )
      }
      onDelete={({ id, fileName }) =>
        dispatchEdit(
          { type: 'removeAttachments', attachmentIds: [id], expectedRevision: getRevision(id) },
          { undoMessage: t('attachments.deleted', { fileName }) },
        )
      }
      onSetCover={({ id }) =>
        dispatchEdit(
          {
            type: 'updateModel',
            modelId,
            changes: { coverAttachmentId: id },
            previous: { coverAttachmentId: coverId },
          },
          { undoMessage: t('attachments.coverChanged') },
        )
      }
    />
  );
}

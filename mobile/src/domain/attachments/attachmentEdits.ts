import { differenceBy } from 'es-toolkit';

import type { InventoryEdit } from '../inventory/applyEdit';
import type { Attachment, AttachmentDraft } from '../inventory/attachment';

/** The edits that store an editor's attachments. Untouched attachments are left out. */
export function createAttachmentEdits(
  initialAttachments: readonly Attachment[],
  drafts: readonly AttachmentDraft[],
): InventoryEdit[] {
  const edits: InventoryEdit[] = [];
  const attachments = differenceBy(drafts, initialAttachments, draft => draft.id);
  if (attachments.length > 0) edits.push({ type: 'saveAttachments', attachments });
  for (const { id, drivePath, revision: expectedRevision } of initialAttachments) {
    const attachment = drafts.find(draft => draft.id === id);
    if (!attachment) {
      edits.push({ type: 'removeAttachments', attachmentIds: [id], expectedRevision });
    } else if (attachment.drivePath !== drivePath) {
      edits.push({ type: 'replaceAttachment', attachment, expectedRevision });
    }
  }
  return edits;
}

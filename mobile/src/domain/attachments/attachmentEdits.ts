import { differenceBy, differenceWith, isEqual } from 'es-toolkit';

import type { InventoryEdit } from '../inventory/applyEdit';
import type { AttachmentDraft } from '../inventory/attachment';

/** The edits that store an editor's attachments. Untouched attachments are left out. */
export function createAttachmentEdits(
  initialDrafts: readonly AttachmentDraft[],
  drafts: readonly AttachmentDraft[],
): InventoryEdit[] {
  const attachments = differenceWith(drafts, initialDrafts, isEqual);
  const attachmentIds = differenceBy(initialDrafts, drafts, draft => draft.id).map(
    draft => draft.id,
  );
  const edits: InventoryEdit[] = [];
  if (attachments.length > 0) edits.push({ type: 'saveAttachments', attachments });
  if (attachmentIds.length > 0) edits.push({ type: 'removeAttachments', attachmentIds });
  return edits;
}

import type { Attachment } from '../inventory/attachment';
import { isRecordDeleted } from '../inventory/deletableRecord';
import type { Inventory } from '../inventory/inventory';
import { memoizeByReference } from '../memoizeByReference';

const getAttachmentFilter = memoizeByReference((models: Inventory['models']) =>
  memoizeByReference((attachments: Inventory['attachments']) =>
    Object.values(attachments).filter(
      attachment => attachment.modelId in models && !isRecordDeleted({ models }, attachment),
    ),
  ),
);

/** The attachments whose files must be kept: those that are not deleted, nor is their model. */
export function getReferencedAttachments({ models, attachments }: Inventory): Attachment[] {
  return getAttachmentFilter(models)(attachments);
}

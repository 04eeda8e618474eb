import type { Attachment } from '../inventory/attachment';
import { isRecordDeleted } from '../inventory/deletableRecord';
import type { Inventory } from '../inventory/inventory';
import { memoizeByReferencePair } from '../memoizeByReference';

const filterAttachments = memoizeByReferencePair(
  (attachments: Inventory['attachments'], models: Inventory['models']) =>
    Object.values(attachments).filter(
      attachment => attachment.modelId in models && !isRecordDeleted({ models }, attachment),
    ),
);

/** The attachments whose files must be kept: those that are not deleted, nor is their model. */
export function getReferencedAttachments({ models, attachments }: Inventory): Attachment[] {
  return filterAttachments(attachments, models);
}

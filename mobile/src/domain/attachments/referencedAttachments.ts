import type { Attachment } from '../inventory/attachment';
import type { Inventory } from '../inventory/inventory';
import { memoizeByReference } from '../memoizeByReference';

const getAttachmentFilter = memoizeByReference((models: Inventory['models']) =>
  memoizeByReference((attachments: Inventory['attachments']) =>
    Object.values(attachments).filter(({ modelId }) => models[modelId]?.deletedAt === null),
  ),
);

/** The attachments whose files must be kept: those of models that are not deleted. */
export function getReferencedAttachments({ models, attachments }: Inventory): Attachment[] {
  return getAttachmentFilter(models)(attachments);
}

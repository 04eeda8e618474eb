import { omit, union, uniq, without } from 'es-toolkit';
import { z } from 'zod';

import { deletableRecordSchema, idSchema, NEW_RECORD_FIELDS, timestampSchema } from './fields';
import type { Inventory } from './inventory';
import { undeleteModel } from './modelEdits';

// contentHash and drivePath become file paths, and a backup file can supply any value for them.
const CONTENT_HASH_PATTERN = /^[0-9a-f]{64}$/;
const DRIVE_PATH_PATTERN = /^\/[^/.][^/]*$/;

const attachmentDraftSchema = z.object({
  id: idSchema,
  modelId: idSchema,
  diaryEntryId: idSchema.nullable(),
  kind: z.enum(['photo', 'document', 'model3d']),
  fileName: z.string(),
  bytes: z.number(),
  drivePath: z.string().regex(DRIVE_PATH_PATTERN),
  /** SHA-256 of the content, in lowercase hexadecimal. */
  contentHash: z.string().regex(CONTENT_HASH_PATTERN),
});
export type AttachmentDraft = z.infer<typeof attachmentDraftSchema>;

export const attachmentSchema = attachmentDraftSchema.extend({
  ...deletableRecordSchema.shape,
  createdAt: timestampSchema,
  /** Earlier values of contentHash at drivePath. A drive file with one of them is stale. */
  previousHashes: z.array(z.string()).optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentKind = Attachment['kind'];

export const attachmentEditSchema = z.discriminatedUnion('type', [
  /** Adds each attachment, or replaces the one with the same id. */
  z.object({ type: z.literal('saveAttachments'), attachments: z.array(attachmentDraftSchema) }),
  attachmentSchema
    .pick({ drivePath: true, contentHash: true, bytes: true })
    .extend({ type: z.literal('recordDriveChange'), attachmentId: idSchema }),
  z.object({ type: z.literal('removeAttachments'), attachmentIds: z.array(idSchema) }),
]);

function saveAttachments(
  inventory: Inventory,
  drafts: AttachmentDraft[],
  editedAt: string,
): Inventory {
  const attachments = { ...inventory.attachments };
  for (const draft of drafts) {
    attachments[draft.id] = {
      ...draft,
      ...NEW_RECORD_FIELDS,
      createdAt: attachments[draft.id]?.createdAt ?? editedAt,
    };
  }
  const modelIds = uniq(drafts.map(draft => draft.modelId));
  return modelIds.reduce((result, modelId) => undeleteModel(result, modelId, editedAt), {
    ...inventory,
    attachments,
  });
}

export function applyAttachmentEdit(
  inventory: Inventory,
  edit: z.infer<typeof attachmentEditSchema>,
  editedAt: string,
): Inventory {
  switch (edit.type) {
    case 'saveAttachments':
      return saveAttachments(inventory, edit.attachments, editedAt);
    case 'recordDriveChange': {
      const { attachmentId, drivePath, contentHash, bytes } = edit;
      const attachment = inventory.attachments[attachmentId];
      if (attachment?.drivePath !== drivePath) return inventory;
      const previousHashes = union(attachment.previousHashes ?? [], [attachment.contentHash]);
      const changedAttachment = {
        ...attachment,
        contentHash,
        bytes,
        previousHashes: without(previousHashes, contentHash),
      };
      return {
        ...inventory,
        attachments: { ...inventory.attachments, [attachmentId]: changedAttachment },
      };
    }
    case 'removeAttachments':
      return { ...inventory, attachments: omit(inventory.attachments, edit.attachmentIds) };
  }
}

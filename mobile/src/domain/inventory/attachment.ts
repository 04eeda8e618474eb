import { z } from 'zod';

import { setRecords } from './deletableRecord';
import { applyDeleteEdit } from './deleteEdits';
import {
  deletableRecordSchema,
  expectedRevisionSchema,
  idSchema,
  NEW_RECORD_FIELDS,
  timestampSchema,
} from './fields';
import type { Inventory } from './inventory';
import { saveRecords } from './recordChanges';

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
  /** The drive's modification time of content that the user saved there with another app. */
  driveModifiedAtMs: z.number().optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentKind = Attachment['kind'];

export const attachmentEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('saveAttachments'), attachments: z.array(attachmentDraftSchema) }),
  attachmentSchema
    .pick({ drivePath: true, contentHash: true, bytes: true, driveModifiedAtMs: true })
    .extend({ type: z.literal('recordDriveChange'), attachmentId: idSchema }),
  z.object({
    type: z.literal('replaceAttachment'),
    /** The new file, with the id of the attachment that it replaces. */
    attachment: attachmentDraftSchema,
    expectedRevision: expectedRevisionSchema,
  }),
]);
type AttachmentEdit = z.infer<typeof attachmentEditSchema>;

/**
 * Deletes the old file, so that it can be restored, and adds the new one at its position. If two
 * devices replace one file, both new files stay.
 */
function replaceAttachment(
  inventory: Inventory,
  edit: Extract<AttachmentEdit, { type: 'replaceAttachment' }>,
  editedAt: string,
): Inventory {
  const { id: oldId, modelId, drivePath } = edit.attachment;
  // Every imported file has its own drivePath.
  const id = drivePath;
  const createdAt = inventory.attachments[oldId]?.createdAt ?? editedAt;
  const record = { ...edit.attachment, ...NEW_RECORD_FIELDS, id, createdAt };
  const added = saveRecords(inventory, 'attachments', [record], editedAt);
  const result = applyDeleteEdit(added, edit, editedAt);
  const model = result.models[modelId];
  if (model?.coverAttachmentId !== oldId) return result;
  return setRecords(result, 'models', [{ ...model, coverAttachmentId: id }]);
}

/** False for the attachment's own content, and for any earlier version that a lagging drive shows. */
export function isNewerContent(
  attachment: Attachment,
  {
    contentHash,
    driveModifiedAtMs = Infinity,
  }: Pick<Attachment, 'contentHash' | 'driveModifiedAtMs'>,
): boolean {
  const knownHashes = [attachment.contentHash, ...(attachment.previousHashes ?? [])];
  return (
    !knownHashes.includes(contentHash) && driveModifiedAtMs >= (attachment.driveModifiedAtMs ?? 0)
  );
}

export function applyAttachmentEdit(
  inventory: Inventory,
  edit: AttachmentEdit,
  editedAt: string,
): Inventory {
  switch (edit.type) {
    case 'saveAttachments': {
      const records = edit.attachments.map(draft => ({
        ...NEW_RECORD_FIELDS,
        createdAt: editedAt,
        ...inventory.attachments[draft.id],
        ...draft,
      }));
      return saveRecords(inventory, 'attachments', records, editedAt);
    }
    case 'replaceAttachment':
      return replaceAttachment(inventory, edit, editedAt);
    case 'recordDriveChange': {
      const { attachmentId, drivePath, contentHash, bytes, driveModifiedAtMs = 0 } = edit;
      const attachment = inventory.attachments[attachmentId];
      if (attachment?.drivePath !== drivePath) return inventory;
      // A device with an older inventory can take a stale drive file for a change.
      if (!isNewerContent(attachment, edit)) return inventory;
      const previousHashes = [...(attachment.previousHashes ?? []), attachment.contentHash];
      const record = { ...attachment, contentHash, bytes, driveModifiedAtMs, previousHashes };
      return saveRecords(inventory, 'attachments', [record], editedAt);
    }
  }
}

import { noop, sortBy } from 'es-toolkit';

import type { AttachmentContext } from './attachmentContext';
import type { BlobInfo } from '../../adapters/BlobStore';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import { createUpload, MAX_ATTACHMENT_BYTES, type Upload } from '../../domain/attachments/upload';

/** Each check is several Google Drive requests, so one run takes the least recently checked files. */
const MAX_CHECKED_FILE_COUNT = 25;

async function recordDriveChange(
  { inventory }: AttachmentContext,
  drivePath: string,
  { contentHash, byteCount: bytes }: BlobInfo,
): Promise<void> {
  const attachments = Object.values(inventory.store.getState().inventory.attachments);
  const attachment = attachments.find(candidate => candidate.drivePath === drivePath);
  if (!attachment || attachment.contentHash === contentHash) return;
  const { status } = await inventory.dispatchEdit([
    { type: 'recordDriveChange', attachmentId: attachment.id, drivePath, contentHash, bytes },
  ]);
  if (status !== 'stored') throw new Error(`dispatchEdit returned ${status} for ${drivePath}`);
}

/** Resolves with a new, pending upload if the drive's content differs, and otherwise with upload. */
async function importDriveContent(context: AttachmentContext, upload: Upload): Promise<Upload> {
  const { blobStore, cloudDrive } = context.adapters;
  const { drivePath } = upload;
  const temporaryUri = await cloudDrive.download(drivePath);
  try {
    const content = await blobStore.inspectFile(temporaryUri);
    const { contentHash, byteCount } = content;
    if (contentHash === upload.contentHash || byteCount > MAX_ATTACHMENT_BYTES) return upload;
    await context.localCopies.storeCopy(contentHash, temporaryUri);
    await recordDriveChange(context, drivePath, content);
    return { ...createUpload({ drivePath, contentHash }), isInDrive: true };
  } finally {
    await blobStore.discardTemporaryFile(temporaryUri);
  }
}

/** The record is written last, so a check that fails or is terminated is repeated in the next run. */
async function checkDriveFile(context: AttachmentContext, drivePath: string): Promise<void> {
  const { adapters, uploadRecords } = context;
  const upload = uploadRecords.store.getState().uploads[drivePath];
  if (upload?.copyState !== 'copied') return;
  const driveRevision = (await adapters.cloudDrive.getRevision(drivePath)) ?? upload.driveRevision;
  await uploadRecords.saveUpload({
    ...(driveRevision === upload.driveRevision
      ? upload
      : await importDriveContent(context, upload)),
    driveRevision,
    driveCheckedAtMs: adapters.device.getTimeMs(),
  });
}

/** Queues a new copy of each file that another app changed in the drive. */
export async function checkDriveForChanges(context: AttachmentContext): Promise<void> {
  const { enqueueTransfer, inventory, uploadRecords } = context;
  await uploadRecords.loadUploads();
  const { uploads } = uploadRecords.store.getState();
  const copiedUploads = getReferencedAttachments(inventory.store.getState().inventory)
    .flatMap(({ drivePath }) => uploads[drivePath] ?? [])
    .filter(upload => upload.copyState === 'copied');
  const dueUploads = sortBy(copiedUploads, ['driveCheckedAtMs']).slice(0, MAX_CHECKED_FILE_COUNT);
  for (const { drivePath } of dueUploads) {
    await enqueueTransfer(() => checkDriveFile(context, drivePath)).catch(noop);
  }
}

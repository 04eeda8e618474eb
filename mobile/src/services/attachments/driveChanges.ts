import { noop, sortBy } from 'es-toolkit';

import type { AttachmentContext } from './attachmentContext';
import {
  type AttachmentUpload,
  createUpload,
  getAttachmentUploads,
  MAX_ATTACHMENT_BYTES,
} from '../../domain/attachments/upload';

/** Each check is several Google Drive requests, so one run takes the least recently checked files. */
const MAX_CHECKED_FILE_COUNT = 25;

async function checkDriveFile(
  context: AttachmentContext,
  { attachment, upload }: AttachmentUpload,
): Promise<void> {
  const { adapters, inventory, localCopies, uploadRecords } = context;
  const { blobStore, cloudDrive, device } = adapters;
  const driveRevision = (await cloudDrive.getRevision(upload.drivePath)) ?? upload.driveRevision;
  const check = { driveRevision, driveCheckedAtMs: device.getTimeMs() };
  if (driveRevision === upload.driveRevision)
    return uploadRecords.saveUpload({ ...upload, ...check });

  const temporaryUri = await cloudDrive.download(upload.drivePath);
  const { contentHash, byteCount } = await blobStore.inspectFile(temporaryUri);
  if (contentHash === upload.contentHash || byteCount > MAX_ATTACHMENT_BYTES) {
    await blobStore.discardTemporaryFile(temporaryUri);
    return uploadRecords.saveUpload({ ...upload, ...check });
  }

  await localCopies.storeCopy(contentHash, temporaryUri);
  const { drivePath } = upload;
  await uploadRecords.saveUpload({
    ...createUpload({ drivePath, contentHash }),
    ...check,
    isInDrive: true,
  });
  const { status } = await inventory.dispatchEdit([
    {
      type: 'recordDriveChange',
      attachmentId: attachment.id,
      drivePath,
      contentHash,
      bytes: byteCount,
    },
  ]);
  if (status !== 'stored') await uploadRecords.saveUpload(upload);
}

/** Queues a new copy of each file that another app changed in the drive. */
export async function checkDriveForChanges(context: AttachmentContext): Promise<void> {
  const { inventory, uploadRecords } = context;
  await uploadRecords.loadUploads();
  const { uploads } = uploadRecords.getState();
  const copiedFiles = getAttachmentUploads(inventory.getState().inventory, uploads, ['copied']);
  const filesToCheck = sortBy(copiedFiles, [({ upload }) => upload.driveCheckedAtMs]);
  for (const file of filesToCheck.slice(0, MAX_CHECKED_FILE_COUNT)) {
    // A check that fails is repeated in the next run.
    await checkDriveFile(context, file).catch(noop);
  }
}

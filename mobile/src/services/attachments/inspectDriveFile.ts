import type { AttachmentContext } from './attachmentContext';
import { type TemporaryFile, withTemporaryFile } from './withTemporaryFile';
import { PLACEHOLDER_REVISION } from '../../adapters/CloudDrive';
import {
  type FileRecord,
  type FileReference,
  isInDrive,
  MAX_ATTACHMENT_BYTES,
} from '../../domain/attachments/fileRecord';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import { type Attachment, isNewerContent } from '../../domain/inventory/attachment';

/**
 * A file that replaced the attachment's content in this device's view of the drive is newer whatever
 * its time, because a copied file keeps the time of its original.
 */
async function getDriveModifiedAtMs(
  { adapters, deviceFiles }: AttachmentContext,
  attachment: Attachment,
): Promise<number> {
  const modifiedAtMs = await adapters.cloudDrive.getModifiedAtMs(attachment.drivePath);
  const isReplacement = deviceFiles.getRecord(attachment).driveState === 'matching';
  return isReplacement ? Math.max(modifiedAtMs, attachment.driveModifiedAtMs ?? 0) : modifiedAtMs;
}

/** Gives the attachment at drivePath the content that the user saved there with another app. */
async function importDriveChange(
  context: AttachmentContext,
  { drivePath, driveRevision }: Pick<FileRecord, 'drivePath' | 'driveRevision'>,
  download: TemporaryFile,
): Promise<void> {
  const { deviceFiles, inventory } = context;
  const { contentHash, byteCount: bytes } = download;
  const attachments = getReferencedAttachments(inventory.store.getState().inventory);
  const attachment = attachments.find(candidate => candidate.drivePath === drivePath);
  if (!attachment || bytes > MAX_ATTACHMENT_BYTES) return;
  const content = {
    contentHash,
    bytes,
    driveModifiedAtMs: await getDriveModifiedAtMs(context, attachment),
  };
  if (!isNewerContent(attachment, content)) return;

  await deviceFiles.storeCopy(drivePath, download);
  await deviceFiles.updateRecord(
    { drivePath, contentHash },
    { driveState: 'matching', driveRevision },
  );
  const { status } = await inventory.dispatchEdit([
    { type: 'recordDriveChange', attachmentId: attachment.id, drivePath, ...content },
  ]);
  if (status !== 'stored') throw new Error(`recordDriveChange returned status ${status}`);
}

async function compareDriveContent(
  context: AttachmentContext,
  { drivePath, contentHash }: FileReference,
  driveRevision: string,
): Promise<FileRecord['driveState']> {
  const { adapters, deviceFiles } = context;
  const uri = await adapters.cloudDrive.download(drivePath);
  return withTemporaryFile(adapters.blobStore, uri, async download => {
    if (download.byteCount === 0) return 'missing';
    if (download.contentHash !== contentHash) {
      await importDriveChange(context, { drivePath, driveRevision }, download);
      return 'different';
    }
    if (!deviceFiles.hasCopy(contentHash)) await deviceFiles.storeCopy(drivePath, download);
    return 'matching';
  });
}

/**
 * Records the state of the drive's file. The file is downloaded if its revision is not the recorded
 * one or isDownloadForced is set, and a matching download becomes the local copy.
 */
export async function inspectDriveFile(
  context: AttachmentContext,
  file: FileReference,
  { isDownloadForced = false } = {},
): Promise<FileRecord['driveState']> {
  const { adapters, deviceFiles } = context;
  const driveRevision = await adapters.cloudDrive.getRevision(file.drivePath);
  const record = deviceFiles.getRecord(file);
  // A periodic check must not download a file that iCloud has removed from the device to save space.
  const isRecordCurrent =
    driveRevision === PLACEHOLDER_REVISION
      ? record.status === 'referenced' && isInDrive(record)
      : driveRevision === record.driveRevision;

  let { driveState } = record;
  if (driveRevision === null) driveState = 'missing';
  else if (isDownloadForced || !isRecordCurrent) {
    driveState = await compareDriveContent(context, file, driveRevision);
  }
  await deviceFiles.updateRecord(file, { driveState, driveRevision });
  return driveState;
}

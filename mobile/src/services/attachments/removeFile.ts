import type { AttachmentContext } from './attachmentContext';
import type { ObtainFile } from './downloads';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import type { FileReference } from '../../domain/attachments/upload';

function getReferencedFiles({ inventory }: AttachmentContext): FileReference[] {
  return getReferencedAttachments(inventory.store.getState().inventory);
}

/** True if another attachment, or a file in an open editor, has the same content. */
function isContentInUse(context: AttachmentContext, file: FileReference): boolean {
  const uploads = Object.values(context.uploadRecords.store.getState().uploads);
  return getReferencedFiles(context)
    .concat(uploads.filter(upload => upload.drivePath !== file.drivePath))
    .some(otherFile => otherFile.contentHash === file.contentHash);
}

export async function removeFromDevice(
  context: AttachmentContext,
  file: FileReference,
): Promise<void> {
  if (!isContentInUse(context, file)) await context.localCopies.removeCopy(file.contentHash);
}

/**
 * The server retains a deleted file so that a backup can bring it back. If the server does not have
 * the file, the device retains it instead.
 */
export async function removeFromStores(
  context: AttachmentContext,
  file: FileReference,
  obtainFile: ObtainFile,
): Promise<void> {
  const { adapters, fileApi, uploadRecords } = context;
  const isOnServer = await fileApi.hasFile(file.contentHash);
  if (isOnServer && !isContentInUse(context, file)) {
    await fileApi.deleteFile(file.contentHash);
    await removeFromDevice(context, file);
  }

  // After a change in the drive, the attachment has the same drivePath and another contentHash.
  if (getReferencedFiles(context).some(({ drivePath }) => drivePath === file.drivePath)) return;
  if (!isOnServer) await obtainFile(file);
  await uploadRecords.removeUpload(file.drivePath);
  await adapters.cloudDrive.remove(file.drivePath);
}

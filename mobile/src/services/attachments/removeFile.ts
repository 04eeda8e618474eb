import type { AttachmentContext } from './attachmentContext';
import { inspectDriveFile } from './inspectDriveFile';
import type { FileReference } from '../../domain/attachments/fileRecord';

/**
 * Removes a file that the user deleted from both stores. Recently deleted can bring it back: the
 * server retains it, and so does the device. The server keeps content that is still referenced.
 */
export async function removeFile(context: AttachmentContext, file: FileReference): Promise<void> {
  const { adapters, deviceFiles, fileApi } = context;
  const isOnServer = await fileApi.hasFile(file.contentHash);
  if (isOnServer) await fileApi.deleteFile(file.contentHash);

  const isOnlyInDrive = !isOnServer && !deviceFiles.hasCopy(file.contentHash);
  // Content that the user has changed in the drive has no other copy, so it stays.
  if ((await inspectDriveFile(context, file, { isDownloadForced: isOnlyInDrive })) === 'matching') {
    await deviceFiles.updateRecord(file, { driveState: 'unknown', driveRevision: null });
    await adapters.cloudDrive.remove(file.drivePath);
  }
  await deviceFiles.updateRecord(file, { isOnServer: null, isRemoved: true });
}

/** Forgets a file that nothing has referenced for the retention period. The drive is left as it is. */
export async function expireFile(context: AttachmentContext, file: FileReference): Promise<void> {
  const { deviceFiles, fileApi } = context;
  const { drivePath, contentHash } = file;
  await fileApi.deleteFile(contentHash);
  const isCopyShared = Object.values(deviceFiles.store.getState().records).some(
    record => record.contentHash === contentHash && record.drivePath !== drivePath,
  );
  if (!isCopyShared) await deviceFiles.removeCopy(contentHash);
  await deviceFiles.removeRecord(file);
}

/** Removes the local copy if the server confirms now that it has the file. */
export async function evictCopy(context: AttachmentContext, file: FileReference): Promise<void> {
  const { deviceFiles, fileApi } = context;
  const { contentHash } = file;
  if (!(await fileApi.hasFile(contentHash))) {
    await deviceFiles.updateRecord(file, { isOnServer: false });
  } else if (!deviceFiles.store.getState().localCopies[contentHash]?.isInUse) {
    await deviceFiles.removeCopy(contentHash);
  }
}

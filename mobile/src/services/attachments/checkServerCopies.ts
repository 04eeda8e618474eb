import type { AttachmentContext } from './attachmentContext';
import { getFileKey } from '../../domain/attachments/fileRecord';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import { logRequestError } from '../api/apiFailure';

async function recordStoredHashes(
  { deviceFiles, inventory }: AttachmentContext,
  storedHashes: ReadonlySet<string>,
): Promise<void> {
  const { records } = deviceFiles.store.getState();
  const changedRecords = Object.values(records).filter(
    record => record.isOnServer !== storedHashes.has(record.contentHash),
  );
  // The device that added such a file may be gone, so this one copies it from the drive.
  const unrecordedMissingFiles = getReferencedAttachments(
    inventory.store.getState().inventory,
  ).filter(file => !storedHashes.has(file.contentHash) && !(getFileKey(file) in records));
  for (const file of [...changedRecords, ...unrecordedMissingFiles]) {
    await deviceFiles.updateRecord(file, { isOnServer: storedHashes.has(file.contentHash) });
  }
}

/**
 * Records which files the server has, so that those lost in a server restore are copied again.
 * Resolves with false if that failed. Never rejects.
 */
export async function checkServerCopies(context: AttachmentContext): Promise<boolean> {
  try {
    await context.deviceFiles.loadFiles();
    await recordStoredHashes(context, await context.fileApi.listStoredHashes());
    return true;
  } catch (error) {
    logRequestError(context.adapters.logger, 'checkServerCopies', error);
    return false;
  }
}

import type { AttachmentContext } from './attachmentContext';
import type { ObtainFile } from './downloads';
import { inspectDriveFile } from './inspectDriveFile';
import { countFailedAttempt, FIRST_ATTEMPT } from '../../domain/attachments/copyState';
import {
  type CopyFailure,
  type FileReference,
  getFileKey,
  isInDrive,
} from '../../domain/attachments/fileRecord';
import { getApiFailure, logRequestError } from '../api/apiFailure';

export interface CopyContext extends AttachmentContext {
  obtainFile: ObtainFile;
}

const LARGE_UPLOAD_BYTES = 1_000_000;

async function copyToDrive(context: CopyContext, file: FileReference): Promise<CopyFailure | null> {
  const { adapters, deviceFiles, obtainFile } = context;
  if (isInDrive(deviceFiles.getRecord(file))) return null;
  try {
    // This also waits for a screen's download, which inspectDriveFile would otherwise repeat.
    const sourceUri = await obtainFile(file);
    if (sourceUri === null) return 'missingFile';
    if ((await inspectDriveFile(context, file)) !== 'missing') return null;
    await adapters.cloudDrive.save(file.drivePath, sourceUri);
    const driveRevision = await adapters.cloudDrive.getRevision(file.drivePath);
    await deviceFiles.updateRecord(file, { driveState: 'matching', driveRevision });
    return null;
  } catch (error) {
    adapters.logger.logError('copyToDrive', error);
    return 'drive';
  }
}

/** The server ends an upload at the quota, and a phone that is still sending can miss its 413. */
async function exceedsQuota(
  { deviceFiles, fileApi }: CopyContext,
  { contentHash }: FileReference,
): Promise<boolean> {
  const byteCount = deviceFiles.store.getState().localCopies[contentHash]?.byteCount ?? 0;
  if (byteCount < LARGE_UPLOAD_BYTES) return false;
  const { usedBytes, quotaBytes } = await fileApi.fetchUsage();
  return usedBytes + byteCount > quotaBytes;
}

async function copyToServer(
  context: CopyContext,
  file: FileReference,
): Promise<CopyFailure | null> {
  const { adapters, deviceFiles, fileApi, obtainFile } = context;
  if (deviceFiles.getRecord(file).isOnServer) return null;
  try {
    if (!(await fileApi.hasFile(file.contentHash))) {
      const sourceUri = await obtainFile(file);
      if (sourceUri === null) return 'missingFile';
      if (await exceedsQuota(context, file)) return 'quotaExceeded';
      const result = await fileApi.uploadFile(file.contentHash, sourceUri);
      if (result !== 'stored') return result;
    }
    await deviceFiles.updateRecord(file, { isOnServer: true });
    return null;
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure === 'unauthorized') throw error;
    logRequestError(adapters.logger, 'copyToServer', error);
    return failure === 'refused' ? 'server' : failure;
  }
}

/**
 * One attempt, which is not counted after HTTP 429. It tries both stores, so that a full or
 * unreachable one does not block the other.
 */
export async function copyFile(context: CopyContext, file: FileReference): Promise<void> {
  const { adapters, deviceFiles, fileApi } = context;
  deviceFiles.store.setState({ copyingKey: getFileKey(file) });
  try {
    const driveFailure = await copyToDrive(context, file);
    const failure = (await copyToServer(context, file)) ?? driveFailure;
    if (failure && fileApi.getRateLimitDelayMs() > 0) return;
    const retryState = failure
      ? countFailedAttempt(deviceFiles.getRecord(file), failure, adapters.device.getTimeMs())
      : FIRST_ATTEMPT;
    await deviceFiles.updateRecord(file, retryState);
  } finally {
    deviceFiles.store.setState({ copyingKey: null });
  }
}

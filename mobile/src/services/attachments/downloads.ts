import { attemptAsync, Semaphore } from 'es-toolkit';

import type { AttachmentContext } from './attachmentContext';
import { inspectDriveFile } from './inspectDriveFile';
import { withTemporaryFile } from './withTemporaryFile';
import type { FileReference } from '../../domain/attachments/fileRecord';
import { logRequestError } from '../api/apiFailure';

/** Resolves with the URI of the device's copy, or with null if no store can supply the file. */
export type ObtainFile = (file: FileReference) => Promise<string | null>;

const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

/** Stores a verified copy from the drive, or else from the server, if either has the file. */
async function downloadCopy(context: AttachmentContext, file: FileReference): Promise<void> {
  const { adapters, deviceFiles, fileApi } = context;
  const { drivePath, contentHash } = file;
  const [driveError] = await attemptAsync(() =>
    inspectDriveFile(context, file, {
      isDownloadForced: deviceFiles.getRecord(file).driveState === 'matching',
    }),
  );
  if (deviceFiles.hasCopy(contentHash)) return;

  const isOnServer = await fileApi.hasFile(contentHash);
  // The server has answered, so driveError is not caused by a missing connection.
  if (driveError) adapters.logger.logError('downloadFromDrive', driveError);
  await deviceFiles.updateRecord(file, { isOnServer });
  if (!isOnServer) return;

  await withTemporaryFile(
    adapters.blobStore,
    await fileApi.downloadFile(contentHash),
    async download => {
      if (download.contentHash !== contentHash) {
        throw new Error(
          `contentHash mismatch: expected ${contentHash}, received ${download.contentHash}`,
        );
      }
      await deviceFiles.storeCopy(drivePath, download);
    },
  );
}

/** Downloads run beside the executor, because a screen is waiting for them. */
export function createFileDownloader(context: AttachmentContext): ObtainFile {
  const { adapters, deviceFiles } = context;
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);
  const downloadByHash = new Map<string, Promise<void>>();

  async function runDownload(file: FileReference): Promise<void> {
    await semaphore.acquire();
    try {
      await downloadCopy(context, file);
    } catch (error) {
      logRequestError(adapters.logger, 'downloadFile', error);
    } finally {
      semaphore.release();
      downloadByHash.delete(file.contentHash);
    }
  }

  return async function obtainFile(file) {
    const { contentHash } = file;
    await deviceFiles.loadFiles();
    if (!deviceFiles.hasCopy(contentHash)) {
      const download = downloadByHash.get(contentHash) ?? runDownload(file);
      downloadByHash.set(contentHash, download);
      await download;
    }
    deviceFiles.markCopyInUse(contentHash);
    return deviceFiles.findCopyUri(contentHash);
  };
}

import { Semaphore } from 'es-toolkit';

import type { AttachmentContext } from './attachmentContext';
import { createUpload, type FileReference, findUpload } from '../../domain/attachments/upload';

/** Resolves with the URI of the device's copy, or with null if no store can supply the file. */
export type ObtainFile = (file: FileReference) => Promise<string | null>;

type FileSource = 'drive' | 'server';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

export function createFileDownloader(context: AttachmentContext): ObtainFile {
  const { adapters, fileApi, localCopies, uploadRecords } = context;
  const { blobStore, cloudDrive } = adapters;
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);
  const downloadByHash = new Map<string, Promise<string | null>>();

  async function storeVerifiedCopy(expectedHash: string, temporaryUri: string): Promise<void> {
    try {
      const { contentHash } = await blobStore.inspectFile(temporaryUri);
      if (contentHash !== expectedHash) {
        throw new Error(`contentHash mismatch: expected ${expectedHash}, received ${contentHash}`);
      }
      await localCopies.storeCopy(contentHash, temporaryUri);
    } finally {
      await blobStore.discardTemporaryFile(temporaryUri);
    }
  }

  async function downloadCopy({ drivePath, contentHash }: FileReference): Promise<FileSource> {
    try {
      await storeVerifiedCopy(contentHash, await cloudDrive.download(drivePath));
      return 'drive';
    } catch {
      await storeVerifiedCopy(contentHash, await fileApi.downloadFile(contentHash));
      return 'server';
    }
  }

  /** With the record, this device watches the drive's file and uploads it if the server lacks it. */
  async function recordDownloadedFile(file: FileReference, source: FileSource): Promise<void> {
    const isOnServer =
      source === 'server' || (await fileApi.hasFile(file.contentHash).catch(() => true));
    await uploadRecords.loadUploads();
    if (findUpload(uploadRecords.store.getState().uploads, file)) return;
    await uploadRecords.saveUpload({
      ...createUpload(file),
      copyState: isOnServer ? 'copied' : 'pending',
      isInDrive: true,
      isOnServer,
    });
  }

  async function downloadFile(file: FileReference): Promise<string | null> {
    await semaphore.acquire();
    try {
      await recordDownloadedFile(file, await downloadCopy(file));
      return await localCopies.findUri(file.contentHash);
    } catch {
      return null;
    } finally {
      semaphore.release();
      downloadByHash.delete(file.contentHash);
    }
  }

  return async function obtainFile(file) {
    const localUri = await localCopies.findUri(file.contentHash);
    if (localUri !== null) return localUri;
    const download = downloadByHash.get(file.contentHash) ?? downloadFile(file);
    downloadByHash.set(file.contentHash, download);
    return download;
  };
}

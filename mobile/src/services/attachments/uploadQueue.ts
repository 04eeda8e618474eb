import { attemptAsync, minBy } from 'es-toolkit';

import type { AttachmentContext } from './attachmentContext';
import type { ObtainFile } from './downloads';
import {
  FIRST_ATTEMPT,
  getAttachmentUploads,
  getTimeUntilAttemptMs,
  recordFailedAttempt,
  type Upload,
} from '../../domain/attachments/upload';
import { SignedOutError } from '../api/apiFailure';
import { coalesceCalls } from '../coalesceCalls';

/** Copies files to the user's drive and to the server, one at a time. */
export interface UploadQueue {
  /** Rejects with SignedOutError after a sign-out or HTTP 401, or if a record cannot be stored. */
  processDueUploads(): Promise<void>;
  /** null if no upload is pending. */
  getTimeUntilNextAttemptMs(): number | null;
  /** Makes the upload due, with a new series of attempts. */
  retryUpload(upload: Upload): Promise<void>;
  /** Retries each pending upload whose last attempt found no connection. */
  retryOfflineUploads(): Promise<void>;
  discardUpload(upload: Upload): Promise<void>;
}

export function createUploadQueue(context: AttachmentContext, obtainFile: ObtainFile): UploadQueue {
  const { adapters, enqueueTransfer, fileApi, inventory, uploadRecords } = context;
  const { cloudDrive, device } = adapters;

  function getDelayMs(upload: Upload): number {
    return getTimeUntilAttemptMs(upload, device.getTimeMs());
  }

  function findNextUpload(): Upload | undefined {
    const { uploads } = uploadRecords.store.getState();
    // Outside attemptUpload, `copying` means that a termination or a storage error interrupted it.
    const entries = getAttachmentUploads(inventory.store.getState().inventory, uploads, [
      'pending',
      'copying',
    ]);
    return minBy(entries, entry => getDelayMs(entry.upload))?.upload;
  }

  function getTimeUntilNextAttemptMs(): number | null {
    const upload = findNextUpload();
    return upload ? getDelayMs(upload) : null;
  }

  /** Resolves with upload itself if the drive did not accept the file. */
  async function saveToDrive(upload: Upload, sourceUri: string): Promise<Upload> {
    if (upload.isInDrive) return upload;
    const [error] = await attemptAsync(() => cloudDrive.save(upload.drivePath, sourceUri));
    if (error) return upload;

    const driveRevision = await cloudDrive.getRevision(upload.drivePath).catch(() => null);
    const savedUpload = { ...upload, isInDrive: true, driveRevision };
    // A termination during the transfer to the server must not repeat this one.
    await uploadRecords.saveUpload(savedUpload);
    return savedUpload;
  }

  /** Tries both stores, so that a full or unreachable one does not prevent the other copy. */
  async function attemptUpload(queuedUpload: Upload): Promise<Upload> {
    const sourceUri = await obtainFile(queuedUpload);
    if (sourceUri === null)
      return recordFailedAttempt(queuedUpload, 'missingFile', device.getTimeMs());

    const upload = await saveToDrive(queuedUpload, sourceUri);
    const result = upload.isOnServer
      ? 'stored'
      : await fileApi.uploadFile(upload.contentHash, sourceUri);
    if (result === 'unauthorized') throw new SignedOutError();
    if (result !== 'stored') return recordFailedAttempt(upload, result, device.getTimeMs());

    const storedUpload = { ...upload, isOnServer: true };
    if (!upload.isInDrive) return recordFailedAttempt(storedUpload, 'drive', device.getTimeMs());
    return { ...storedUpload, copyState: 'copied', failure: null };
  }

  async function processNextUpload(): Promise<void> {
    const nextUpload = findNextUpload();
    if (!nextUpload || getDelayMs(nextUpload) > 0) return;
    const upload: Upload = { ...nextUpload, copyState: 'copying' };
    await uploadRecords.saveUpload(upload);
    await uploadRecords.saveUpload(await attemptUpload(upload));
  }

  function retryUpload(upload: Upload): Promise<void> {
    return uploadRecords.saveUpload({ ...upload, ...FIRST_ATTEMPT });
  }

  async function retryOfflineUploads(): Promise<void> {
    const offlineUploads = Object.values(uploadRecords.store.getState().uploads).filter(
      ({ copyState, failure }) => copyState === 'pending' && failure === 'offline',
    );
    await Promise.all(offlineUploads.map(retryUpload));
  }

  return {
    processDueUploads: coalesceCalls(async () => {
      await uploadRecords.loadUploads();
      while (getTimeUntilNextAttemptMs() === 0) await enqueueTransfer(processNextUpload);
    }),
    getTimeUntilNextAttemptMs,
    retryUpload,
    retryOfflineUploads: () => enqueueTransfer(retryOfflineUploads),
    discardUpload: upload => uploadRecords.saveUpload({ ...upload, copyState: 'discarded' }),
  };
}

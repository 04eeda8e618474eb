import { Mutex } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { AttachmentContext } from './attachmentContext';
import { createFileDownloader, type ObtainFile } from './downloads';
import { checkDriveForChanges } from './driveChanges';
import type { FileApi } from './fileApi';
import { createFileCleanup, type FileCleanup } from './fileCleanup';
import { importFile, type ImportResult, type PickedFile } from './importFile';
import { createLocalCopies } from './localCopies';
import { createUploadQueue, type UploadQueue } from './uploadQueue';
import { createUploadRecords, type UploadState } from './uploadRecords';
import type { ApiConnection } from '../api/apiClient';
import { SignedOutError } from '../api/apiFailure';
import { coalesceCalls } from '../coalesceCalls';
import { runExclusive } from '../runExclusive';

/** The contents of attachments. Their metadata is part of the inventory. */
export interface AttachmentService extends UploadQueue, FileCleanup, Pick<FileApi, 'fetchUsage'> {
  store: StoreApi<UploadState>;
  importFile(pickedFile: PickedFile): Promise<ImportResult>;
  obtainFile: ObtainFile;
  checkDriveForChanges(): Promise<void>;
}

interface Dependencies extends Omit<
  AttachmentContext,
  'enqueueTransfer' | 'localCopies' | 'uploadRecords'
> {
  connection: ApiConnection;
}

function createTransferQueue(connection: ApiConnection): AttachmentContext['enqueueTransfer'] {
  const mutex = new Mutex();
  return task =>
    runExclusive(mutex, async () => {
      if (connection.getToken() === null) throw new SignedOutError();
      return task();
    });
}

export function createAttachmentService(dependencies: Dependencies): AttachmentService {
  const { accountId, adapters, connection, fileApi } = dependencies;
  const enqueueTransfer = createTransferQueue(connection);
  const uploadRecords = createUploadRecords(adapters.keyValueStore, accountId);
  const localCopies = createLocalCopies(adapters.blobStore, accountId);
  const context = { ...dependencies, enqueueTransfer, localCopies, uploadRecords };
  const obtainFile = createFileDownloader(context);
  return {
    ...createUploadQueue(context, obtainFile),
    ...createFileCleanup(context, obtainFile),
    store: uploadRecords.store,
    fetchUsage: fileApi.fetchUsage,
    importFile: pickedFile => importFile(context, pickedFile),
    obtainFile,
    checkDriveForChanges: coalesceCalls(() => checkDriveForChanges(context)),
  };
}

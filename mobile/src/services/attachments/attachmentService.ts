import type { AttachmentContext } from './attachmentContext';
import { createFileDownloader, type ObtainFile } from './downloads';
import { checkDriveForChanges } from './driveChanges';
import type { FileApi } from './fileApi';
import { createFileCleanup, type FileCleanup } from './fileCleanup';
import { importFile, type ImportResult, type PickedFile } from './importFile';
import { createLocalCopies } from './localCopies';
import { createUploadQueue, type UploadQueue } from './uploadQueue';
import { createUploadRecords, type UploadState } from './uploadRecords';
import type { ObservableState } from '../createObservableState';
import { coalesceCalls } from '../createTaskQueue';

/** The contents of attachments. Their metadata is part of the inventory. */
export interface AttachmentService
  extends ObservableState<UploadState>, UploadQueue, FileCleanup, Pick<FileApi, 'fetchUsage'> {
  importFile(pickedFile: PickedFile): Promise<ImportResult>;
  obtainFile: ObtainFile;
  checkDriveForChanges(): Promise<void>;
}

export function createAttachmentService(
  dependencies: Omit<AttachmentContext, 'localCopies' | 'uploadRecords'>,
): AttachmentService {
  const { accountId, adapters, fileApi } = dependencies;
  const uploadRecords = createUploadRecords(adapters.keyValueStore, accountId);
  const localCopies = createLocalCopies(adapters.blobStore, accountId);
  const context = { ...dependencies, localCopies, uploadRecords };
  const obtainFile = createFileDownloader(context);
  return {
    ...createUploadQueue(context, obtainFile),
    ...createFileCleanup(context),
    getState: uploadRecords.getState,
    onStateChange: uploadRecords.onStateChange,
    fetchUsage: fileApi.fetchUsage,
    importFile: pickedFile => importFile(context, pickedFile),
    obtainFile,
    checkDriveForChanges: coalesceCalls(() => checkDriveForChanges(context)),
  };
}

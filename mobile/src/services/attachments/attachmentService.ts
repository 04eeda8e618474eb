import type { StoreApi } from 'zustand/vanilla';

import type { AttachmentContext } from './attachmentContext';
import { checkServerCopies } from './checkServerCopies';
import { createDeviceFiles } from './deviceFiles';
import { createFileDownloader, type ObtainFile } from './downloads';
import type { FileApi } from './fileApi';
import { createFileExecutor, type FileExecutor } from './fileExecutor';
import { importFile, importPhoto, type ImportResult, type PickedFile } from './importFile';
import { FIRST_ATTEMPT, getCopyState, LAST_ATTEMPT } from '../../domain/attachments/copyState';
import type { FileRecord, FileReference, FileState } from '../../domain/attachments/fileRecord';

/** The contents of attachments. Their metadata is part of the inventory. */
export interface AttachmentService extends FileExecutor, Pick<FileApi, 'fetchUsage'> {
  store: StoreApi<FileState>;
  importFile(pickedFile: PickedFile): Promise<ImportResult>;
  importPhoto(pickedFile: PickedFile): Promise<ImportResult>;
  obtainFile: ObtainFile;
  checkServerCopies(): Promise<boolean>;
  /** Starts a new series of attempts. */
  retryCopy(file: FileReference): Promise<void>;
  discardCopy(file: FileReference): Promise<void>;
  /** Gives each failed copy one more attempt. */
  retryFailedCopies(): Promise<void>;
  /** Starts a new series for each pending copy whose last attempt found no connection. */
  retryOfflineCopies(): Promise<void>;
}

interface Dependencies extends Omit<AttachmentContext, 'deviceFiles'> {
  accountId: string;
}

export function createAttachmentService(dependencies: Dependencies): AttachmentService {
  const { accountId, adapters, connection } = dependencies;
  const deviceFiles = createDeviceFiles(adapters, accountId, connection);
  const context = { ...dependencies, deviceFiles };
  const obtainFile = createFileDownloader(context);

  async function updateRecords(
    predicate: (record: FileRecord) => boolean,
    changes: Partial<FileRecord>,
  ): Promise<void> {
    await deviceFiles.loadFiles();
    const records = Object.values(deviceFiles.store.getState().records).filter(predicate);
    await Promise.all(records.map(record => deviceFiles.updateRecord(record, changes)));
  }

  return {
    ...createFileExecutor({ ...context, obtainFile }),
    store: deviceFiles.store,
    fetchUsage: dependencies.fileApi.fetchUsage,
    importFile: pickedFile => importFile(context, pickedFile),
    importPhoto: pickedFile => importPhoto(context, pickedFile),
    obtainFile,
    checkServerCopies: () => checkServerCopies(context),
    retryCopy: file => deviceFiles.updateRecord(file, { ...FIRST_ATTEMPT, isDiscarded: false }),
    discardCopy: file => deviceFiles.updateRecord(file, { isDiscarded: true }),
    retryFailedCopies: () =>
      updateRecords(record => getCopyState(record) === 'failed', LAST_ATTEMPT),
    retryOfflineCopies: () =>
      updateRecords(
        record => getCopyState(record) === 'pending' && record.failure === 'offline',
        FIRST_ATTEMPT,
      ),
  };
}

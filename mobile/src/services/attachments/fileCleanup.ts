import { Mutex, compact } from 'es-toolkit';

import type { AttachmentContext } from './attachmentContext';
import type { ObtainFile } from './downloads';
import { removeFromDevice, removeFromStores } from './removeFile';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import {
  addUntrackedFiles,
  isRemovalDue,
  type TrackedFile,
  trackedFilesSchema,
  updateTrackedFiles,
} from '../../domain/attachments/trackedFiles';
import { createUpload, type FileReference } from '../../domain/attachments/upload';
import { parseStoredJson } from '../../domain/parseStoredJson';
import { getAccountPath } from '../accountStorage';
import { isRollbackCopy } from '../inventory/recoveryCopies';
import { runExclusive } from '../runExclusive';

/** Removes deleted files. It persists which files it has seen, so an offline deletion counts too. */
export interface FileCleanup {
  /** Records the inventory's files; resolves with true if one of them awaits removal. */
  trackFiles(): Promise<boolean>;
  /** Call it right after a complete sync, so that no other device references the files either. */
  removeUnreferencedFiles(): Promise<void>;
}

function hasSameElements<T>(first: T[], second: T[] | null): boolean {
  return first.length === second?.length && first.every((item, index) => item === second[index]);
}

export function createFileCleanup(context: AttachmentContext, obtainFile: ObtainFile): FileCleanup {
  const { accountId, adapters, enqueueTransfer, inventory, recoveryCopies, uploadRecords } =
    context;
  const { device, fileStore } = adapters;
  const trackedFilesPath = `${getAccountPath(accountId)}/trackedFiles.json`;
  const mutex = new Mutex();
  let cachedFiles: TrackedFile[] | null = null;
  let lastReferencedFiles: FileReference[] | null = null;

  async function readTrackedFiles(): Promise<TrackedFile[]> {
    const stored = parseStoredJson(trackedFilesSchema, await fileStore.readText(trackedFilesPath));
    // An untracked upload of an earlier launch was picked in an editor and never saved.
    const earlierUploads = await uploadRecords.loadUploads();
    return addUntrackedFiles(stored?.files ?? [], earlierUploads, 'unreferenced');
  }

  async function writeTrackedFiles(files: TrackedFile[]): Promise<void> {
    if (hasSameElements(files, cachedFiles)) return;
    await fileStore.writeText(trackedFilesPath, JSON.stringify({ formatVersion: 1, files }));
    cachedFiles = files;
  }

  async function refreshTrackedFiles(): Promise<TrackedFile[]> {
    if (!(await inventory.loadInventory())) return [];
    const previousFiles = (cachedFiles ??= await readTrackedFiles());
    const referencedFiles = getReferencedAttachments(inventory.store.getState().inventory);
    if (hasSameElements(referencedFiles, lastReferencedFiles)) return previousFiles;

    const { files, restoredFiles } = updateTrackedFiles(
      previousFiles,
      referencedFiles,
      device.getTimeMs(),
    );
    for (const file of restoredFiles) {
      // A drive file that still has a record was not removed, and may hold the user's newer content.
      const isInDrive = uploadRecords.store.getState().uploads[file.drivePath]?.isInDrive ?? false;
      await uploadRecords.saveUpload({ ...createUpload(file), isInDrive });
    }
    await writeTrackedFiles(files);
    lastReferencedFiles = referencedFiles;
    return files;
  }

  /** Resolves with the file's new record, or with null once every copy is removed. */
  async function removeFile(file: TrackedFile): Promise<TrackedFile | null> {
    if (inventory.store.getState().unsyncedEditCount > 0) return file;
    // Repeated when the retention ends, as a snapshot that no device fetched can undelete the file.
    await removeFromStores(context, file, obtainFile);
    const removedFile: TrackedFile = { ...file, status: 'removed' };
    if (!isRemovalDue(removedFile, device.getTimeMs())) return removedFile;
    await removeFromDevice(context, file);
    return null;
  }

  async function removeUnreferencedFiles(): Promise<void> {
    const files = await refreshTrackedFiles();
    // After a server rollback, files are unreferenced although the user deleted nothing.
    if ((await recoveryCopies.loadCopies()).some(isRollbackCopy)) return;
    // A removal that fails stays due, and does not prevent the others.
    const results = files.map(file =>
      isRemovalDue(file, device.getTimeMs())
        ? enqueueTransfer(() => removeFile(file)).catch(() => file)
        : file,
    );
    await writeTrackedFiles(compact(await Promise.all(results)));
  }

  return {
    trackFiles: async () =>
      (await runExclusive(mutex, refreshTrackedFiles)).some(file =>
        isRemovalDue(file, device.getTimeMs()),
      ),
    removeUnreferencedFiles: () => runExclusive(mutex, removeUnreferencedFiles),
  };
}

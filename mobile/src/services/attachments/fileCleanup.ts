import { isEqual } from 'es-toolkit';

import type { AttachmentContext } from './attachmentContext';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import {
  type TrackedFile,
  trackedFilesSchema,
  trackFile,
  updateTrackedFiles,
} from '../../domain/attachments/trackedFiles';
import { createUpload, type FileReference, findUpload } from '../../domain/attachments/upload';
import { parseStoredJson } from '../../domain/parseStoredJson';
import { getAccountPath } from '../accountStorage';
import { createTaskQueue } from '../createTaskQueue';
import { isRollbackCopy } from '../inventory/recoveryCopies';

/** Removes deleted files. It persists which files it has seen, so an offline deletion counts too. */
export interface FileCleanup {
  /** Records the inventory's files; resolves with true if one of them awaits removal. */
  trackFiles(): Promise<boolean>;
  /** Call it right after a complete sync, so that no other device references the files either. */
  removeUnreferencedFiles(): Promise<void>;
}

export function createFileCleanup(context: AttachmentContext): FileCleanup {
  const { accountId, adapters, fileApi, inventory, localCopies, recoveryCopies, uploadRecords } =
    context;
  const { cloudDrive, fileStore } = adapters;
  const trackedFilesPath = `${getAccountPath(accountId)}/trackedFiles.json`;
  const enqueueTask = createTaskQueue();
  let cachedFiles: TrackedFile[] | null = null;
  let lastReferencedFiles: FileReference[] | null = null;

  function getReferencedFiles(): FileReference[] {
    return getReferencedAttachments(inventory.getState().inventory);
  }

  async function readTrackedFiles(): Promise<TrackedFile[]> {
    const stored = parseStoredJson(trackedFilesSchema, await fileStore.readText(trackedFilesPath));
    // The uploads of earlier launches include files that were picked in an editor and never saved.
    const earlierUploads = await uploadRecords.loadUploads();
    return [...(stored?.files ?? []), ...earlierUploads.map(trackFile)];
  }

  async function writeTrackedFiles(files: TrackedFile[]): Promise<void> {
    await fileStore.writeText(trackedFilesPath, JSON.stringify({ formatVersion: 1, files }));
    cachedFiles = files;
  }

  async function refreshTrackedFiles(): Promise<TrackedFile[]> {
    if (!(await inventory.loadInventory())) return [];
    const previousFiles = (cachedFiles ??= await readTrackedFiles());
    const referencedFiles = getReferencedFiles();
    if (isEqual(referencedFiles, lastReferencedFiles)) return previousFiles;

    const { files, restoredFiles } = updateTrackedFiles(previousFiles, referencedFiles);
    for (const file of restoredFiles) {
      // A drive file that still has a record was not removed, and may hold the user's newer content.
      const isInDrive = uploadRecords.getState().uploads[file.drivePath]?.isInDrive ?? false;
      await uploadRecords.saveUpload({ ...createUpload(file), isInDrive });
    }
    if (files.some((file, index) => file !== previousFiles[index])) await writeTrackedFiles(files);
    lastReferencedFiles = referencedFiles;
    return files;
  }

  /** Another attachment can share drivePath, after a change in the drive, or contentHash. */
  async function removeFile({ drivePath, contentHash }: FileReference): Promise<void> {
    if (!getReferencedFiles().some(file => file.drivePath === drivePath)) {
      await uploadRecords.removeUpload(drivePath);
      await cloudDrive.remove(drivePath);
    }
    const keptFiles = [...getReferencedFiles(), ...Object.values(uploadRecords.getState().uploads)];
    if (!keptFiles.some(file => file.contentHash === contentHash)) {
      await fileApi.deleteFile(contentHash);
      await localCopies.removeCopy(contentHash);
    }
  }

  async function removeUnreferencedFiles(): Promise<void> {
    const files = [...(await refreshTrackedFiles())];
    const copies = await recoveryCopies.loadCopies();
    // After a server rollback, files are unreferenced although the user deleted nothing.
    if (copies.some(isRollbackCopy)) return;
    const isNeededByRecoveryCopy = (file: FileReference): boolean =>
      copies.length > 0 && findUpload(uploadRecords.getState().uploads, file)?.isOnServer === false;

    for (const [index, file] of files.entries()) {
      if (inventory.getState().unsyncedEditCount > 0) break;
      if (file.status !== 'unreferenced' || isNeededByRecoveryCopy(file)) continue;
      await removeFile(file);
      files[index] = { ...file, status: 'removed' };
    }
    await writeTrackedFiles(files);
  }

  return {
    trackFiles: async () =>
      (await enqueueTask(refreshTrackedFiles)).some(file => file.status === 'unreferenced'),
    removeUnreferencedFiles: () => enqueueTask(removeUnreferencedFiles),
  };
}

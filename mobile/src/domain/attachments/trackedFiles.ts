import dayjs from 'dayjs';
import { differenceBy } from 'es-toolkit';
import { z } from 'zod';

import type { FileReference } from './upload';
import { RETENTION_DAY_COUNT } from '../inventory/deletedRecords';
import { memoizeByReference } from '../memoizeByReference';

const trackedFileSchema = z.object({
  drivePath: z.string(),
  contentHash: z.string(),
  status: z.enum(['referenced', 'unreferenced', 'removed']),
  /** Until then a removed file stays tracked, and is copied again if an edit brings it back. */
  retainedUntilMs: z.number(),
});
export type TrackedFile = z.infer<typeof trackedFileSchema>;

export const trackedFilesSchema = z.object({
  formatVersion: z.literal(1),
  files: z.array(trackedFileSchema),
});

interface TrackingResult {
  files: TrackedFile[];
  /** The files that are referenced again after Undo, a restore or the undeletion of their model. */
  restoredFiles: FileReference[];
}

const getFileKey = memoizeByReference(
  ({ drivePath, contentHash }: FileReference) => contentHash + drivePath,
);

export function addUntrackedFiles(
  trackedFiles: TrackedFile[],
  files: FileReference[],
  status: TrackedFile['status'],
): TrackedFile[] {
  const newFiles = differenceBy(files, trackedFiles, getFileKey).map(
    ({ drivePath, contentHash }) => ({ drivePath, contentHash, status, retainedUntilMs: 0 }),
  );
  return trackedFiles.concat(newFiles);
}

export function isRemovalDue({ status, retainedUntilMs }: TrackedFile, nowMs: number): boolean {
  return status === 'unreferenced' || (status === 'removed' && retainedUntilMs <= nowMs);
}

/** An unchanged file keeps its object identity. */
export function updateTrackedFiles(
  trackedFiles: TrackedFile[],
  referencedFiles: FileReference[],
  nowMs: number,
): TrackingResult {
  const retainedUntilMs = dayjs(nowMs).add(RETENTION_DAY_COUNT, 'day').valueOf();
  const referencedKeys = new Set(referencedFiles.map(getFileKey));
  const knownFiles = addUntrackedFiles(trackedFiles, referencedFiles, 'referenced');
  const restoredFiles: FileReference[] = [];
  const files = knownFiles.map((file): TrackedFile => {
    const isReferenced = referencedKeys.has(getFileKey(file));
    if (isReferenced === (file.status === 'referenced')) return file;
    if (!isReferenced) return { ...file, status: 'unreferenced', retainedUntilMs };
    restoredFiles.push(file);
    return { ...file, status: 'referenced' };
  });
  return { files, restoredFiles };
}

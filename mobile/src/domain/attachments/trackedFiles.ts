import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { FileReference } from './upload';

const trackedFileSchema = z.object({
  drivePath: z.string(),
  contentHash: z.string(),
  /** A removed file stays tracked, so that it is copied again if an edit brings it back. */
  status: z.enum(['referenced', 'unreferenced', 'removed']),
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

export function getFileKey({ drivePath, contentHash }: FileReference): string {
  return contentHash + drivePath;
}

export function trackFile({ drivePath, contentHash }: FileReference): TrackedFile {
  return { drivePath, contentHash, status: 'referenced' };
}

/** An unchanged file keeps its object identity. */
export function updateTrackedFiles(
  trackedFiles: TrackedFile[],
  referencedFiles: FileReference[],
): TrackingResult {
  const referencedKeys = new Set(referencedFiles.map(getFileKey));
  const restoredFiles: FileReference[] = [];
  const knownFiles = uniqBy([...trackedFiles, ...referencedFiles.map(trackFile)], getFileKey);
  const files = knownFiles.map((file): TrackedFile => {
    const isReferenced = referencedKeys.has(getFileKey(file));
    if (isReferenced === (file.status === 'referenced')) return file;
    if (isReferenced) restoredFiles.push(file);
    return { ...file, status: isReferenced ? 'referenced' : 'unreferenced' };
  });
  return { files, restoredFiles };
}

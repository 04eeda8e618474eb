import { z } from 'zod';

import type { Attachment } from '../inventory/attachment';

export const MAX_ATTACHMENT_BYTES = 250_000_000;

export const copyFailureSchema = z.enum([
  'offline',
  'server',
  'drive',
  'missingFile',
  'unexpected',
  'quotaExceeded',
  'subscriptionExpired',
]);
export type CopyFailure = z.infer<typeof copyFailureSchema>;

export const fileRecordSchema = z.object({
  formatVersion: z.literal(2),
  drivePath: z.string(),
  contentHash: z.string(),
  /**
   * `deleted` is a synced deletion by the user. A file is `unreferenced` before its editor is saved,
   * after a restore dropped its attachment, and after its content changed in the drive.
   */
  status: z.enum(['referenced', 'deleted', 'unreferenced']),
  /** The start of the retention period of a file that is not `referenced`. */
  unreferencedAtMs: z.number(),
  /** True once the removal of a `deleted` file is complete. */
  isRemoved: z.boolean(),
  /** null while unknown. */
  isOnServer: z.boolean().nullable(),
  /** How the drive's file at driveRevision compares with contentHash. An empty file is `missing`. */
  driveState: z.enum(['unknown', 'missing', 'matching', 'different']),
  driveRevision: z.string().nullable(),
  driveCheckedAtMs: z.number(),
  isExcludedFromBackup: z.boolean(),
  attemptCount: z.number(),
  nextAttemptAtMs: z.number(),
  failure: copyFailureSchema.nullable(),
  isDiscarded: z.boolean(),
});

/** What this device has observed of one file's copies. It is not synced. */
export type FileRecord = z.infer<typeof fileRecordSchema>;
export type FileStatus = FileRecord['status'];
export type FileReference = Pick<Attachment, 'drivePath' | 'contentHash'>;

export interface LocalCopy {
  contentHash: string;
  byteCount: number;
  storedAtMs: number;
  /** True if a screen has received its URI in this launch. */
  isInUse: boolean;
}

export interface FileState {
  /** Keyed by getFileKey. */
  records: Readonly<Record<string, FileRecord>>;
  /** Keyed by contentHash, so files with the same content share one copy. */
  localCopies: Readonly<Record<string, LocalCopy>>;
  /** The key of the file that is being copied. */
  copyingKey: string | null;
}

export function getFileKey({ drivePath, contentHash }: FileReference): string {
  return contentHash + drivePath;
}

/** The record of a file of which nothing is known. */
export function createFileRecord(file: FileReference, nowMs: number): FileRecord {
  return {
    formatVersion: 2,
    drivePath: file.drivePath,
    contentHash: file.contentHash,
    status: 'unreferenced',
    unreferencedAtMs: nowMs,
    isRemoved: false,
    isOnServer: null,
    driveState: 'unknown',
    driveRevision: null,
    driveCheckedAtMs: 0,
    isExcludedFromBackup: false,
    attemptCount: 0,
    nextAttemptAtMs: 0,
    failure: null,
    isDiscarded: false,
  };
}

/** A `different` file is the user's change or the view of a lagging drive, so it is not overwritten. */
export function isInDrive({ driveState }: FileRecord): boolean {
  return driveState === 'matching' || driveState === 'different';
}

import { z } from 'zod';

import { MAX_ATTEMPT_COUNT } from './copyState';
import { copyFailureSchema, createFileRecord, type FileRecord } from './fileRecord';

/** The file record of format 1. */
export const uploadRecordSchema = z.object({
  formatVersion: z.literal(1),
  drivePath: z.string(),
  contentHash: z.string(),
  copyState: z.enum(['pending', 'copying', 'copied', 'failed', 'discarded']),
  attempts: z.number(),
  nextAttemptAtMs: z.number(),
  failure: copyFailureSchema.nullable(),
  isOnServer: z.boolean(),
  isInDrive: z.boolean(),
  driveRevision: z.string().nullable(),
});

export function migrateUploadRecord(
  upload: z.infer<typeof uploadRecordSchema>,
  nowMs: number,
): FileRecord {
  return {
    ...createFileRecord(upload, nowMs),
    status: 'referenced',
    isOnServer: upload.isOnServer,
    driveState: upload.isInDrive ? 'matching' : 'unknown',
    driveRevision: upload.isInDrive ? upload.driveRevision : null,
    attemptCount: upload.copyState === 'failed' ? MAX_ATTEMPT_COUNT : upload.attempts,
    nextAttemptAtMs: upload.nextAttemptAtMs,
    failure: upload.failure,
    isDiscarded: upload.copyState === 'discarded',
  };
}

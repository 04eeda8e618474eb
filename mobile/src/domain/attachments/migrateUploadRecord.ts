import { z } from 'zod';

import { MAX_ATTEMPT_COUNT } from './copyState';
import { copyFailureSchema, createFileRecord, type FileRecord } from './fileRecord';
import { parseStoredJson } from '../parseStoredJson';

const uploadRecordSchema = z.object({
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

/** Converts the JSON of a format 1 record; returns null if it is unreadable. */
export function migrateUploadRecord(text: string | null, nowMs: number): FileRecord | null {
  const upload = parseStoredJson(uploadRecordSchema, text);
  if (upload === null) return null;
  return {
    ...createFileRecord(upload, nowMs),
    status: 'referenced',
    isOnServer: upload.isOnServer,
    driveState: upload.isInDrive ? 'matching' : 'unknown',
    driveRevision: upload.driveRevision,
    attemptCount: upload.copyState === 'failed' ? MAX_ATTEMPT_COUNT : upload.attempts,
    nextAttemptAtMs: upload.nextAttemptAtMs,
    failure: upload.failure,
    isDiscarded: upload.copyState === 'discarded',
  };
}

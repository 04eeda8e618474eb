import { z } from 'zod';

import { getReferencedAttachments } from './referencedAttachments';
import type { Attachment } from '../inventory/attachment';
import type { Inventory } from '../inventory/inventory';
import { memoizeByReference } from '../memoizeByReference';

export const MAX_ATTACHMENT_BYTES = 250_000_000;

const MAX_ATTEMPT_COUNT = 5;
const MINUTE_MS = 60_000;
const INITIAL_RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
const LATER_RETRY_DELAY_MS = 6 * 60 * MINUTE_MS;

const transientFailureSchema = z.enum(['offline', 'server', 'drive', 'missingFile']);
const permanentFailureSchema = z.enum(['quotaExceeded', 'subscriptionExpired']);
const copyFailureSchema = z.union([transientFailureSchema, permanentFailureSchema]);
export type CopyFailure = z.infer<typeof copyFailureSchema>;

export const uploadSchema = z.object({
  formatVersion: z.literal(1),
  drivePath: z.string(),
  contentHash: z.string(),
  copyState: z.enum(['pending', 'copying', 'copied', 'failed', 'discarded']),
  attempts: z.number(),
  nextAttemptAtMs: z.number(),
  failure: copyFailureSchema.nullable(),
  isOnServer: z.boolean(),
  isInDrive: z.boolean(),
  /** The drive's revision that is known to have contentHash. */
  driveRevision: z.string().nullable(),
  driveCheckedAtMs: z.number(),
});

/** The state of one file's copies, as this device knows it. It is not synced. */
export type Upload = z.infer<typeof uploadSchema>;
export type FileReference = Pick<Attachment, 'drivePath' | 'contentHash'>;
export type UploadsByDrivePath = Readonly<Record<string, Upload>>;

export interface AttachmentUpload {
  attachment: Attachment;
  upload: Upload;
}

export const FIRST_ATTEMPT = {
  copyState: 'pending',
  attempts: 0,
  nextAttemptAtMs: 0,
  failure: null,
} as const;

export function createUpload({ drivePath, contentHash }: FileReference): Upload {
  return {
    formatVersion: 1,
    drivePath,
    contentHash,
    ...FIRST_ATTEMPT,
    isOnServer: false,
    isInDrive: false,
    driveRevision: null,
    driveCheckedAtMs: 0,
  };
}

function getRetryDelayMs(attemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? LATER_RETRY_DELAY_MS;
}

export function recordFailedAttempt(upload: Upload, failure: CopyFailure, nowMs: number): Upload {
  const attempts = upload.attempts + 1;
  const isFinal =
    attempts >= MAX_ATTEMPT_COUNT || permanentFailureSchema.safeParse(failure).success;
  return {
    ...upload,
    copyState: isFinal ? 'failed' : 'pending',
    attempts,
    failure,
    nextAttemptAtMs: nowMs + getRetryDelayMs(attempts),
  };
}

/** Returns 0 if the attempt is due, or if the device's clock was set back since it was planned. */
export function getTimeUntilAttemptMs(upload: Upload, nowMs: number): number {
  const remainingMs = upload.nextAttemptAtMs - nowMs;
  return remainingMs > LATER_RETRY_DELAY_MS ? 0 : Math.max(remainingMs, 0);
}

export function findUpload(uploads: UploadsByDrivePath, file: FileReference): Upload | undefined {
  const upload = uploads[file.drivePath];
  return upload?.contentHash === file.contentHash ? upload : undefined;
}

const getCopyStates = memoizeByReference(
  (uploads: UploadsByDrivePath) => new Set(Object.values(uploads).map(upload => upload.copyState)),
);

/** Excludes the upload of a file that is not saved to a model yet, or was deleted or replaced. */
export function getAttachmentUploads(
  inventory: Inventory,
  uploads: UploadsByDrivePath,
  copyStates: readonly Upload['copyState'][],
): AttachmentUpload[] {
  // Usually every file is copied, and the attachments then need no scan.
  if (!copyStates.some(copyState => getCopyStates(uploads).has(copyState))) return [];
  return getReferencedAttachments(inventory).flatMap(attachment => {
    const upload = findUpload(uploads, attachment);
    return upload && copyStates.includes(upload.copyState) ? { attachment, upload } : [];
  });
}

export function hasFailedUpload(inventory: Inventory, uploads: UploadsByDrivePath): boolean {
  return getAttachmentUploads(inventory, uploads, ['failed']).length > 0;
}

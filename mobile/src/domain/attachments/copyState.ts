import {
  type CopyFailure,
  type FileRecord,
  type FileReference,
  type FileState,
  getFileKey,
  isInDrive,
} from './fileRecord';
import type { Attachment } from '../inventory/attachment';

export const MAX_ATTEMPT_COUNT = 5;

const MINUTE_MS = 60_000;
const INITIAL_RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
const LATER_RETRY_DELAY_MS = 6 * 60 * MINUTE_MS;
const PERMANENT_FAILURES: CopyFailure[] = ['quotaExceeded', 'subscriptionExpired'];

export const FIRST_ATTEMPT = { attemptCount: 0, nextAttemptAtMs: 0, failure: null };
export const LAST_ATTEMPT = { attemptCount: MAX_ATTEMPT_COUNT - 1, nextAttemptAtMs: 0 };

export type CopyState = 'pending' | 'copied' | 'failed' | 'discarded';

export interface AttachmentCopy {
  attachment: Attachment;
  record: FileRecord;
}

export function getCopyState(record: FileRecord): CopyState {
  if (record.isOnServer && isInDrive(record)) return 'copied';
  if (record.isDiscarded) return 'discarded';
  return record.attemptCount < MAX_ATTEMPT_COUNT ? 'pending' : 'failed';
}

export function countFailedAttempt(
  record: FileRecord,
  failure: CopyFailure,
  nowMs: number,
): Partial<FileRecord> {
  const delayMs = INITIAL_RETRY_DELAYS_MS[record.attemptCount] ?? LATER_RETRY_DELAY_MS;
  return {
    attemptCount: PERMANENT_FAILURES.includes(failure)
      ? MAX_ATTEMPT_COUNT
      : record.attemptCount + 1,
    nextAttemptAtMs: nowMs + delayMs,
    failure,
  };
}

/** Returns 0 if the attempt is due, or if the device's clock was set back since it was planned. */
export function getTimeUntilAttemptMs(record: FileRecord, nowMs: number): number {
  const remainingMs = record.nextAttemptAtMs - nowMs;
  return remainingMs > LATER_RETRY_DELAY_MS ? 0 : Math.max(remainingMs, 0);
}

/** Screens report only on files that are on this device; another device reports on its own. */
export function findLocalRecord(state: FileState, file: FileReference): FileRecord | undefined {
  return file.contentHash in state.localCopies ? state.records[getFileKey(file)] : undefined;
}

export function getAttachmentCopies(
  attachments: readonly Attachment[],
  state: FileState,
  copyState: CopyState,
): AttachmentCopy[] {
  return attachments.flatMap(attachment => {
    const record = findLocalRecord(state, attachment);
    return record && getCopyState(record) === copyState ? { attachment, record } : [];
  });
}

export function hasFailedCopy(attachments: readonly Attachment[], state: FileState): boolean {
  // Usually no record has failed, and the attachments then need no scan.
  const hasFailedRecord = Object.values(state.records).some(
    record => getCopyState(record) === 'failed',
  );
  return hasFailedRecord && getAttachmentCopies(attachments, state, 'failed').length > 0;
}

import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import type { FileTransfer, TransferRequest } from '../FileTransfer';
import { convertUriToPath, createTemporaryUri, deleteIfExists } from './localFiles';

const UPLOAD_HEADERS = {
  'Content-Type': 'application/octet-stream',
  // Without chunked encoding, iOS reads the whole file into memory.
  'Transfer-Encoding': 'chunked',
  // For a text response Android sends the status in an event, which can follow the result.
  'RNFB-Response': 'base64',
};

const IDLE_TIMEOUT_MS = 60_000;
const IDLE_CHECK_INTERVAL_MS = 1000;

/**
 * Cancels task when it stalls, which blob-util on Android does not. Only time in the foreground
 * counts, because a suspended app receives no progress.
 */
async function waitForStatus(task: StatefulPromise<FetchBlobResponse>): Promise<number> {
  let idleMs = 0;
  const timer = setInterval(() => {
    if (AppState.currentState === 'active') idleMs += IDLE_CHECK_INTERVAL_MS;
    if (idleMs < IDLE_TIMEOUT_MS) return;
    clearInterval(timer);
    task.cancel();
  }, IDLE_CHECK_INTERVAL_MS);

  function resetIdleTime(): void {
    idleMs = 0;
  }

  try {
    const response = await task.progress(resetIdleTime).uploadProgress(resetIdleTime);
    return response.info().status;
  } finally {
    clearInterval(timer);
  }
}

function uploadFile({ url, headers }: TransferRequest, sourceUri: string): Promise<number> {
  const body = BlobUtil.wrap(convertUriToPath(sourceUri));
  return waitForStatus(BlobUtil.fetch('PUT', url, { ...headers, ...UPLOAD_HEADERS }, body));
}

async function downloadFile({ url, headers }: TransferRequest): Promise<string> {
  const targetUri = createTemporaryUri();
  const options = { path: convertUriToPath(targetUri) };
  try {
    const status = await waitForStatus(BlobUtil.config(options).fetch('GET', url, headers));
    if (status !== 200) throw new Error(`GET ${url} returned HTTP ${status}`);
    return targetUri;
  } catch (error) {
    deleteIfExists(new File(targetUri));
    throw error;
  }
}

export const nativeFileTransfer: FileTransfer = { uploadFile, downloadFile };

import { File } from 'expo-file-system';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import type { FileTransfer, TransferRequest } from '../FileTransfer';
import { convertUriToPath, createTemporaryUri, deleteFileIfExists } from './localFiles';
import { runWithIdleTimeout } from './runWithIdleTimeout';

const UPLOAD_HEADERS = {
  'Content-Type': 'application/octet-stream',
  // Without chunked encoding, iOS reads the whole file into memory.
  'Transfer-Encoding': 'chunked',
  // For a text response Android sends the status in an event, which can follow the result.
  'RNFB-Response': 'base64',
};

function waitForStatus(task: StatefulPromise<FetchBlobResponse>): Promise<number> {
  return runWithIdleTimeout(async ({ signal, onProgress }) => {
    signal.addEventListener('abort', () => task.cancel());
    const response = await task.progress(onProgress).uploadProgress(onProgress);
    return response.info().status;
  });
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
    deleteFileIfExists(new File(targetUri));
    throw error;
  }
}

export function createFileTransfer(): FileTransfer {
  return { uploadFile, downloadFile };
}

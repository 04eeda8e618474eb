import { File } from 'expo-file-system';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import type { Device } from '../Device';
import type { FileTransfer, TransferRequest } from '../FileTransfer';
import { convertUriToPath, createTemporaryUri, deleteFileIfExists } from './localFiles';
import { runWithIdleTimeout } from './runWithIdleTimeout';

const BINARY_HEADERS = { 'Content-Type': 'application/octet-stream' };

function waitForStatus(task: StatefulPromise<FetchBlobResponse>): Promise<number> {
  return runWithIdleTimeout(async ({ signal, onProgress }) => {
    signal.addEventListener('abort', () => task.cancel());
    const response = await task.progress(onProgress).uploadProgress(onProgress);
    return response.info().status;
  });
}

/** A background session continues while the app is suspended; blob-util has none for uploads. */
async function uploadOnIos({ url, headers }: TransferRequest, sourceUri: string): Promise<number> {
  const { status } = await runWithIdleTimeout(monitor =>
    new File(sourceUri).upload(url, {
      ...monitor,
      httpMethod: 'PUT',
      headers: { ...headers, ...BINARY_HEADERS },
      sessionType: 'background',
    }),
  );
  return status;
}

function uploadOnAndroid({ url, headers }: TransferRequest, sourceUri: string): Promise<number> {
  // For a text response the status arrives in an event, which can follow the result.
  const uploadHeaders = { ...headers, ...BINARY_HEADERS, 'RNFB-Response': 'base64' };
  const body = BlobUtil.wrap(convertUriToPath(sourceUri));
  return waitForStatus(BlobUtil.fetch('PUT', url, uploadHeaders, body));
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

export function createFileTransfer(platform: Device['platform']): FileTransfer {
  return { uploadFile: platform === 'ios' ? uploadOnIos : uploadOnAndroid, downloadFile };
}

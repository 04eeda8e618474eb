import { File } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

import type { FileTransfer } from '../FileTransfer';
import { convertUriToPath, createTemporaryUri, deleteFileIfExists } from './localFiles';

const IDLE_TIMEOUT_MS = 60_000;

// Without chunked encoding, iOS reads the whole file into memory.
const UPLOAD_HEADERS = {
  'Content-Type': 'application/octet-stream',
  'Transfer-Encoding': 'chunked',
};

export function createFileTransfer(): FileTransfer {
  return {
    async uploadFile({ url, headers }, sourceUri) {
      const response = await BlobUtil.config({ timeout: IDLE_TIMEOUT_MS }).fetch(
        'PUT',
        url,
        { ...headers, ...UPLOAD_HEADERS },
        BlobUtil.wrap(convertUriToPath(sourceUri)),
      );
      return response.info().status;
    },
    async downloadFile({ url, headers }) {
      const targetUri = createTemporaryUri();
      const options = { timeout: IDLE_TIMEOUT_MS, path: convertUriToPath(targetUri) };
      try {
        const { status } = (await BlobUtil.config(options).fetch('GET', url, headers)).info();
        if (status !== 200) throw new Error(`GET ${url} returned HTTP ${status}`);
        return targetUri;
      } catch (error) {
        deleteFileIfExists(new File(targetUri));
        throw error;
      }
    },
  };
}

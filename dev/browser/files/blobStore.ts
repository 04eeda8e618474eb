import type { BlobStore } from '@tinlet/mobile/src/adapters/BlobStore';
import { asyncNoop } from 'es-toolkit';
import { createStore, del, get, getMany, keys, set } from 'idb-keyval';

import { readBlob, readBytes } from './objectUrls';
import { hashBytes } from '../../hashBytes';

// The FileStore stand-in uses the same database, as both adapters share a directory on a phone.
const store = createStore('tinlet-files', 'files');

export const browserBlobStore: BlobStore = {
  async inspectFile(uri) {
    const bytes = await readBytes({ uri });
    return { contentHash: await hashBytes(bytes), byteCount: bytes.length };
  },
  storeFile: async (temporaryUri, path) => set(path, await readBlob(temporaryUri), store),
  discardTemporaryFile: async temporaryUri => URL.revokeObjectURL(temporaryUri),
  async findUri(path) {
    const blob = await get<Blob>(path, store);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async listFiles(directoryPath) {
    const prefix = `${directoryPath}/`;
    const paths = (await keys<string>(store)).filter(path => path.startsWith(prefix));
    const blobs = await getMany<Blob>(paths, store);
    return paths.map((path, index) => ({
      fileName: path.slice(prefix.length),
      byteCount: blobs[index]?.size ?? 0,
      modifiedAtMs: 0,
    }));
  },
  // A browser has no device backup.
  excludeFromBackup: asyncNoop,
  removeFile: path => del(path, store),
  async openInOtherApp(uri, fileName) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};

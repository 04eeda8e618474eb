import type { BlobStore } from '@tinlet/mobile/src/adapters/BlobStore';
import { createStore, del, get, set } from 'idb-keyval';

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
  removeFile: path => del(path, store),
  async openInOtherApp(uri, fileName) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};

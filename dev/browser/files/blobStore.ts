import type { BlobStore } from '@tinlet/mobile/src/adapters/BlobStore';
import { createStore, del, get, set } from 'idb-keyval';

import { readBlob, readBytes } from './objectUrls';

// The FileStore stand-in uses the same database, as both adapters share a directory on a phone.
const store = createStore('tinlet-files', 'files');

export const browserBlobStore: BlobStore = {
  async inspectFile(uri) {
    const bytes = await readBytes({ uri });
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    const contentHash = Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
    return { contentHash, byteCount: bytes.length };
  },
  storeFile: async (temporaryUri, path) => set(path, await readBlob(temporaryUri), store),
  discardTemporaryFile: async temporaryUri => URL.revokeObjectURL(temporaryUri),
  async findUri(path) {
    const blob = await get<Blob>(path, store);
    return blob ? URL.createObjectURL(blob) : null;
  },
  remove: path => del(path, store),
  async openInOtherApp(uri, fileName) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};

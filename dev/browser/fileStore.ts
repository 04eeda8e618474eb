import type { FileStore } from '@tinlet/mobile/src/adapters/FileStore';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('tinlet-files', 'files');

async function listPaths(directoryPath: string): Promise<string[]> {
  const paths = await keys<string>(store);
  return paths.filter(path => path.startsWith(`${directoryPath}/`));
}

export const browserFileStore: FileStore = {
  async readText(path) {
    const content = await get<BlobPart>(path, store);
    return content === undefined ? null : new Blob([content]).text();
  },
  // IndexedDB takes three times as long to return the catalog as a string.
  writeText: (path, text) => set(path, new Blob([text]), store),
  removeFile: path => del(path, store),
  removeDirectory: async path => delMany(await listPaths(path), store),
  async listFileNames(directoryPath) {
    const paths = await listPaths(directoryPath);
    return paths
      .map(path => path.slice(directoryPath.length + 1))
      .filter(fileName => !fileName.includes('/'));
  },
};

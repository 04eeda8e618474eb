import type { FileStore } from '../src/adapters/FileStore';
import type { KeyValueStore } from '../src/adapters/KeyValueStore';

export function createFakeKeyValueStore(entries = new Map<string, string>()) {
  const store: KeyValueStore = {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async key => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async keys => keys.map(key => [key, entries.get(key) ?? null]),
    multiRemove: async keys => keys.forEach(key => entries.delete(key)),
  };
  return { ...store, entries };
}

export function createFakeFileStore(files = new Map<string, string>()) {
  const listPaths = (directoryPath: string) =>
    [...files.keys()].filter(path => path.startsWith(`${directoryPath}/`));
  const store: FileStore = {
    readText: async path => files.get(path) ?? null,
    writeText: async (path, text) => void files.set(path, text),
    removeFile: async path => void files.delete(path),
    removeDirectory: async path => listPaths(path).forEach(filePath => files.delete(filePath)),
    async renameDirectory(path, newPath) {
      for (const filePath of listPaths(path)) {
        files.set(filePath.replace(path, newPath), files.get(filePath)!);
        files.delete(filePath);
      }
    },
    listFileNames: async directoryPath =>
      listPaths(directoryPath)
        .map(path => path.slice(directoryPath.length + 1))
        .filter(fileName => !fileName.includes('/')),
  };
  return { ...store, files };
}

import { uniq } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../FileStore';
import { deleteIfExists } from './localFiles';

// An overwriting move deletes its destination first, so it is not atomic. A write therefore goes
// from PARTIAL_SUFFIX to COMPLETE_SUFFIX to its path, and reads fall back to the complete copy.
const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.complete';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

export const nativeFileStore: FileStore = {
  async readText(path) {
    const file = [path, path + COMPLETE_SUFFIX].map(getFile).find(({ exists }) => exists);
    return file?.text() ?? null;
  },
  async writeText(path, text) {
    const file = getFile(path + PARTIAL_SUFFIX);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    file.moveSync(getFile(path + COMPLETE_SUFFIX), { overwrite: true });
    file.moveSync(getFile(path), { overwrite: true });
  },
  async removeFile(path) {
    [path + COMPLETE_SUFFIX, path].map(getFile).forEach(deleteIfExists);
  },
  async removeDirectory(path) {
    deleteIfExists(getDirectory(path));
  },
  async listFileNames(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    const fileNames = directory
      .list()
      .filter(entry => entry instanceof File && !entry.name.endsWith(PARTIAL_SUFFIX))
      .map(file => file.name.replace(COMPLETE_SUFFIX, ''));
    return uniq(fileNames);
  },
};

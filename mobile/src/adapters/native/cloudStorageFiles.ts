import { File } from 'expo-file-system';
import type { CloudStorage } from 'react-native-cloud-storage';

import type { CloudDrive } from '../CloudDrive';
import { convertUriToPath, createTemporaryUri, deleteIfExists } from './localFiles';

function getMimeType(path: string): string {
  return path.endsWith('.jpg') ? 'image/jpeg' : 'application/octet-stream';
}

/** The file operations that iCloud Drive and Google Drive have in common. */
export function createCloudStorageFiles(storage: CloudStorage): Omit<CloudDrive, 'isAvailable'> {
  return {
    save: (path, sourceUri) =>
      storage.uploadFile(path, convertUriToPath(sourceUri), { mimeType: getMimeType(path) }),
    async remove(path) {
      if (await storage.exists(path)) await storage.unlink(path);
    },
    async download(path) {
      const targetUri = createTemporaryUri();
      try {
        await storage.downloadFile(path, convertUriToPath(targetUri));
        return targetUri;
      } catch (error) {
        deleteIfExists(new File(targetUri));
        throw error;
      }
    },
    async getRevision(path) {
      if (!(await storage.exists(path))) return null;
      const { mtimeMs, size } = await storage.stat(path);
      // An interrupted Google Drive upload leaves an empty file, and Drive reports size as a string.
      return Number(size) === 0 ? null : `${mtimeMs}:${size}`;
    },
    getModifiedAtMs: async path => (await storage.stat(path)).mtimeMs,
  };
}

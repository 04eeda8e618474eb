import { delay } from 'es-toolkit';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import { type CloudDrive, PLACEHOLDER_REVISION } from '../CloudDrive';
import { createCloudStorageFiles } from './cloudStorageFiles';

const POLL_INTERVAL_MS = 500;
const AVAILABILITY_TIMEOUT_MS = 1500;
const DOWNLOAD_TIMEOUT_MS = 10_000;

async function waitUntil(predicate: () => Promise<boolean>, timeoutMs: number): Promise<boolean> {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    if (await predicate()) return true;
    await delay(POLL_INTERVAL_MS);
  }
  return predicate();
}

/** iCloud represents a file that is not downloaded yet as `.name.icloud`. */
function getPlaceholderPath(drivePath: string): string {
  return `/.${drivePath.slice(1)}.icloud`;
}

export function createICloudDrive(): CloudDrive {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.Documents,
  });
  const files = createCloudStorageFiles(storage);
  return {
    ...files,
    // isCloudAvailable can be false immediately after launch.
    isAvailable: () => waitUntil(() => storage.isCloudAvailable(), AVAILABILITY_TIMEOUT_MS),
    async remove(drivePath) {
      await files.remove(drivePath);
      await files.remove(getPlaceholderPath(drivePath));
    },
    async getRevision(drivePath) {
      const hasPlaceholder = await storage.exists(getPlaceholderPath(drivePath));
      return hasPlaceholder ? PLACEHOLDER_REVISION : files.getRevision(drivePath);
    },
    async download(drivePath) {
      if (!(await storage.exists(drivePath))) {
        await storage.triggerSync(drivePath);
        await waitUntil(() => storage.exists(drivePath), DOWNLOAD_TIMEOUT_MS);
      }
      return files.download(drivePath);
    },
  };
}

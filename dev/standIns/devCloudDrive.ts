import type { BlobStore } from '@tinlet/mobile/src/adapters/BlobStore';
import type { CloudDrive } from '@tinlet/mobile/src/adapters/CloudDrive';
import { Platform } from 'react-native';

import { getDevControls } from '../controls/devControlsStore';

const DRIVE_DIRECTORY = 'devDrive';

/** BlobStore.storeFile moves its source on a phone, whereas a drive only reads it. */
async function copyToTemporaryFile(uri: string): Promise<string> {
  if (Platform.OS === 'web') return uri;
  const { File } = await import('expo-file-system');
  const { createTemporaryUri } = await import('@tinlet/mobile/src/adapters/native/localFiles');
  const temporaryUri = createTemporaryUri();
  await new File(uri).copy(new File(temporaryUri));
  return temporaryUri;
}

/** A drive that is a directory on the device. */
export function createDevCloudDrive(blobStore: BlobStore): CloudDrive {
  function getPath(drivePath: string): string {
    if (!getDevControls().isDriveAvailable) throw new Error('isDriveAvailable is false');
    return DRIVE_DIRECTORY + drivePath;
  }

  return {
    isAvailable: async () => getDevControls().isDriveAvailable,
    save: async (drivePath, sourceUri) =>
      blobStore.storeFile(await copyToTemporaryFile(sourceUri), getPath(drivePath)),
    remove: async drivePath => blobStore.removeFile(getPath(drivePath)),
    async download(drivePath) {
      const uri = await blobStore.findUri(getPath(drivePath));
      if (uri === null) throw new Error(`drivePath ${drivePath} does not exist`);
      return copyToTemporaryFile(uri);
    },
    async getRevision(drivePath) {
      const uri = await blobStore.findUri(getPath(drivePath));
      return uri === null ? null : (await blobStore.inspectFile(uri)).contentHash;
    },
    // No other device shares the directory, so its files are never stale.
    getModifiedAtMs: async () => Date.now(),
  };
}

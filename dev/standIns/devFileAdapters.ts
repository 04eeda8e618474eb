import type { Adapters } from '@tinlet/mobile/src/adapters/Adapters';

import { createDevCloudDrive } from './devCloudDrive';

type ControlledAdapters = Pick<Adapters, 'cameraPermission' | 'fileTransfer' | 'photoPicker'>;

interface FileControls {
  network: string;
  isDriveAvailable: boolean;
  isMediaAccessDenied: boolean;
  isUploadBlocked: boolean;
}

/** Replaces the drive, and applies the permission, upload and network controls to adapters. */
export function createDevFileAdapters(
  adapters: ControlledAdapters & Pick<Adapters, 'blobStore'>,
  getControls: () => FileControls,
): ControlledAdapters & Pick<Adapters, 'cloudDrive'> {
  const { blobStore, cameraPermission, fileTransfer, photoPicker } = adapters;
  return {
    cloudDrive: createDevCloudDrive(blobStore, () => getControls().isDriveAvailable),
    cameraPermission: {
      requestAccess: async () =>
        !getControls().isMediaAccessDenied && cameraPermission.requestAccess(),
    },
    photoPicker: {
      pickPhotos: async (source, maxPhotoCount) =>
        getControls().isMediaAccessDenied
          ? { status: 'denied' }
          : photoPicker.pickPhotos(source, maxPhotoCount),
    },
    fileTransfer: {
      async uploadFile(request, sourceUri) {
        const { isUploadBlocked, network } = getControls();
        if (isUploadBlocked || network === 'offline') throw new Error('Network Error');
        return fileTransfer.uploadFile(request, sourceUri);
      },
      async downloadFile(request) {
        if (getControls().network === 'offline') throw new Error('Network Error');
        return fileTransfer.downloadFile(request);
      },
    },
  };
}

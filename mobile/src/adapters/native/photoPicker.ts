import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type { CameraPermission } from '../CameraPermission';
import type { PhotoPicker, PhotoPickerResult } from '../PhotoPicker';

function convertResponse({
  assets = [],
  didCancel,
  errorCode,
  errorMessage,
}: ImagePickerResponse): PhotoPickerResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };
  if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
  if (errorCode)
    throw new Error(`Image picker failed with errorCode ${errorCode}: ${errorMessage}`);
  return { status: 'picked', uris: assets.flatMap(asset => asset.uri ?? []) };
}

export function createPhotoPicker(cameraPermission: CameraPermission): PhotoPicker {
  return {
    async pickPhotos(source, maxPhotoCount) {
      if (source === 'library') {
        return convertResponse(
          await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxPhotoCount }),
        );
      }
      // On iOS, launchCamera shows a black preview instead of reporting a denied permission.
      if (!(await cameraPermission.requestAccess())) return { status: 'denied' };
      return convertResponse(await launchCamera({ mediaType: 'photo' }));
    },
  };
}

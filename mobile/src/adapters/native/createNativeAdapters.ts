import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBarcodeScanner } from './barcodeScanner';
import { createBlobStore } from './blobStore';
import { createCameraPermission } from './cameraPermission';
import { createDocumentPicker } from './documentPicker';
import { createFileTransfer } from './fileTransfer';
import { createGoogleDrive } from './googleDrive';
import { createICloudDrive } from './iCloudDrive';
import { createImageProcessor } from './imageProcessor';
import { createPhotoPicker } from './photoPicker';
import type { Adapters } from '../Adapters';
import { appleIdentityProvider } from './appleIdentityProvider';
import { nativeDatePicker } from './datePicker';
import { nativeDevice } from './device';
import { nativeFileStore } from './fileStore';
import { createGoogleIdentityProvider } from './googleIdentityProvider';
import { nativeHaptics } from './haptics';
import { nativeLifecycle } from './lifecycle';
import { nativeLinks } from './links';
import { nativePixelReader } from './pixelReader';
import { nativeSecretStore } from './secretStore';
import { nativeSharing } from './sharing';
import { createStoreBilling } from './storeBilling';

export function createNativeAdapters(): Adapters {
  const isIos = nativeDevice.platform === 'ios';
  const cameraPermission = createCameraPermission();
  return {
    barcodeScanner: createBarcodeScanner(),
    billing: createStoreBilling(nativeDevice.platform),
    blobStore: createBlobStore(),
    cameraPermission,
    cloudDrive: isIos ? createICloudDrive() : createGoogleDrive(),
    datePicker: nativeDatePicker,
    device: nativeDevice,
    documentPicker: createDocumentPicker(),
    fileStore: nativeFileStore,
    fileTransfer: createFileTransfer(),
    haptics: nativeHaptics,
    identityProvider: isIos
      ? appleIdentityProvider
      : createGoogleIdentityProvider(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
    imageProcessor: createImageProcessor(),
    keyValueStore: AsyncStorage,
    lifecycle: nativeLifecycle,
    links: nativeLinks,
    photoPicker: createPhotoPicker(cameraPermission),
    pixelReader: nativePixelReader,
    secretStore: nativeSecretStore,
    sharing: nativeSharing,
    sockets: { openSocket: url => new WebSocket(url) },
  };
}

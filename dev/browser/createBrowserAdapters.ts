import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFileLogger } from '@tinlet/mobile/src/adapters/logging/createFileLogger';
import { noop } from 'es-toolkit';

import { browserFileAdapters } from './files/browserFileAdapters';
import { getDevControls } from '../controls/devControlsStore';
import type { PlatformAdapters } from '../createDevServices';
import { browserBarcodeScanner } from './barcodeScanner';
import { browserDatePicker } from './datePicker';
import { createBrowserDevice } from './device';
import { browserFileStore } from './fileStore';
import { applyBrowserFontScale } from './fontScale';
import { browserLifecycle } from './lifecycle';
import { browserPixelReader } from './pixelReader';
import { polyfillReactNative } from './polyfillReactNative';
import { browserSharing } from './sharing';
import { browserViewCapture } from './viewCapture';

export function createBrowserAdapters(): PlatformAdapters {
  polyfillReactNative();
  applyBrowserFontScale();
  return {
    ...browserFileAdapters,
    datePicker: browserDatePicker,
    barcodeScanner: browserBarcodeScanner,
    device: createBrowserDevice(getDevControls().platform),
    fileStore: browserFileStore,
    haptics: { playLightImpact: noop },
    keyValueStore: AsyncStorage,
    lifecycle: browserLifecycle,
    links: {
      openUrl: async url => void open(url, '_blank', 'noopener'),
      openAppSettings: async () => alert('A phone opens its Settings app here.'),
    },
    logger: createFileLogger(browserFileStore),
    pixelReader: browserPixelReader,
    secretStore: AsyncStorage,
    sharing: browserSharing,
    sockets: { openSocket: url => new WebSocket(url) },
    viewCapture: browserViewCapture,
  };
}

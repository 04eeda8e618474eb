import type { Adapters } from '@tinlet/mobile/src/adapters/Adapters';

import { browserBlobStore } from './blobStore';
import { browserFileTransfer } from './fileTransfer';
import { browserImageProcessor } from './imageProcessor';
import { browserDocumentPicker, browserPhotoPicker } from './pickers';

export const browserFileAdapters = {
  blobStore: browserBlobStore,
  cameraPermission: { requestAccess: async () => true },
  documentPicker: browserDocumentPicker,
  fileTransfer: browserFileTransfer,
  imageProcessor: browserImageProcessor,
  photoPicker: browserPhotoPicker,
} satisfies Partial<Adapters>;

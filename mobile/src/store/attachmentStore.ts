import { pick } from 'es-toolkit';
import { useStore, type StoreApi } from 'zustand';

import { createServiceStore } from './createServiceStore';
import { useAccountStores } from './storeContext';
import type { AttachmentService } from '../services/attachments/attachmentService';
import type { UploadState } from '../services/attachments/uploadRecords';

const ACTION_NAMES = [
  'importFile',
  'obtainFile',
  'retryUpload',
  'discardUpload',
  'fetchUsage',
] as const;

type AttachmentStoreState = UploadState & Pick<AttachmentService, (typeof ACTION_NAMES)[number]>;

export type AttachmentStore = StoreApi<AttachmentStoreState>;

export function createAttachmentStore(service: AttachmentService): AttachmentStore {
  return createServiceStore(service, pick(service, ACTION_NAMES));
}

export function useAttachmentStore<Value>(selector: (state: AttachmentStoreState) => Value): Value {
  return useStore(useAccountStores().attachments, selector);
}

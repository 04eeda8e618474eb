import { Mutex, keyBy, omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../../adapters/KeyValueStore';
import {
  type Upload,
  type UploadsByDrivePath,
  uploadSchema,
} from '../../domain/attachments/upload';
import { parseStoredJson } from '../../domain/parseStoredJson';
import { getAccountPath, readEntries } from '../accountStorage';
import { runExclusive } from '../runExclusive';

export interface UploadState {
  uploads: UploadsByDrivePath;
}

/** Persists one Upload for each file on this device. */
export interface UploadRecords {
  store: StoreApi<UploadState>;
  /** Resolves with the uploads that earlier launches stored. */
  loadUploads(): Promise<Upload[]>;
  saveUpload(upload: Upload): Promise<void>;
  removeUpload(drivePath: string): Promise<void>;
}

export function createUploadRecords(
  keyValueStore: KeyValueStore,
  accountId: string,
): UploadRecords {
  const uploadsPath = `${getAccountPath(accountId)}/uploads`;
  const store = createStore<UploadState>(() => ({ uploads: {} }));
  const mutex = new Mutex();
  let earlierUploads: Upload[] | null = null;

  async function loadUploads(): Promise<Upload[]> {
    if (earlierUploads === null) {
      const entries = await readEntries(keyValueStore, uploadsPath);
      earlierUploads = entries.flatMap(([, text]) => parseStoredJson(uploadSchema, text) ?? []);
      store.setState({ uploads: keyBy(earlierUploads, upload => upload.drivePath) });
    }
    return earlierUploads;
  }

  return {
    store,
    loadUploads: () => runExclusive(mutex, loadUploads),
    saveUpload: upload =>
      runExclusive(mutex, async () => {
        await loadUploads();
        await keyValueStore.setItem(uploadsPath + upload.drivePath, JSON.stringify(upload));
        store.setState({ uploads: { ...store.getState().uploads, [upload.drivePath]: upload } });
      }),
    removeUpload: drivePath =>
      runExclusive(mutex, async () => {
        await keyValueStore.removeItem(uploadsPath + drivePath);
        store.setState({ uploads: omit(store.getState().uploads, [drivePath]) });
      }),
  };
}

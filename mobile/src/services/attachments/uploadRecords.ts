import { keyBy, omit } from 'es-toolkit';

import type { KeyValueStore } from '../../adapters/KeyValueStore';
import {
  type Upload,
  type UploadsByDrivePath,
  uploadSchema,
} from '../../domain/attachments/upload';
import { parseStoredJson } from '../../domain/parseStoredJson';
import { getAccountPath, readEntries } from '../accountStorage';
import { createObservableState, type ObservableState } from '../createObservableState';
import { createTaskQueue } from '../createTaskQueue';

export interface UploadState {
  uploads: UploadsByDrivePath;
}

/** Persists one Upload for each file on this device. */
export interface UploadRecords extends ObservableState<UploadState> {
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
  const { getState, setState, onStateChange } = createObservableState<UploadState>({ uploads: {} });
  const enqueueTask = createTaskQueue();
  let earlierUploads: Upload[] | null = null;

  async function loadUploads(): Promise<Upload[]> {
    if (earlierUploads === null) {
      const entries = await readEntries(keyValueStore, uploadsPath);
      earlierUploads = entries.flatMap(([, text]) => parseStoredJson(uploadSchema, text) ?? []);
      setState({ uploads: keyBy(earlierUploads, upload => upload.drivePath) });
    }
    return earlierUploads;
  }

  return {
    getState,
    onStateChange,
    loadUploads: () => enqueueTask(loadUploads),
    saveUpload: upload =>
      enqueueTask(async () => {
        await loadUploads();
        await keyValueStore.setItem(uploadsPath + upload.drivePath, JSON.stringify(upload));
        setState({ uploads: { ...getState().uploads, [upload.drivePath]: upload } });
      }),
    removeUpload: drivePath =>
      enqueueTask(async () => {
        await keyValueStore.removeItem(uploadsPath + drivePath);
        setState({ uploads: omit(getState().uploads, [drivePath]) });
      }),
  };
}

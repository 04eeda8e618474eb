import {
  EMPTY_SNAPSHOT,
  parseCachedSnapshot,
  type Snapshot,
} from '../../domain/inventory/snapshot';
import type { ParseResult } from '../../domain/inventory/storedFormat';
import type { StorageAdapters } from '../accountStorage';

export interface SyncedSnapshot {
  snapshot: Snapshot;
  /** null if the server's ETag for snapshot is not known. */
  etag: string | null;
}

/** The device's copy of the last snapshot that the server accepted or sent. */
interface SnapshotCache {
  readSnapshot(): Promise<ParseResult<SyncedSnapshot>>;
  writeSnapshot(snapshotText: string, etag: string): Promise<void>;
}

export const UNSYNCED_SNAPSHOT: SyncedSnapshot = { snapshot: EMPTY_SNAPSHOT, etag: null };

export function createSnapshotCache(
  { fileStore, keyValueStore }: StorageAdapters,
  accountPath: string,
  quarantineText: (text: string) => Promise<void>,
): SnapshotCache {
  const snapshotPath = `${accountPath}/snapshot.json`;
  const etagKey = `${accountPath}/snapshotEtag`;
  return {
    async readSnapshot() {
      const text = await fileStore.readText(snapshotPath);
      if (text === null) return { status: 'valid', value: UNSYNCED_SNAPSHOT };
      const result = parseCachedSnapshot(text);
      if (result.status === 'unreadable') {
        await quarantineText(text);
        await fileStore.removeFile(snapshotPath);
      }
      if (result.status !== 'valid') return result;
      const etag = await keyValueStore.getItem(etagKey);
      return { status: 'valid', value: { snapshot: result.value, etag } };
    },
    async writeSnapshot(snapshotText, etag) {
      // A termination between these writes must not pair an ETag with another snapshot.
      await keyValueStore.removeItem(etagKey);
      await fileStore.writeText(snapshotPath, snapshotText);
      await keyValueStore.setItem(etagKey, etag);
    },
  };
}

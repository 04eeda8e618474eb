import { hashContent } from './createFakeFileAdapters';
import type { SnapshotApi } from '../src/services/sync/snapshotApi';

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;

/** One account's snapshot and files on the server, and the user's drive. */
export function createFakeSyncServer() {
  const state = {
    content: null as string | null,
    referencedHashes: [] as string[],
    versions: [] as string[],
    files: new Map<string, string>(),
    deletedHashes: new Set<string>(),
    driveFiles: new Map<string, string>(),
  };
  const getEtag = () => (state.content === null ? null : hashContent(state.content));

  const snapshotApi: Pick<SnapshotApi, 'fetchSnapshot' | 'putSnapshot' | 'saveCurrentVersion'> = {
    async fetchSnapshot(knownEtag) {
      if (state.content === null) return { status: 'missing' };
      if (knownEtag === getEtag()) return { status: 'unchanged' };
      return { status: 'changed', content: state.content, etag: getEtag() };
    },
    async putSnapshot(expectedEtag, upload) {
      if (expectedEtag !== getEtag()) return null;
      Object.assign(state, upload);
      upload.referencedHashes.forEach(hash => state.deletedHashes.delete(hash));
      return getEtag();
    },
    saveCurrentVersion: async () => void state.versions.push(state.content),
  };
  return Object.assign(state, { snapshotApi });
}

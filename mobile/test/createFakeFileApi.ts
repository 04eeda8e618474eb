import type { createFakeFileAdapters } from './createFakeFileAdapters';
import type { FakeSyncServer } from './createFakeSyncServer';

/** The file routes of server, as the device with blobStore reaches them. */
export function createFakeFileApi(
  server: FakeSyncServer,
  { blobStore }: ReturnType<typeof createFakeFileAdapters>,
) {
  const hasFile = (contentHash: string) =>
    server.files.has(contentHash) && !server.deletedHashes.has(contentHash);
  return {
    hasFile: async (contentHash: string) => hasFile(contentHash),
    listStoredHashes: async () => new Set(Array.from(server.files.keys()).filter(hasFile)),
    fetchUsage: async () => ({ usedBytes: 0, quotaBytes: 5_000_000_000, fileCount: 0 }),
    getRateLimitDelayMs: () => 0,
    async uploadFile(contentHash: string, sourceUri: string) {
      server.files.set(contentHash, blobStore.files.get(sourceUri));
      server.deletedHashes.delete(contentHash);
      return 'stored';
    },
    async downloadFile(contentHash: string) {
      if (!hasFile(contentHash)) throw new Error('HTTP 404');
      return blobStore.createTemporaryFile(server.files.get(contentHash));
    },
    async deleteFile(contentHash: string) {
      if (hasFile(contentHash) && !server.referencedHashes.includes(contentHash)) {
        server.deletedHashes.add(contentHash);
      }
    },
  };
}

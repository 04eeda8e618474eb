import { difference, union } from 'es-toolkit';

import { applyJsonPatches } from '../src/domain/inventory/jsonPatch';
import type {
  SnapshotApi,
  SnapshotUpload,
  SnapshotVersion,
} from '../src/services/sync/snapshotApi';

/** One account's snapshot and files on the server, and the user's drive. */
export interface FakeSyncServer {
  /** The snapshot with all patches applied. Setting it stores a full snapshot with a new ETag. */
  content: string | null;
  patches: string[];
  referencedHashes: string[];
  /** Newest first. */
  versions: (SnapshotVersion & { content: string })[];
  files: Map<string, string>;
  deletedHashes: Set<string>;
  driveFiles: Map<string, string>;
  /** Absent unless a test sets it, so that each device's own clock counts. */
  timeMs?: number;
  snapshotApi: SnapshotApi;
}

export function createFakeSyncServer(): FakeSyncServer {
  let fullContent: string | null = null;
  let fullSnapshotCount = 0;

  function getEtag(patchCount = server.patches.length): string {
    return `${fullSnapshotCount}.${patchCount}`;
  }

  function isCurrentEtag(etag: string | null): boolean {
    return etag === (fullContent === null ? null : getEtag());
  }

  function prepareWrite({ referencedHashes, versionKind, editId = null }: SnapshotUpload): void {
    server.referencedHashes = referencedHashes;
    for (const hash of server.deletedHashes) {
      if (referencedHashes.includes(hash)) server.deletedHashes.delete(hash);
    }
    const content = versionKind && server.content;
    if (!content) return;
    server.versions.unshift({
      id: getEtag(),
      kind: versionKind,
      editId,
      savedAt: new Date().toISOString(),
      byteCount: content.length,
      content,
    });
  }

  const snapshotApi: SnapshotApi = {
    async fetchSnapshot(knownEtag) {
      if (fullContent === null) return { status: 'missing' };
      if (isCurrentEtag(knownEtag)) return { status: 'unchanged', serverTimeMs: server.timeMs };
      const { patches } = server;
      const knownPatchCount = patches.findIndex((_, index) => getEtag(index) === knownEtag);
      return knownPatchCount === -1
        ? { status: 'changed', content: fullContent, patches, etag: getEtag() }
        : { status: 'changed', patches: patches.slice(knownPatchCount), etag: getEtag() };
    },
    async putSnapshot(expectedEtag, upload) {
      if (!isCurrentEtag(expectedEtag)) return null;
      prepareWrite(upload);
      server.content = upload.content;
      return getEtag();
    },
    async postPatch(expectedEtag, { addedHashes, removedHashes, ...upload }) {
      if (!isCurrentEtag(expectedEtag)) return null;
      const keptHashes = difference(server.referencedHashes, removedHashes);
      prepareWrite({ ...upload, referencedHashes: union(keptHashes, addedHashes) });
      server.patches = [...server.patches, upload.content];
      return getEtag();
    },
    listVersions: async () => server.versions,
    async fetchVersion(versionId) {
      return { content: server.versions.find(({ id }) => id === versionId)!.content, patches: [] };
    },
  };

  const server: FakeSyncServer = {
    get content() {
      if (fullContent === null || server.patches.length === 0) return fullContent;
      const patches = server.patches.map(patch => JSON.parse(patch));
      return JSON.stringify(applyJsonPatches(JSON.parse(fullContent), patches));
    },
    set content(content) {
      fullContent = content;
      fullSnapshotCount += 1;
      server.patches = [];
    },
    patches: [],
    referencedHashes: [],
    versions: [],
    files: new Map(),
    deletedHashes: new Set(),
    driveFiles: new Map(),
    snapshotApi,
  };
  return server;
}

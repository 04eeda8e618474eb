import { HttpStatusCode } from 'axios';

import type { ApiClient } from '../api/apiClient';
import { getResponseStatus } from '../api/apiFailure';
import type { components, paths } from '../api/schema.generated';

type SnapshotUpload = paths['/snapshot']['put']['requestBody']['content']['application/json'];
export type SnapshotVersion = components['schemas']['SnapshotVersionSummary'];

type SnapshotResponse =
  { status: 'changed'; content: string; etag: string } | { status: 'unchanged' | 'missing' };

export interface SnapshotApi {
  fetchSnapshot(knownEtag: string | null): Promise<SnapshotResponse>;
  /** Resolves with the new ETag, or with null if the server's ETag is no longer expectedEtag. */
  putSnapshot(expectedEtag: string | null, upload: SnapshotUpload): Promise<string | null>;
  saveCurrentVersion(): Promise<void>;
  /** Newest first. */
  listVersions(): Promise<SnapshotVersion[]>;
  fetchVersion(versionId: string): Promise<string>;
}

/** A snapshot of several megabytes exceeds the default timeout on a slow connection. */
const TRANSFER_TIMEOUT_MS = 60_000;

export function createSnapshotApi(apiClient: ApiClient): SnapshotApi {
  return {
    async fetchSnapshot(knownEtag) {
      try {
        const { data, headers } = await apiClient.get('/snapshot', {
          headers: { 'If-None-Match': knownEtag },
          timeout: TRANSFER_TIMEOUT_MS,
        });
        // A proxy's page must not be reported as an unreadable snapshot.
        if (!headers.etag) throw new Error('GET /snapshot returned no ETag');
        return { status: 'changed', content: data.content, etag: headers.etag };
      } catch (error) {
        const status = getResponseStatus(error);
        if (status === HttpStatusCode.NotModified) return { status: 'unchanged' };
        if (status === HttpStatusCode.NotFound) return { status: 'missing' };
        throw error;
      }
    },
    async putSnapshot(expectedEtag, upload) {
      try {
        const { headers } = await apiClient.put('/snapshot', {
          body: upload,
          headers: expectedEtag === null ? { 'If-None-Match': '*' } : { 'If-Match': expectedEtag },
          timeout: TRANSFER_TIMEOUT_MS,
        });
        // A captive portal answers 200 without an ETag, and the edits must then stay queued.
        return headers.etag ?? null;
      } catch (error) {
        if (getResponseStatus(error) === HttpStatusCode.PreconditionFailed) return null;
        throw error;
      }
    },
    async saveCurrentVersion() {
      await apiClient.post('/snapshot/versions');
    },
    listVersions: async () => (await apiClient.get('/snapshot/versions')).data,
    fetchVersion: async versionId =>
      (await apiClient.get('/snapshot/versions/{versionId}', { pathParameters: { versionId } }))
        .data.content,
  };
}

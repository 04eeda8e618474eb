import { HttpStatusCode } from 'axios';

import type { FileTransfer, TransferRequest } from '../../adapters/FileTransfer';
import type { CopyFailure } from '../../domain/attachments/upload';
import { type ApiClient, type ApiConnection, createAuthorizationHeaders } from '../api/apiClient';
import { getResponseStatus, SignedOutError } from '../api/apiFailure';
import type { components } from '../api/schema.generated';

export type Usage = components['schemas']['Usage'];
type UploadResult = 'stored' | 'unauthorized' | CopyFailure;

/** The server's copies of the account's files. */
export interface FileApi {
  /** Never rejects. */
  uploadFile(contentHash: string, sourceUri: string): Promise<UploadResult>;
  /** Resolves with the URI of a temporary file. */
  downloadFile(contentHash: string): Promise<string>;
  /** False for a file that was never uploaded or is deleted. */
  hasFile(contentHash: string): Promise<boolean>;
  deleteFile(contentHash: string): Promise<void>;
  fetchUsage(): Promise<Usage>;
}

interface Dependencies {
  apiClient: ApiClient;
  connection: ApiConnection;
  fileTransfer: FileTransfer;
}

const UPLOAD_RESULT_BY_STATUS: Record<number, UploadResult> = {
  [HttpStatusCode.Ok]: 'stored',
  // HTTP 409 means that contentHash is already stored, so the upload counts as copied.
  [HttpStatusCode.Conflict]: 'stored',
  [HttpStatusCode.Unauthorized]: 'unauthorized',
  [HttpStatusCode.Forbidden]: 'subscriptionExpired',
  // A file over the size limit is refused before it is queued, which leaves the account's quota.
  [HttpStatusCode.PayloadTooLarge]: 'quotaExceeded',
};

export function createFileApi({ apiClient, connection, fileTransfer }: Dependencies): FileApi {
  function createRequest(contentHash: string, token: string): TransferRequest {
    return {
      url: `${connection.baseUrl}/files/${contentHash}`,
      headers: createAuthorizationHeaders(token),
    };
  }

  return {
    async uploadFile(contentHash, sourceUri) {
      const token = connection.getToken();
      if (token === null) return 'unauthorized';
      try {
        const status = await fileTransfer.uploadFile(createRequest(contentHash, token), sourceUri);
        if (status === HttpStatusCode.Unauthorized) connection.reportUnauthorized(token);
        return UPLOAD_RESULT_BY_STATUS[status] ?? 'server';
      } catch {
        return 'offline';
      }
    },
    async downloadFile(contentHash) {
      const token = connection.getToken();
      if (token === null) throw new SignedOutError();
      return fileTransfer.downloadFile(createRequest(contentHash, token));
    },
    async hasFile(contentHash) {
      try {
        await apiClient.head('/files/{contentHash}', { pathParameters: { contentHash } });
        return true;
      } catch (error) {
        if (getResponseStatus(error) === HttpStatusCode.NotFound) return false;
        throw error;
      }
    },
    async deleteFile(contentHash) {
      await apiClient.delete('/files/{contentHash}', { pathParameters: { contentHash } });
    },
    fetchUsage: async () => (await apiClient.get('/usage')).data,
  };
}

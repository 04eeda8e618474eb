import type { BlobStore } from '../../adapters/BlobStore';
import { getAccountPath } from '../accountStorage';

/** The device's copies of the account's files, addressed by content hash. */
export interface LocalCopies {
  findUri(contentHash: string): Promise<string | null>;
  storeCopy(contentHash: string, temporaryUri: string): Promise<void>;
  removeCopy(contentHash: string): Promise<void>;
}

export function createLocalCopies(blobStore: BlobStore, accountId: string): LocalCopies {
  const getPath = (contentHash: string): string =>
    `${getAccountPath(accountId)}/files/${contentHash}`;
  return {
    findUri: contentHash => blobStore.findUri(getPath(contentHash)),
    storeCopy: (contentHash, temporaryUri) =>
      blobStore.storeFile(temporaryUri, getPath(contentHash)),
    removeCopy: contentHash => blobStore.removeFile(getPath(contentHash)),
  };
}

import type { BlobInfo, BlobStore } from '../../adapters/BlobStore';

export interface TemporaryFile extends BlobInfo {
  uri: string;
}

/** Hashes the file at uri for task, and discards it afterwards unless task has stored it. */
export async function withTemporaryFile<Result>(
  blobStore: BlobStore,
  uri: string,
  task: (temporaryFile: TemporaryFile) => Promise<Result>,
): Promise<Result> {
  try {
    return await task({ uri, ...(await blobStore.inspectFile(uri)) });
  } finally {
    await blobStore.discardTemporaryFile(uri);
  }
}

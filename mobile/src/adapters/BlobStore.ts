export interface BlobInfo {
  /** SHA-256 in lowercase hexadecimal. */
  contentHash: string;
  byteCount: number;
}

export interface StoredBlob {
  fileName: string;
  byteCount: number;
  modifiedAtMs: number;
}

/** Binary files on the device. Contents never pass through JavaScript memory. */
export interface BlobStore {
  inspectFile(uri: string): Promise<BlobInfo>;
  /** Atomically moves a temporary file to the relative path, replacing any file there. */
  storeFile(temporaryUri: string, path: string): Promise<void>;
  discardTemporaryFile(temporaryUri: string): Promise<void>;
  /** Resolves with null if no file is stored at path. */
  findUri(path: string): Promise<string | null>;
  /** The files directly in the directory; empty when it does not exist. */
  listFiles(directoryPath: string): Promise<StoredBlob[]>;
  /** Keeps the file out of the device backup until it is replaced. */
  excludeFromBackup(path: string): Promise<void>;
  /** Resolves also if the file does not exist. */
  removeFile(path: string): Promise<void>;
  /** Offers the file to other apps under fileName. */
  openInOtherApp(uri: string, fileName: string): Promise<void>;
}

import { createHash, randomUUID } from 'node:crypto';

import type { BlobStore } from '../src/adapters/BlobStore';
import type { CloudDrive } from '../src/adapters/CloudDrive';

/** The text content of each local file, keyed by URI. */
type LocalFiles = Map<string, string>;

export function hashContent(content: string): string {
  return createHash('sha256').update(content).digest('hex');
}

function readFile(files: Map<string, string>, key: string): string {
  const content = files.get(key);
  if (content === undefined) throw new Error(`ENOENT: ${key}`);
  return content;
}

function createTemporaryFile(localFiles: LocalFiles, content: string): string {
  const uri = `file:///cache/${randomUUID()}`;
  localFiles.set(uri, content);
  return uri;
}

export function createFakeBlobStore(localFiles: LocalFiles) {
  const getUri = (path: string) => `file:///documents/${path}`;
  const blobStore: BlobStore = {
    async inspectFile(uri) {
      const content = readFile(localFiles, uri);
      return { contentHash: hashContent(content), byteCount: content.length };
    },
    async storeFile(temporaryUri, path) {
      localFiles.set(getUri(path), readFile(localFiles, temporaryUri));
      localFiles.delete(temporaryUri);
    },
    discardTemporaryFile: async uri => void localFiles.delete(uri),
    findUri: async path => (localFiles.has(getUri(path)) ? getUri(path) : null),
    async listFiles(directoryPath) {
      const prefix = getUri(`${directoryPath}/`);
      return Array.from(localFiles)
        .filter(([uri]) => uri.startsWith(prefix))
        .map(([uri, content], index) => ({
          fileName: uri.slice(prefix.length),
          byteCount: content.length,
          modifiedAtMs: index,
        }));
    },
    excludeFromBackup: jest.fn().mockResolvedValue(undefined),
    removeFile: async path => void localFiles.delete(getUri(path)),
    openInOtherApp: jest.fn().mockResolvedValue(undefined),
  };
  return {
    ...blobStore,
    files: localFiles,
    createTemporaryFile: (content: string) => createTemporaryFile(localFiles, content),
  };
}

export function createFakeCloudDrive(localFiles: LocalFiles, driveFiles: Map<string, string>) {
  const cloudDrive: Omit<CloudDrive, 'isAvailable'> = {
    save: async (drivePath, sourceUri) =>
      void driveFiles.set(drivePath, readFile(localFiles, sourceUri)),
    remove: async drivePath => void driveFiles.delete(drivePath),
    download: async drivePath => createTemporaryFile(localFiles, readFile(driveFiles, drivePath)),
    getRevision: async drivePath =>
      driveFiles.has(drivePath) ? hashContent(readFile(driveFiles, drivePath)) : null,
    getModifiedAtMs: async () => 0,
  };
  return { ...cloudDrive, isAvailable: jest.fn().mockResolvedValue(true), files: driveFiles };
}

/** Devices that receive the same driveFiles share one cloud drive. */
export function createFakeFileAdapters(driveFiles = new Map<string, string>()) {
  const localFiles: LocalFiles = new Map();
  return {
    blobStore: createFakeBlobStore(localFiles),
    cameraPermission: { requestAccess: jest.fn().mockResolvedValue(true) },
    cloudDrive: createFakeCloudDrive(localFiles, driveFiles),
    documentPicker: { pickDocument: jest.fn().mockResolvedValue(null), readBytes: jest.fn() },
    fileTransfer: {
      uploadFile: jest.fn().mockResolvedValue(200),
      downloadFile: jest.fn().mockRejectedValue(new Error('HTTP 404')),
    },
    imageProcessor: {
      encodeJpeg: jest.fn(async (sourceUri: string, maxEdgePx: number) => ({
        uri: createTemporaryFile(localFiles, `JPEG of ${sourceUri}`),
        width: maxEdgePx,
        height: maxEdgePx,
      })),
      readBytes: jest.fn(),
    },
    photoPicker: { pickPhotos: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
  };
}

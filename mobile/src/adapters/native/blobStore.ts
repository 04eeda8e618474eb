import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

import type { BlobStore } from '../BlobStore';
import { convertUriToPath, deleteIfExists } from './localFiles';

export const nativeBlobStore: BlobStore = {
  async inspectFile(uri) {
    const contentHash = await BlobUtil.fs.hash(convertUriToPath(uri), 'sha256');
    return { contentHash, byteCount: new File(uri).size };
  },
  async storeFile(temporaryUri, path) {
    const target = new File(Paths.document, path);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(target, { overwrite: true });
  },
  discardTemporaryFile: async temporaryUri => deleteIfExists(new File(temporaryUri)),
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  removeFile: async path => deleteIfExists(new File(Paths.document, path)),
  async openInOtherApp(uri, fileName) {
    // A stored file is named by its hash, and other apps need the original name and extension.
    const directory = new Directory(Paths.cache, 'opened');
    directory.create({ idempotent: true });
    const namedCopy = new File(directory, fileName);
    await new File(uri).copy(namedCopy, { overwrite: true });
    await shareAsync(namedCopy.uri);
  },
};

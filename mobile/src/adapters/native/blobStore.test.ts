import BlobUtil from 'react-native-blob-util';

import { createBlobStore } from './blobStore';

jest.mock('react-native-blob-util', () => ({ fs: { hash: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ exists: false, size: 84 })),
  Paths: {},
}));

describe('createBlobStore', () => {
  it('hashes a plain path, because a file URI fails on iOS', async () => {
    await createBlobStore().inspectFile('file:///cache/my%20plan.pdf');

    expect(BlobUtil.fs.hash).toHaveBeenCalledWith('/cache/my plan.pdf', 'sha256');
  });

  it('finds no URI for a missing file, which the uploader would send as an empty body', async () => {
    expect(await createBlobStore().findUri('files/abc')).toBeNull();
  });
});

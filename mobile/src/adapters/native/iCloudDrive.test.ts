import { CloudStorage } from 'react-native-cloud-storage';

import { PLACEHOLDER_REVISION } from '../CloudDrive';
import { createICloudDrive } from './iCloudDrive';

jest.mock('react-native-cloud-storage', () => ({
  CloudStorage: jest.fn(),
  CloudStorageProvider: {},
  CloudStorageScope: {},
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ uri: 'file:///cache/download' })),
  Paths: {},
}));

function createDrive(existingPaths: string[] = []) {
  const storage = {
    isCloudAvailable: jest.fn(),
    exists: async path => existingPaths.includes(path),
    triggerSync: jest.fn(async path => existingPaths.push(path)),
    uploadFile: jest.fn(),
    downloadFile: jest.fn(),
    unlink: jest.fn(),
  };
  jest.mocked(CloudStorage).mockReturnValue(storage);
  return { drive: createICloudDrive(), storage };
}

describe('createICloudDrive', () => {
  it('is available when the identity appears shortly after launch', async () => {
    const { drive, storage } = createDrive();
    storage.isCloudAvailable.mockResolvedValueOnce(false).mockResolvedValue(true);

    expect(await drive.isAvailable()).toBe(true);
  });

  it('uploads from a plain path, because a file URI fails', async () => {
    const { drive, storage } = createDrive();

    await drive.save('/cockpit.jpg', 'file:///My%20Files/abc');

    expect(storage.uploadFile).toHaveBeenCalledWith('/cockpit.jpg', '/My Files/abc', {
      mimeType: 'image/jpeg',
    });
  });

  it('unlinks only the placeholder of a file that is not downloaded', async () => {
    const { drive, storage } = createDrive(['/.cockpit.jpg.icloud']);

    await drive.remove('/cockpit.jpg');

    expect(storage.unlink.mock.calls).toEqual([['/.cockpit.jpg.icloud']]);
  });

  it('does not report a file that is not downloaded as missing', async () => {
    const { drive } = createDrive(['/.cockpit.jpg.icloud']);

    expect(await drive.getRevision('/cockpit.jpg')).toBe(PLACEHOLDER_REVISION);
  });

  it('requests a file that is not downloaded from iCloud', async () => {
    const { drive, storage } = createDrive();

    await drive.download('/cockpit.jpg');

    expect(storage.triggerSync).toHaveBeenCalledWith('/cockpit.jpg');
  });
});

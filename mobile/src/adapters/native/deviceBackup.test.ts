import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { excludeDirectoryFromBackup } from './deviceBackup';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

it('excludes a directory from the iOS backup by its plain path', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await excludeDirectoryFromBackup('catalog');

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/mock/document/catalog');
});

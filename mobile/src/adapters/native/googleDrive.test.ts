import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { CloudStorage, CloudStorageError, CloudStorageErrorCode } from 'react-native-cloud-storage';

import { createGoogleDrive, GOOGLE_DRIVE_SCOPE } from './googleDrive';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    getCurrentUser: jest.fn(),
    getTokens: jest.fn(),
    clearCachedAccessToken: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('react-native-cloud-storage', () => ({
  ...jest.requireActual('react-native-cloud-storage'),
  CloudStorage: jest.fn(),
}));

const AUTHENTICATION_ERROR = new CloudStorageError('', CloudStorageErrorCode.AUTHENTICATION_FAILED);

function createDrive({ scopes = [GOOGLE_DRIVE_SCOPE] } = {}) {
  const storage = {
    setProviderOptions: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    stat: jest.fn(),
    uploadFile: jest.fn(),
  };
  jest.mocked(CloudStorage).mockReturnValue(storage);
  jest.mocked(GoogleSignin.getCurrentUser).mockReturnValue({ scopes });
  jest.mocked(GoogleSignin.getTokens).mockResolvedValue({ accessToken: 'cached' });
  jest.mocked(GoogleSignin.clearCachedAccessToken).mockImplementation(async () => {
    jest.mocked(GoogleSignin.getTokens).mockResolvedValue({ accessToken: 'renewed' });
    return null;
  });
  jest.mocked(GoogleSignin.signOut).mockImplementation(async () => {
    jest.mocked(GoogleSignin.getCurrentUser).mockReturnValue(null);
    return null;
  });
  return { drive: createGoogleDrive({ logError: jest.fn() }), storage };
}

/** As in the Android module, a new request rejects the one that is in progress. */
function mockExclusiveTokenRequests() {
  let rejectPreviousRequest;
  jest.mocked(GoogleSignin.getTokens).mockImplementation(() => {
    rejectPreviousRequest?.(new Error('ASYNC_OP_IN_PROGRESS'));
    return new Promise((resolve, reject) => {
      rejectPreviousRequest = reject;
      setImmediate(resolve, { accessToken: 'cached' });
    });
  });
}

describe('createGoogleDrive', () => {
  it('is unavailable when the Drive scope was not granted', async () => {
    expect(await createDrive({ scopes: [] }).drive.isAvailable()).toBe(false);
  });

  it('is unavailable when a renewed token is rejected too', async () => {
    const { drive, storage } = createDrive();
    storage.exists.mockRejectedValue(AUTHENTICATION_ERROR);

    expect(await drive.isAvailable()).toBe(false);
  });

  it('is unavailable after the user declines to renew a revoked grant', async () => {
    const { drive } = createDrive();
    jest
      .mocked(GoogleSignin.getTokens)
      .mockRejectedValue(
        new Error('Failed authentication recovery attempt, probably user-rejected.'),
      );

    expect(await drive.isAvailable()).toBe(false);
  });

  it('is unavailable after the Google account was removed from the device', async () => {
    const { drive } = createDrive();
    jest.mocked(GoogleSignin.getTokens).mockRejectedValue(new Error('AccountNotPresent'));

    expect(await drive.isAvailable()).toBe(false);
  });

  it('stays available when a token cannot be fetched offline', async () => {
    const { drive } = createDrive();
    jest.mocked(GoogleSignin.getTokens).mockRejectedValue(new Error('NetworkError'));

    expect(await drive.isAvailable()).toBe(true);
  });

  it('completes operations that request a token at the same time', async () => {
    const { drive } = createDrive();
    mockExclusiveTokenRequests();

    const revisions = await Promise.all(['/cockpit.jpg', '/wing.jpg'].map(drive.getRevision));

    expect(revisions).toEqual([null, null]);
  });

  it('stays available while offline', async () => {
    const { drive, storage } = createDrive();
    storage.exists.mockRejectedValue(new CloudStorageError('', CloudStorageErrorCode.UNKNOWN));

    expect(await drive.isAvailable()).toBe(true);
  });

  it('repeats an operation with a renewed token after the cached one expired', async () => {
    const { drive, storage } = createDrive();
    storage.exists.mockRejectedValueOnce(AUTHENTICATION_ERROR);

    await drive.save('/cockpit.jpg', 'file:///abc');

    expect(storage.setProviderOptions).toHaveBeenLastCalledWith({ accessToken: 'renewed' });
  });

  it('creates the app directory before the first upload', async () => {
    const { drive, storage } = createDrive();

    await drive.save('/cockpit.jpg', 'file:///abc');

    expect(storage.mkdir).toHaveBeenCalledWith('/Tinlet');
  });

  it('reports no revision for the empty file of an interrupted upload', async () => {
    const { drive, storage } = createDrive();
    storage.exists.mockResolvedValue(true);
    storage.stat.mockResolvedValue({ size: '0', mtimeMs: 1 });

    expect(await drive.getRevision('/cockpit.jpg')).toBeNull();
  });
});

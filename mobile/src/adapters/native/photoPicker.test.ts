import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { createPhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function createPicker({ isCameraGranted = true } = {}) {
  return createPhotoPicker({ requestAccess: async () => isCameraGranted });
}

describe('pickPhotos', () => {
  it('returns the URI of each selected photo', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }, { uri: 'file:///b.jpg' }] });

    expect(await createPicker().pickPhotos('library', 10)).toEqual({
      status: 'picked',
      uris: ['file:///a.heic', 'file:///b.jpg'],
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ] as const)('maps the response %j to %s', async (response, expectedStatus) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await createPicker().pickPhotos('camera', 1)).toEqual({ status: expectedStatus });
  });

  it('reports a camera denial that the library would not report', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    expect(await createPicker({ isCameraGranted: false }).pickPhotos('camera', 1)).toEqual({
      status: 'denied',
    });
  });

  it('rejects for the errorCode others', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });

    await expect(createPicker().pickPhotos('camera', 1)).rejects.toThrow('No activity');
  });
});

import { ImageManipulator } from 'expo-image-manipulator';

import { nativeImageProcessor } from './imageProcessor';
import { OpaqueJpeg } from '../../../modules/opaque-jpeg';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('../../../modules/opaque-jpeg', () => ({ OpaqueJpeg: { writeImage: jest.fn() } }));

async function encodeImage(width: number, height: number) {
  const image = { width, height, release: jest.fn() };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  await nativeImageProcessor.encodeJpeg('file:///in.heic', 2048);
  return { context, image };
}

describe('encodeJpeg', () => {
  it.each([
    [4032, 3024, { width: 2048 }],
    [3024, 4032, { height: 2048 }],
  ])('limits the long edge of a %i×%i image', async (width, height, expectedSize) => {
    const { context } = await encodeImage(width, height);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a small image', async () => {
    const { context } = await encodeImage(800, 600);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('re-encodes a small image, which drops its location data', async () => {
    const { image } = await encodeImage(800, 600);

    expect(OpaqueJpeg.writeImage).toHaveBeenLastCalledWith(image, expect.any(String), 0.85);
  });
});

import { encode } from 'jpeg-js';

import { nativePixelReader } from './pixelReader';

const REGION = { x: 10, y: 20, width: 2, height: 1 };
const GREY_PIXELS = [128, 128, 128, 255, 128, 128, 128, 255];

const mockFile = { bytes: jest.fn(), delete: jest.fn() };
const mockImage = {
  saveAsync: async () => ({ uri: 'file:///cache/crop.jpg' }),
  release: jest.fn(),
};
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.bytes.mockResolvedValue(encode({ ...REGION, data: GREY_PIXELS }, 100).data);
});

it('crops the image to the region', async () => {
  await nativePixelReader.readPixels('file:///photo.jpg', REGION);

  expect(mockContext.crop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 2, height: 1 });
});

it('decodes the crop to RGBA bytes', async () => {
  const pixels = await nativePixelReader.readPixels('file:///photo.jpg', REGION);

  expect(Array.from(pixels)).toEqual(GREY_PIXELS);
});

it('deletes the temporary file', async () => {
  await nativePixelReader.readPixels('file:///photo.jpg', REGION);

  expect(mockFile.delete).toHaveBeenCalledTimes(1);
});

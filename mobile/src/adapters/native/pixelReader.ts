import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { decodeJpeg } from './decodeJpeg';
import type { PixelReader } from '../PixelReader';

/** Crops natively, so JavaScript decodes only the few pixels of the region. */
export const nativePixelReader: PixelReader = {
  async readPixels(imageUri, { x, y, width, height }) {
    const context = ImageManipulator.manipulate(imageUri);
    const image = await context.crop({ originX: x, originY: y, width, height }).renderAsync();
    try {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 1 });
      const file = new File(uri);
      const jpegBytes = await file.bytes();
      file.delete();
      return decodeJpeg(jpegBytes);
    } finally {
      image.release();
      context.release();
    }
  },
};

import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '../ImageProcessor';

const JPEG_QUALITY = 0.85;

export const nativeImageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, maxEdgePx) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image = await context.renderAsync();
    try {
      // resize also enlarges, so it is applied only to an image over the limit.
      if (Math.max(image.width, image.height) > maxEdgePx) {
        context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
        image.release();
        image = await context.renderAsync();
      }
      // Encoding from pixels drops EXIF data, including the location.
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri, width, height };
    } finally {
      image.release();
      context.release();
    }
  },
  readBytes: image => new File(image.uri).bytes(),
};

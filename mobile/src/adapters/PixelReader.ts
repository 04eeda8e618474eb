import type { Rectangle } from '../domain/color/geometry';

export interface PixelReader {
  /** Resolves with the RGBA bytes, in sRGB, of region, which must lie inside the image. */
  readPixels(imageUri: string, region: Rectangle): Promise<Uint8Array>;
}

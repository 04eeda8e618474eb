import type { PixelReader } from '@tinlet/mobile/src/adapters/PixelReader';

export const browserPixelReader: PixelReader = {
  async readPixels(imageUri, { x, y, width, height }) {
    const image = new Image();
    image.src = imageUri;
    await image.decode();
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(image, -x, -y);
    return new Uint8Array(context.getImageData(0, 0, width, height).data);
  },
};

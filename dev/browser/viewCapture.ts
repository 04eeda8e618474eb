import type { ViewCapture } from '@tinlet/mobile/src/adapters/ViewCapture';
import { toPng } from 'html-to-image';

const PHONE_PIXEL_RATIO = 3;

export const browserViewCapture: ViewCapture = {
  // In react-native-web, the ref of a View is its element.
  captureView: view => toPng(view as unknown as HTMLElement, { pixelRatio: PHONE_PIXEL_RATIO }),
};

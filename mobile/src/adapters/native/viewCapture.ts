import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../ViewCapture';

export const nativeViewCapture: ViewCapture = {
  async captureView(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // Android returns a URI, and iOS a bare path.
    return location.startsWith('file://') ? location : `file://${location}`;
  },
};

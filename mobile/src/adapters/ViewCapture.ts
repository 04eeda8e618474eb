import type { View } from 'react-native';

export interface ViewCapture {
  /** Renders view, with any part that is scrolled out of sight. Resolves with a PNG file's URI. */
  captureView(view: View): Promise<string>;
}

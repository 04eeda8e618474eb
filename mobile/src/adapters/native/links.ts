import { Linking } from 'react-native';

import type { Links } from '../Links';

export const nativeLinks: Links = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};

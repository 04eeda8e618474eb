import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '../Haptics';

export const nativeHaptics: Haptics = {
  playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};

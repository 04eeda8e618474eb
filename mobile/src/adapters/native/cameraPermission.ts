import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraPermission } from '../CameraPermission';

export function createCameraPermission(): CameraPermission {
  return {
    requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
  };
}

import { Camera } from 'expo-camera';

import type { CameraPermission } from '../CameraPermission';

export function createCameraPermission(): CameraPermission {
  return {
    requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  };
}

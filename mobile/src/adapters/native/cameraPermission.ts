import { Camera } from 'expo-camera';

import type { CameraPermission } from '../CameraPermission';

export const nativeCameraPermission: CameraPermission = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

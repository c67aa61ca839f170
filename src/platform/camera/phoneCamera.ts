import { Camera } from 'expo-camera';
import * as Linking from 'expo-linking';
import { createStore } from 'zustand';

import { PhoneCameraPreview } from './PhoneCameraPreview';
import type { CameraService } from './types';

export const phoneCamera: CameraService = {
  Preview: PhoneCameraPreview,
  availability: createStore(() => ({ isAvailable: true })),
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};

import { useStore } from 'zustand';

import { useServices } from '../services';

export function useIsCameraAvailable(): boolean {
  return useStore(useServices().camera.availability, ({ isAvailable }) => isAvailable);
}

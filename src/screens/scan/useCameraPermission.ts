import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '../../platform/camera/types';
import { useServices } from '../../platform/services';

/** Asks once per visit, and checks again on a return from Settings. `null` until it is known. */
export function useCameraPermission(): CameraPermission | null {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    const reportDenied = () => setPermission('denied');
    async function ensurePermission() {
      const current = await camera.getPermission();
      setPermission(current);
      // Android can prompt again after one refusal, and after a one-time grant has expired.
      if (current !== 'granted') setPermission(await camera.requestPermission());
    }
    ensurePermission().catch(reportDenied);

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') camera.getPermission().then(setPermission, reportDenied);
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}

import type { AppDriver } from './AppDriver';
import type { CubeSize } from '../../src/cube/types';

/** Loads the app and taps Camera Input. `query` configures the stand-in camera in `dev/camera`. */
export async function startScan(
  app: AppDriver,
  size: CubeSize,
  query: Record<string, string> = {},
): Promise<void> {
  await app.startApp(query);
  await app.tapControl(app.t('common.size', { size }), 'radio');
  await app.tapControl(app.t('solveTab.cameraInput'));
}

export async function scanFaces(app: AppDriver, faceCount: number): Promise<void> {
  for (let count = 0; count < faceCount; count++) {
    await app.tapControl(app.t('scan.capture'));
    await app.tapControl(app.t('scan.accept'));
  }
}

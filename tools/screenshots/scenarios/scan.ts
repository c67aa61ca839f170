import type { CubeSize } from '../../../src/cube/types';
import { scanFaces, startScan } from '../../harness/scan';
import type { Scenario } from '../types';

export const runScenario: Scenario = async (app, capture) => {
  const { t } = app;
  async function restartScan(size: CubeSize, camera: string) {
    await app.page.evaluate(() => localStorage.clear());
    await startScan(app, size, { camera });
  }
  async function captureReview(name: string) {
    await app.tapControl(t('scan.capture'));
    await app.waitForText(t('scan.accept'));
    await capture(name);
  }

  await startScan(app, 3);
  await app.page.waitForSelector(`[aria-label="${t('scan.capture')}"]:not([aria-disabled="true"])`);
  await capture('first-face');
  await scanFaces(app, 2);
  await capture('third-face');
  await captureReview('review');
  await app.tapControl(t('scan.accept'));
  await scanFaces(app, 1);
  await capture('top-face');
  await scanFaces(app, 2);
  await app.waitForText(t('editor.title.camera'));
  await capture('result');

  await restartScan(4, 'repeat');
  await scanFaces(app, 1);
  await app.tapControl(t('scan.torchOn'));
  await capture('four-by-four');
  await captureReview('hint-repeat');

  for (const hint of ['dark', 'glare', 'tilted']) {
    await restartScan(2, hint);
    await captureReview(`hint-${hint}`);
  }

  await restartScan(3, 'captureFailure');
  await app.tapControl(t('scan.capture'));
  await app.waitForText(t('scan.captureFailed.title'));
  await capture('capture-failed');

  const notices = {
    starting: t('scan.starting'),
    undetermined: t('scan.notices.undetermined.title'),
    denied: t('scan.notices.denied.title'),
    startFailure: t('scan.notices.failed.title'),
    missing: t('scan.notices.missing.title'),
  };
  for (const [camera, text] of Object.entries(notices)) {
    await restartScan(3, camera);
    await app.waitForText(text);
    await capture(camera);
  }
};

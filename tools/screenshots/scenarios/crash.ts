import { startScan } from '../../harness/scan';
import type { Scenario } from '../types';

export const runScenario: Scenario = async (app, capture) => {
  await startScan(app, 3, { camera: 'renderFailure' });
  await app.waitForText(app.t('crash.title'));
  await capture('error');
};

import { createPartialState } from '../sampleStates';
import { restartWithDraft } from '../storedState';
import type { Scenario } from '../types';

export const runScenario: Scenario = async (app, capture) => {
  await app.startApp();
  await capture('fresh');

  await restartWithDraft(app, createPartialState(26), { camera: 'missing' });
  await capture('draft');

  await app.tapControl(app.t('solveTab.cameraInput'));
  await app.tapControl(app.t('solveTab.replace.confirm'));
  await app.waitForText(app.t('scan.notices.missing.title'));
  await app.tapControl(app.t('common.back'));
  await app.waitForText(app.t('solveTab.noCamera'));
  await capture('no-camera');
};

import type { Scenario } from '../types';

export const runScenario: Scenario = async (app, capture) => {
  await app.startApp();
  await capture('fresh');
};

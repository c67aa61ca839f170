import { createScrambledState } from '../sampleStates';
import { openDraft, openSolution } from '../storedState';
import type { Scenario } from '../types';

const DIALOG_TITLES = {
  slow: 'solver.searching.title',
  timeout: 'solver.timedOut.title',
  tableFailure: 'solver.tableLoadFailed.title',
  searchFailure: 'solver.searchFailed.title',
} as const;

export const runScenario: Scenario = async (app, capture) => {
  const state = createScrambledState(4);
  await app.startApp();
  for (const [solver, titleKey] of Object.entries(DIALOG_TITLES)) {
    await openDraft(app, state, { solver });
    await app.tapControl(app.t('editor.solve'));
    await app.waitForText(app.t(titleKey));
    await capture(solver);
  }

  await openSolution(app, state);
  await capture('4x4-solution');
};

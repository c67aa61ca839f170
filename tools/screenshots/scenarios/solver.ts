import { scanFaces, startScan } from '../../harness/scan';
import type { Scenario } from '../types';

const DIALOG_TITLES = {
  slow: 'solver.searching.title',
  timeout: 'solver.timedOut.title',
  tableFailure: 'solver.tableLoadFailed.title',
  searchFailure: 'solver.searchFailed.title',
} as const;

export const runScenario: Scenario = async (app, capture) => {
  const { t } = app;
  async function solveDraft(query: Record<string, string>) {
    await app.startApp(query);
    await app.tapControlByPrefix(t('solveTab.resumeDraft', { size: 4 }));
    await app.tapControl(t('editor.solve'));
  }

  await startScan(app, 4);
  await scanFaces(app, 6);
  await app.waitForText(t('editor.title.camera'));

  for (const [solver, titleKey] of Object.entries(DIALOG_TITLES)) {
    await solveDraft({ solver });
    await app.waitForText(t(titleKey));
    await capture(solver);
  }

  await solveDraft({});
  await app.waitForText(t('player.status.first').toUpperCase());
  await capture('4x4-solution');
};

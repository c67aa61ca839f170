import { applyMoves } from '../../../src/cube/moves';
import { parseMoves } from '../../../src/cube/notation';
import { createSolvedState } from '../../../src/cube/state';
import type { StageId } from '../../../src/solvers/types';
import type { AppDriver } from '../../harness/AppDriver';
import { followSteps } from '../../harness/player';
import { createScrambledState } from '../sampleStates';
import { openSolution } from '../storedState';
import type { Scenario } from '../types';

/** A short screen keeps the method, the speed and the links behind a button. */
async function toggleOptions(app: AppDriver, label: string) {
  if (await app.page.$(`[aria-label=${JSON.stringify(label)}]`)) await app.tapControl(label);
}

export const runScenario: Scenario = async (app, capture) => {
  const { t } = app;
  const openOptions = () => toggleOptions(app, t('player.options'));
  const closeOptions = () => toggleOptions(app, t('common.close'));
  const jumpToStep = (step: number) =>
    app.tapControlByPrefix(t('player.stripMove', { step: step + 1, notation: '' }));
  const tapStage = (id: StageId) => app.tapControlBySubstring(t(`learn.stages.${id}.title`));

  await app.startApp();
  await openSolution(app, createScrambledState(3));
  await capture('first-move');
  await jumpToStep(3);
  await capture('step');

  await app.tapControl(t('common.back'));
  await app.tapControl(t('editor.solve'));
  await capture('solve-again');
  await app.tapControl(t('editor.started.resume'));
  await app.waitForText(t('player.previous'));

  await openOptions();
  await capture('options');
  await app.tapControl(t('player.looksDifferent'));
  await capture('compare');
  await app.tapControl(t('common.back'));
  await app.tapControl(t('guide.title'));
  await capture('guide');
  await app.tapControl('Rw', 'radio');
  await app.tapControlByPrefix('Uw');
  await capture('guide-wide');
  await app.tapControl(t('common.back'));

  await app.startApp();
  await capture('resume');
  await app.tapControl(t('solveTab.manualInput'));
  await capture('replace');
  await app.tapControl(t('common.cancel'));
  await app.tapControlByPrefix(t('solveTab.resumeSolution', { size: 3 }));

  await openOptions();
  await app.tapControl(t('player.methods.beginner'), 'radio');
  await app.page.waitForSelector(
    `[aria-label="${t('player.methods.beginner')}"][aria-checked="true"]`,
  );
  await closeOptions();
  await app.waitForText(t('learn.stages.cross.title'));
  await capture('learn');
  await tapStage('cross');
  await capture('stages');
  await tapStage('middleEdges');
  await capture('learn-middle');

  await openSolution(app, createScrambledState(2));
  await capture('two-by-two');

  await openSolution(app, applyMoves(createSolvedState(3), parseMoves(3, "R U' F")));
  await followSteps(app, 3);
  await capture('solved');
  await app.tapControl(t('player.save'));
  await capture('save');
};

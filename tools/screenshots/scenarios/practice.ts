import { parseMove, parseMoves } from '../../../src/cube/notation';
import { dragEmptySpace, getProjection, holdTouch, swipeLayers } from '../../harness/cube';
import { createSwipePoints } from '../../harness/cubeInput';
import { followSteps } from '../../harness/player';
import { openPractice, scrambleCube, solveScramble } from '../../harness/practice';
import type { Scenario } from '../types';

export const runScenario: Scenario = async (app, capture) => {
  await app.startApp();
  await openPractice(app, 3);
  await capture('idle');

  await scrambleCube(app, 3);
  await capture('scrambled');

  await app.tapControl(app.t('practice.turnButtons'));
  await app.tapControlByPrefix('R:');
  await capture('turn-buttons');
  await app.tapControl(app.t('practice.turnButtons'));

  await openPractice(app, 4);
  await scrambleCube(app, 4);
  await swipeLayers(app, 4, parseMoves(4, "U 2F'"));
  const swipePoints = createSwipePoints(await getProjection(app, 4), parseMove(4, 'R'));
  const touch = await holdTouch(app, swipePoints.slice(0, 2));
  await capture('turning');
  await touch.end();

  await openPractice(app, 2);
  await solveScramble(app, 2);
  await capture('new-best');

  await scrambleCube(app, 2);
  await app.tapControl(app.t('practice.help'));
  await app.tapControl(app.t('player.next'));
  await capture('help');
  await app.tapControl(app.t('common.back'));
  await dragEmptySpace(app, { x: 60, y: -90 });
  await capture('assisted');

  await app.tapControl(app.t('practice.help'));
  await app.waitForText(app.t('player.step', { step: 0, total: '' }));
  await followSteps(app, 2);
  await app.tapControl(app.t('common.done'));
  await capture('assisted-result');

  await app.startApp({ solver: 'slow' });
  await openPractice(app, 3);
  await scrambleCube(app, 3);
  await app.tapControl(app.t('practice.help'));
  await capture('help-searching');
};

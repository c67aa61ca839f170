import { setTimeout } from 'node:timers/promises';

import { setUpAppDriver } from './setUpAppDriver';
import { applyMoves } from '../../src/cube/moves';
import { parseMoves } from '../../src/cube/notation';
import { createSolvedState } from '../../src/cube/state';
import { swipeLayers } from '../../tools/harness/cube';
import { followSteps, openPlayer } from '../../tools/harness/player';
import { openPractice, scrambleCube, solveScramble } from '../../tools/harness/practice';

const getApp = setUpAppDriver();

const readTimer = (app) => app.page.$eval('[role="timer"]', (element) => element.textContent);

async function readFirstHistoryLabel(app) {
  await app.tapControl('History', 'tab');
  const row = await app.page.waitForSelector('[role="button"][aria-label*=" practice,"]');
  return row.evaluate((element) => element.ariaLabel);
}

async function expectTimedSolveInHistory(app) {
  await openPractice(app, 2);
  await solveScramble(app, 2);

  const timeText = await readTimer(app);
  await setTimeout(300);
  expect(await readTimer(app)).toBe(timeText);
  expect(await app.getVisibleText()).toContain('11 moves');
  expect(await readFirstHistoryLabel(app)).toMatch(
    new RegExp(`^2×2 practice, Best, ${timeText}, .*11 moves`),
  );
}

test('acceptance check 8: a solved 2x2 stops the timer, counts its turns and is in History', async () => {
  const app = getApp();
  await app.startApp();
  await expectTimedSolveInHistory(app);
});

test('acceptance check 9: Help solves the current cube, and the session is assisted', async () => {
  const app = getApp();
  await app.startApp();
  await openPractice(app, 2);
  const solution = await scrambleCube(app, 2);
  await swipeLayers(app, 2, solution.slice(0, -2));

  await app.tapControl('Help');
  await app.waitForText('step 0 / 2');
  await followSteps(app, 2);
  await app.tapControl('Done');

  expect(await readFirstHistoryLabel(app)).toMatch(/^2×2 practice, Assisted, .*11 moves/);
});

test('acceptance check 10: checks 3 and 8 pass with the network cut', async () => {
  const app = getApp();
  await app.startApp();
  // A phone has the solver tables in its package. The preview downloads them on first use.
  for (const size of [3, 2]) {
    await openPractice(app, size);
    await app.page.waitForNetworkIdle({ idleTime: 2000 });
  }
  await app.tapControl('Solve', 'tab');
  const failedUrls = [];
  app.page.on('requestfailed', (request) => failedUrls.push(request.url()));
  await app.page.setOfflineMode(true);

  await openPlayer(app, applyMoves(createSolvedState(3), parseMoves(3, "R U R' U'")));
  expect((await followSteps(app, 3)).length).toBeLessThanOrEqual(4);
  await app.tapControl('Done');
  await expectTimedSolveInHistory(app);

  expect(failedUrls).toEqual([]);
});

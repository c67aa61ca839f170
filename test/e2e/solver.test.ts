import { setUpAppDriver } from './setUpAppDriver';
import { applyMoves } from '../../src/cube/moves';
import { isSolved } from '../../src/cube/state';
import { enterState } from '../../tools/harness/editor';
import { followSteps, openPlayer } from '../../tools/harness/player';
import { createRandomState, createSeededRandom } from '../support/random';

const getApp = setUpAppDriver();

test('the worker solves a random 4x4 from its table assets', async () => {
  const app = getApp();
  await app.startApp();
  await openPlayer(app, createRandomState(4, createSeededRandom(1)));
  expect(await followSteps(app, 4, 1)).toHaveLength(1);
});

test('Retry after a failed table load solves the cube that was entered', async () => {
  const app = getApp();
  const state = createRandomState(2, createSeededRandom(1));
  const session = await app.page.createCDPSession();
  await session.send('Network.enable');
  await session.send('Network.setBlockedURLs', { urls: ['*.table*'] });
  await app.startApp();
  await enterState(app, state);
  await app.tapControl(app.t('editor.solve'));
  await app.waitForText(app.t('solver.tableLoadFailed.title'));

  await session.send('Network.setBlockedURLs', { urls: [] });
  await app.tapControl(app.t('common.retry'));
  expect(isSolved(applyMoves(state, await followSteps(app, 2)))).toBe(true);
});

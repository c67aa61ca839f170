import { setUpAppDriver } from './setUpAppDriver';
import { applyMoves } from '../../src/cube/moves';
import { parseMove, parseMoves } from '../../src/cube/notation';
import { createSolvedState, isSolved } from '../../src/cube/state';
import { getCubeBox } from '../../tools/harness/cube';
import { listPaints, paintFacelets } from '../../tools/harness/editor';
import { followSteps, openPlayer, readNextMove } from '../../tools/harness/player';
import { createRandomState, createSeededRandom } from '../support/random';

const getApp = setUpAppDriver();

const FOUR_MOVE_STATE = applyMoves(createSolvedState(3), parseMoves(3, "R U R' U'"));

test("acceptance check 3: the solution of R U R' U' has at most 4 moves and ends at Solved", async () => {
  const app = getApp();
  await app.startApp();
  await openPlayer(app, FOUR_MOVE_STATE);

  const moves = await followSteps(app, 3);

  expect(moves.length).toBeLessThanOrEqual(4);
  expect(isSolved(applyMoves(FOUR_MOVE_STATE, moves))).toBe(true);
  expect(await app.getVisibleText()).toContain('Solved');
});

test('acceptance check 4: Previous twice from step 3 shows step 1', async () => {
  const app = getApp();
  await app.startApp();
  await openPlayer(app, FOUR_MOVE_STATE);
  await followSteps(app, 3, 1);
  const expectedImage = await captureCube(app);
  await app.tapControl('Next');
  await app.tapControl('Next');
  await app.waitForText('step 3 / 4');

  await app.tapControl('Previous');
  await app.tapControl('Previous');
  await readNextMove(app, 3);

  expect(await app.getVisibleText()).toContain('step 1 / 4');
  expect(await captureCube(app)).toBe(expectedImage);
});

test('a wrong turn at step 7 is recovered through "My cube looks different"', async () => {
  const app = getApp();
  const start = createRandomState(3, createSeededRandom(7));
  await app.startApp();
  await openPlayer(app, start);
  const moves = await followSteps(app, 3, 7);
  const expectedState = applyMoves(start, moves);
  const wrongMove = parseMove(3, moves[6].notation[0] + (moves[6].turns === 2 ? '' : '2'));
  const physicalCube = applyMoves(start, [...moves.slice(0, 6), wrongMove]);

  await app.tapControl('My cube looks different');
  await app.tapControl('Correct colours');
  const differences = listPaints(physicalCube).filter(
    ({ faceletIndex, colour }) => expectedState.facelets[faceletIndex] !== colour,
  );
  await paintFacelets(app, 3, differences);
  await app.tapControl('Solve');
  await app.waitForText('step 0 /');

  expect(isSolved(applyMoves(physicalCube, await followSteps(app, 3)))).toBe(true);
});

/** The pixels of the 3D cube, once two consecutive captures are equal. */
async function captureCube(app, previousImage = '') {
  const image = await app.page.screenshot({
    clip: await getCubeBox(app),
    encoding: 'base64',
    captureBeyondViewport: false,
  });
  return image === previousImage ? image : captureCube(app, image);
}

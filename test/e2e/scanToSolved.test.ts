import { setUpAppDriver } from './setUpAppDriver';
import { applyMoves } from '../../src/cube/moves';
import { formatFacelets, isSolved } from '../../src/cube/state';
import { followSteps } from '../../tools/harness/player';
import { scanFaces, startScan } from '../../tools/harness/scan';
import { createRandomState, createSeededRandom } from '../support/random';

const getApp = setUpAppDriver();

test('a scanned 4x4 ends solved after the displayed moves', async () => {
  const app = getApp();
  const physicalCube = createRandomState(4, createSeededRandom(4));
  await startScan(app, 4, { cube: formatFacelets(physicalCube) });
  await scanFaces(app, 6);
  await app.tapControl('Solve');
  await app.waitForText('step 0 /');

  expect(isSolved(applyMoves(physicalCube, await followSteps(app, 4)))).toBe(true);
});

import { setUpAppDriver } from './setUpAppDriver';
import { scanFaces, startScan } from '../../tools/harness/scan';

const getApp = setUpAppDriver();

test('acceptance check 6: a denied camera explains itself and offers both ways on', async () => {
  const app = getApp();
  await startScan(app, 3, { camera: 'denied' });
  await app.waitForText('Camera access is off');

  expect(await app.getVisibleText()).toMatch(/Open settings\s+Use manual input/);
});

test('acceptance check 7: a scanned solved 3x3 is already solved', async () => {
  const app = getApp();
  await startScan(app, 3, { cube: 'solved' });
  await scanFaces(app, 6);
  await app.tapControl('Solve');
  await app.waitForText('Cube is already solved');

  expect((await app.getVisibleText()).match(/9 \/ 9/g)).toHaveLength(6);
});

test('a scrambled 2x2 goes from the camera to a solution, across a restart', async () => {
  const app = getApp();
  await startScan(app, 2);
  await scanFaces(app, 3);
  await app.waitForText('Left face');
  await app.startApp();
  await app.tapControlByPrefix('Resume');
  await scanFaces(app, 3);
  await app.tapControl('Solve');
  await app.waitForText('step 0 /');

  expect(await app.getVisibleText()).toMatch(/step 0 \/ \d+/);
});

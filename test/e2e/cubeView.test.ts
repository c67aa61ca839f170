import { setTimeout } from 'node:timers/promises';

import { setUpAppDriver } from './setUpAppDriver';
import { parseMoves } from '../../src/cube/notation';
import {
  doubleTapEmptySpace,
  dragEmptySpace,
  getCubeBox,
  getProjection,
  holdTouch,
  pinchCube,
  swipeLayers,
} from '../../tools/harness/cube';
import { createSwipePoints } from '../../tools/harness/cubeInput';
import { openPractice, scrambleCube } from '../../tools/harness/practice';

const MAX_DRAW_CALL_COUNT = 20;
const IDLE_INTERVAL_MS = 1000;

const getApp = setUpAppDriver();

/** Runs in the page. three clears once per frame, so each `clear` starts a new count. */
function recordDrawCalls() {
  const { prototype } = WebGL2RenderingContext;
  const counts = (window.drawCallCounts = []);
  for (const name of Object.keys(prototype).filter((key) =>
    /^clear$|^draw(Arrays|Elements)/.test(key),
  )) {
    const method = prototype[name];
    prototype[name] = function (...parameters) {
      if (name === 'clear') counts.push(0);
      else counts[counts.length - 1]++;
      return method.apply(this, parameters);
    };
  }
}

const readDrawCallCounts = (app) => app.page.evaluate(() => window.drawCallCounts);

async function waitUntilIdle(app) {
  let frameCount;
  do {
    frameCount = (await readDrawCallCounts(app)).length;
    await setTimeout(IDLE_INTERVAL_MS);
  } while ((await readDrawCallCounts(app)).length !== frameCount);
}

async function openCube(size) {
  const app = getApp();
  await app.page.evaluateOnNewDocument(recordDrawCalls);
  await app.startApp();
  await openPractice(app, size);
  return app;
}

async function captureCube(app) {
  await waitUntilIdle(app);
  return app.page.screenshot({
    clip: await getCubeBox(app),
    encoding: 'base64',
    captureBeyondViewport: false,
  });
}

test('a turning 4x4 takes at most 20 draw calls a frame', async () => {
  const app = await openCube(4);
  await scrambleCube(app, 4);
  await swipeLayers(app, 4, parseMoves(4, "2R U'"));

  const maxDrawCallCount = Math.max(...(await readDrawCallCounts(app)));
  expect(maxDrawCallCount).toBeGreaterThan(0);
  expect(maxDrawCallCount).toBeLessThanOrEqual(MAX_DRAW_CALL_COUNT);
});

test('an idle 4x4 draws nothing while the timer runs', async () => {
  const app = await openCube(4);
  await scrambleCube(app, 4);
  await swipeLayers(app, 4, parseMoves(4, 'R'));
  await app.waitForText('1 move');
  await waitUntilIdle(app);
  const frameCount = (await readDrawCallCounts(app)).length;

  await setTimeout(2 * IDLE_INTERVAL_MS);

  expect(await readDrawCallCounts(app)).toHaveLength(frameCount);
});

test('a swipe that starts before the previous finger lifts is a move', async () => {
  const app = await openCube(3);
  const projection = await getProjection(app, 3);
  const [firstPoints, secondPoints] = parseMoves(3, 'R U').map((move) =>
    createSwipePoints(projection, move),
  );

  const firstTouch = await holdTouch(app, firstPoints);
  const secondTouch = await holdTouch(app, secondPoints);
  await firstTouch.end();
  await secondTouch.end();

  await waitUntilIdle(app);
  expect(await app.getVisibleText()).toContain('2 moves');
});

test('a double tap undoes a drag on empty space', async () => {
  const app = await openCube(3);
  const defaultImage = await captureCube(app);

  await dragEmptySpace(app, { x: 120, y: 80 });
  expect((await captureCube(app)) === defaultImage).toBe(false);
  await doubleTapEmptySpace(app);

  expect((await captureCube(app)) === defaultImage).toBe(true);
});

test('pinching stops at the minimum zoom, and turns no layer', async () => {
  const app = await openCube(3);
  const defaultImage = await captureCube(app);
  await pinchCube(app, 300, 30);
  const minZoomImage = await captureCube(app);

  await pinchCube(app, 80, 20);

  expect(minZoomImage === defaultImage).toBe(false);
  expect((await captureCube(app)) === minZoomImage).toBe(true);
  expect(await app.getVisibleText()).toContain('0 moves');
});

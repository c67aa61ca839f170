import { setTimeout } from 'node:timers/promises';
import type { ElementHandle } from 'puppeteer-core';

import type { AppDriver } from './AppDriver';
import {
  createLinePoints,
  createSwipePoints,
  EMPTY_SPACE_POINT,
  getFaceletPoint,
} from './cubeInput';
import type { ScreenPoint } from '../../src/components/cube3d/camera';
import { DEFAULT_ORIENTATION, getFaceOrientation } from '../../src/components/cube3d/orientation';
import type { CubeSize, Face, Move } from '../../src/cube/types';

const RELEASE_DELAY_MS = 150;

/** The box of the visible 3D cube on the page, once its canvas exists. */
export async function getCubeBox({ page }: AppDriver) {
  const canvas = await page.waitForSelector('[data-testid="cube-view"] canvas', { visible: true });
  return (canvas as ElementHandle).evaluate((element) => {
    const { x, y, width, height } = element.closest('[role="img"]')!.getBoundingClientRect();
    return { x, y, width, height };
  });
}

/** Touches the first of `points`, moves through the others, and returns the finger still down. */
export async function holdTouch(app: AppDriver, [start, ...rest]: readonly ScreenPoint[]) {
  const box = await getCubeBox(app);
  const touch = await app.page.touchscreen.touchStart(box.x + start.x, box.y + start.y);
  for (const { x, y } of rest) await touch.move(box.x + x, box.y + y);
  return touch;
}

/** The last drag rests before its release, because Chromium drops the tap that follows a fling. */
async function sendDrags(app: AppDriver, drags: readonly ScreenPoint[][]): Promise<void> {
  for (const [index, points] of drags.entries()) {
    const touch = await holdTouch(app, points);
    if (index === drags.length - 1) await setTimeout(RELEASE_DELAY_MS);
    await touch.end();
  }
}

/**
 * Sends every event without waiting for the page in between. Otherwise a slow frame of software
 * WebGL would stretch a tap into a long press.
 */
async function sendTaps(app: AppDriver, points: readonly ScreenPoint[]): Promise<void> {
  const box = await getCubeBox(app);
  const session = await app.page.createCDPSession();
  await Promise.all(
    points.flatMap(({ x, y }) => [
      session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x: box.x + x, y: box.y + y }],
      }),
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    ]),
  );
  await session.detach();
}

/** `shownFace` is the face that `showFace` last brought to the front. The zoom must be 1. */
export async function getProjection(app: AppDriver, size: CubeSize, shownFace?: Face) {
  const orientation = shownFace ? getFaceOrientation(shownFace) : DEFAULT_ORIENTATION;
  return { size, orientation, zoom: 1, viewport: await getCubeBox(app) };
}

export async function tapFacelet(app: AppDriver, size: CubeSize, index: number, shownFace?: Face) {
  await sendTaps(app, [getFaceletPoint(await getProjection(app, size, shownFace), index)]);
}

/** Swipes single-layer `moves` in the default view, without waiting for a snap between them. */
export async function swipeLayers(app: AppDriver, size: CubeSize, moves: readonly Move[]) {
  const projection = await getProjection(app, size);
  await sendDrags(
    app,
    moves.map((move) => createSwipePoints(projection, move)),
  );
}

export async function dragEmptySpace(app: AppDriver, translation: ScreenPoint): Promise<void> {
  await sendDrags(app, [createLinePoints(EMPTY_SPACE_POINT, translation)]);
}

export async function doubleTapEmptySpace(app: AppDriver): Promise<void> {
  await sendTaps(app, [EMPTY_SPACE_POINT, EMPTY_SPACE_POINT]);
}

/** Moves two fingers symmetrically about the centre, from `startGap` to `endGap` points apart. */
export async function pinchCube(app: AppDriver, startGap: number, endGap: number): Promise<void> {
  const { x, y, width, height } = await getCubeBox(app);
  const [centreX, centreY] = [x + width / 2, y + height / 2];
  const left = await app.page.touchscreen.touchStart(centreX - startGap / 2, centreY);
  const right = await app.page.touchscreen.touchStart(centreX + startGap / 2, centreY);
  for (const { x: gap } of createLinePoints(
    { x: startGap, y: 0 },
    { x: endGap - startGap, y: 0 },
  )) {
    await left.move(centreX - gap / 2, centreY);
    await right.move(centreX + gap / 2, centreY);
  }
  await left.end();
  await right.end();
}

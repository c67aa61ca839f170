import { setTimeout } from 'node:timers/promises';

import { setUpAppDriver } from './setUpAppDriver';
import { createRange, getFaceletIndex } from '../../src/cube/geometry';
import { getPieceSlots } from '../../src/cube/pieces';
import { createSolvedState } from '../../src/cube/state';
import { getCubeBox, tapFacelet } from '../../tools/harness/cube';
import {
  enterState,
  listPaints,
  openEditor,
  paintFacelets,
  selectColour,
} from '../../tools/harness/editor';
import { rotatePiece } from '../support/mistakes';
import { createRandomState, createSeededRandom } from '../support/random';

const VIEW_TRANSITION_TIMEOUT_MS = 1500;

const getApp = setUpAppDriver();

/** Switches to the flat view, and returns the label of every sticker of `faceNames`. */
async function readStickerLabels(app, faceNames) {
  await app.tapControl('Flat view');
  const labels = [];
  for (const faceName of faceNames) {
    await app.tapControl(faceName);
    await app.page.waitForSelector(`[aria-label^="${faceName}, row"]`);
    labels.push(
      ...(await app.page.$$eval(`[aria-label^="${faceName}, row"]`, (elements) =>
        elements.map((element) => element.ariaLabel),
      )),
    );
  }
  return labels;
}

test('acceptance check 1: 4x4 and Manual Input show an empty cube, counters at "0 / 16"', async () => {
  const app = getApp();
  await app.startApp();
  await openEditor(app, 4);

  expect((await getCubeBox(app)).height).toBeGreaterThan(300);
  expect((await app.getVisibleText()).match(/0 \/ 16/g)).toHaveLength(6);
  const labels = await readStickerLabels(app, ['Top', 'Right', 'Front', 'Bottom', 'Left', 'Back']);
  expect(labels.filter((label) => label.endsWith(': empty'))).toHaveLength(96);
});

test('acceptance check 2: white painted 10 times is reported and highlighted', async () => {
  const app = getApp();
  await app.startApp();
  await openEditor(app, 3);
  await selectColour(app, 'W');
  for (const faceletIndex of createRange(10)) await tapFacelet(app, 3, faceletIndex);
  await app.waitForText('10 / 9');
  await app.tapControl('Solve');

  await app.waitForText('Colour white used 10 times, needs 9');
  const labels = await readStickerLabels(app, ['Top', 'Right']);
  expect(labels.filter((label) => label.endsWith('marked'))).toEqual([
    'Top, row 3, column 3: white, marked',
    'Right, row 1, column 1: white, marked',
  ]);
});

test('acceptance check 5: a 3x3 with one twisted corner gives "Twisted corner"', async () => {
  const app = getApp();
  const state = createRandomState(3, createSeededRandom(5));
  await app.startApp();
  await enterState(app, rotatePiece(state, getPieceSlots(3).corners[2], 1));
  await app.tapControl('Solve');

  await app.waitForText('Twisted corner');
  expect(await app.getVisibleText()).toContain('Twisted corner — one corner is rotated');
});

test('a face button turns the 3D cube so that a tap paints that face', async () => {
  const app = getApp();
  await app.startApp();
  await openEditor(app, 3);
  await app.tapControl('Bottom');
  await selectColour(app, 'O');
  await setTimeout(VIEW_TRANSITION_TIMEOUT_MS);
  await tapFacelet(app, 3, getFaceletIndex(3, 'D', 0, 2), 'D');
  await app.waitForText('1 / 9');

  expect(await readStickerLabels(app, ['Bottom'])).toContain('Bottom, row 1, column 3: orange');
});

test('the offer to fill does not move the cube', async () => {
  const app = getApp();
  await app.startApp();
  await openEditor(app, 2);
  const initialBox = await getCubeBox(app);
  await paintFacelets(app, 2, listPaints(createSolvedState(2)).slice(1));
  await app.waitForText('Fill 1 sticker');

  expect(await getCubeBox(app)).toEqual(initialBox);
});

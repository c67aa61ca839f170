import { screen } from '@testing-library/react-native';

import { createRange } from '../../src/cube/geometry';
import { getPieceSlots } from '../../src/cube/pieces';
import { createEmptyState } from '../../src/cube/state';
import { readDrawnState, tapFacelet, waitForCube } from '../support/cubeView';
import { enterState, openEditor, readHighlightedIndices } from '../support/editor';
import { rotatePiece } from '../support/mistakes';
import { createRandomState, createSeededRandom } from '../support/random';
import { pressControl, renderApp } from '../support/renderApp';

test('acceptance check 1: 4x4 and Manual Input show an empty cube, counters at "0 / 16"', async () => {
  await renderApp();
  await pressControl('4×4', 'radio');
  await pressControl('Manual Input');
  await waitForCube();

  expect(readDrawnState()).toEqual(createEmptyState(4));
  expect(screen.getAllByText('0 / 16')).toHaveLength(6);
});

test('acceptance check 2: white painted 10 times is reported and highlighted', async () => {
  // The whole top face, and the top right front corner's right facelet.
  const faceletIndices = createRange(10);
  await renderApp();
  await openEditor(3);
  await waitForCube();
  await pressControl('white', 'radio');
  faceletIndices.forEach((index) => tapFacelet(index));
  await pressControl('Solve');

  expect(screen.getByText('Colour white used 10 times, needs 9')).toBeVisible();
  expect(await readHighlightedIndices()).toEqual([8, 9]);
});

test('acceptance check 5: a 3x3 with one twisted corner gives "Twisted corner"', async () => {
  const state = createRandomState(3, createSeededRandom(5));
  await renderApp();
  await enterState(rotatePiece(state, getPieceSlots(3).corners[2], 1));
  await pressControl('Solve');

  expect(screen.getByText('Twisted corner — one corner is rotated')).toBeVisible();
});

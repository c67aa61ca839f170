import { screen } from '@testing-library/react-native';

import { applyMove, applyMoves } from '../../src/cube/moves';
import { parseMove, parseMoves } from '../../src/cube/notation';
import { createSolvedState } from '../../src/cube/state';
import { readDrawnState, readDrawnStickers, waitForCube } from '../support/cubeView';
import { loadStores } from '../support/history';
import { openPlayer } from '../support/player';
import { createRandomState, createSeededRandom } from '../support/random';
import { pressControl } from '../support/renderApp';

const STATE = createRandomState(3, createSeededRandom(3));

async function selectLearn() {
  await pressControl('Learn', 'radio');
  await screen.findByRole('button', { name: /^Stage \d of 7/ });
}

test('switching to Learn continues from the current state', async () => {
  const { storage } = await openPlayer(STATE);
  const firstMove = parseMove(3, screen.getByTestId('move-notation').props.children);
  await pressControl(/^Step 2:/);

  await selectLearn();

  const { activeSolve } = (await loadStores(storage)).player.getState();
  expect(activeSolve.solution.start).toEqual(applyMove(STATE, firstMove));
});

test("the first stage's goal names the actual bottom colour", async () => {
  await openPlayer(applyMoves(STATE, parseMoves(3, 'x')));
  await selectLearn();
  expect(screen.getByText(/^Make a blue cross on the bottom/)).toBeVisible();
});

test('the cross stage dims all but the centres and four edges', async () => {
  await openPlayer(STATE);
  await selectLearn();
  await waitForCube();
  expect(readDrawnState().facelets.filter(Boolean)).toHaveLength(6 + 4 * 2);
});

test('jumping to the corner stage highlights one corner', async () => {
  await openPlayer(STATE);
  await selectLearn();

  await pressControl(/^Stage 1 of 7/);
  await pressControl(/^Stage 2 of 7/);
  await waitForCube();

  expect(readDrawnStickers().filter(({ isHighlighted }) => isHighlighted)).toHaveLength(3);
});

test('completed stages are skipped', async () => {
  await openPlayer(applyMoves(createSolvedState(3), parseMoves(3, "F2 U L R' F2 L' R U F2")));
  await selectLearn();
  expect(screen.getByRole('button', { name: /^Stage 7 of 7/ })).toBeVisible();
});

test('the move guide plays the pressed move', async () => {
  await openPlayer(STATE);
  await pressControl('How to read moves');
  await pressControl('Rw', 'radio');

  await pressControl('Uw: Turn the top two layers to the left');
  await waitForCube();

  expect(readDrawnState()).toEqual(applyMove(createSolvedState(4), parseMove(4, 'Uw')));
});

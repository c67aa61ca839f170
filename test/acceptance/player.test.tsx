import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { isSolved } from '../../src/cube/state';
import { createTestWorker } from '../fakes/worker';
import { dragEmptySpace, readDrawnState, readProjection, waitForCube } from '../support/cubeView';
import { enterState, pressLabel, resumeDraft } from '../support/editor';
import { createScrambledState, openPlayer, saveSolve } from '../support/player';
import { createRandomState, createSeededRandom } from '../support/random';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

const FOUR_MOVE_STATE = createScrambledState("R U R' U'");
const STATE_AT_STEP_1 = createScrambledState("R U R'");

function pressRepeatedly(label, count) {
  for (let index = 0; index < count; index++) pressLabel(label);
}

test("acceptance check 3: the solution of R U R' U' has 4 moves and ends at Solved", async () => {
  await renderApp();
  await enterState(FOUR_MOVE_STATE);
  await pressControl('Solve');
  await screen.findByText('step 0 / 4');

  pressRepeatedly('Next', 4);

  expect(await screen.findByText('Solved')).toBeVisible();
  await waitForCube();
  expect(isSolved(readDrawnState())).toBe(true);
});

test('acceptance check 4: Previous twice from step 3 shows step 1', async () => {
  await openPlayer(FOUR_MOVE_STATE);
  await waitForCube();
  pressRepeatedly('Next', 3);

  pressRepeatedly('Previous', 2);
  await waitForCube();

  expect(screen.getByText('step 1 / 4')).toBeVisible();
  expect(readDrawnState()).toEqual(STATE_AT_STEP_1);
});

test('the text describes the turning move until its animation ends', async () => {
  await openPlayer(FOUR_MOVE_STATE);

  pressLabel('Next');

  expect(screen.getByText('Turning')).toBeVisible();
  expect(screen.getByText('Turn the top layer to the left')).toBeVisible();
  await screen.findByText('Next move');
  expect(screen.getByText('Turn the right side up, away from you')).toBeVisible();
});

test('Play runs to the end', async () => {
  await openPlayer(createScrambledState('R U'));
  await pressControl('Play');
  expect(await screen.findByText('Solved')).toBeVisible();
});

test.each(['Save', 'Share'])('%s pauses the playback', async (label) => {
  await openPlayer(FOUR_MOVE_STATE);
  pressLabel('Play');
  pressLabel(label);
  expect(screen.queryByLabelText('Pause', { includeHiddenElements: true })).toBeNull();
});

test('pressing a move in the strip makes it the next move', async () => {
  await openPlayer(FOUR_MOVE_STATE);
  await pressControl('Step 2: R');
  await waitForCube();
  expect(readDrawnState()).toEqual(STATE_AT_STEP_1);
});

test('Next restores the holding orientation', async () => {
  await openPlayer(FOUR_MOVE_STATE);
  await waitForCube();
  const expectedOrientation = readProjection().orientation;
  dragEmptySpace({ x: 150, y: 60 });
  await waitForCube();

  pressLabel('Next');
  await waitForCube();

  expect(readProjection().orientation.angleTo(expectedOrientation)).toBeCloseTo(0);
});

test('a 3x3 is held by the centres as entered', async () => {
  await openPlayer(createScrambledState('R U x'));
  expect(screen.getByText('Yellow facing you')).toBeVisible();
  expect(screen.getByText('Green on top')).toBeVisible();
});

test('a 4x4 names its current stage', async () => {
  await openPlayer(createRandomState(4, createSeededRandom(1)));
  expect(screen.getByRole('button', { name: /^Stage 1 of 3: Centres/ })).toBeVisible();
});

test('the current step survives a restart', async () => {
  const services = await openPlayer(FOUR_MOVE_STATE);
  await pressControl("Step 3: U'");

  await restartApp(services);
  await pressControl(/^Resume/);

  expect(await screen.findByText('Next move')).toBeVisible();
  expect(screen.getByText('step 2 / 4')).toBeVisible();
});

test('Share passes the moves as text', async () => {
  const { shareText } = await openPlayer(FOUR_MOVE_STATE);
  await pressControl('Share');
  expect(shareText).toHaveBeenCalledWith(
    "3×3 cube, solved in 4 moves with Quarter Turn:\nU R U' R'",
  );
});

test('saving twice makes one History item, with the title as typed', async () => {
  await openPlayer(FOUR_MOVE_STATE);
  await saveSolve('First title');
  await saveSolve('<b>{{size}}</b> $t(common.done)');

  await pressControl('Done');
  await pressControl('History', 'tab');

  expect(await screen.findByText('<b>{{size}}</b> $t(common.done)')).toBeVisible();
  expect(screen.queryByText('First title')).toBeNull();
});

test('Done on a solved cube leaves nothing to resume', async () => {
  await openPlayer(createScrambledState('R'));
  pressLabel('Next');
  await screen.findByText('Solved');

  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Manual Input' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Resume/ })).toBeNull();
});

describe('solver dialog', () => {
  test.each([
    ['timedOut', 'Solver timed out — check colours'],
    ['tableLoadFailed', 'The solver could not start'],
  ])('Retry after %s solves the same draft', async (kind, expectedMessage) => {
    const worker = createTestWorker();
    const solve = jest.fn(worker.solve).mockResolvedValueOnce({ kind });
    await resumeDraft(FOUR_MOVE_STATE, {}, { worker: { ...worker, solve } });
    await pressControl('Solve');
    await screen.findByText(expectedMessage);

    await pressControl('Retry');

    expect(await screen.findByText('step 0 / 4')).toBeVisible();
  });

  test('opens without a transition, so that iOS can dismiss it at once', async () => {
    const solve = jest.fn(() => new Promise(() => undefined));
    await resumeDraft(FOUR_MOVE_STATE, {}, { worker: { ...createTestWorker(), solve } });
    pressLabel('Solve');
    expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
  });

  test('Cancel aborts the search', async () => {
    const solve = jest.fn(() => new Promise(() => undefined));
    await resumeDraft(FOUR_MOVE_STATE, {}, { worker: { ...createTestWorker(), solve } });
    await pressControl('Solve');

    await pressControl('Cancel');

    expect(solve.mock.calls[0][1].signal.aborted).toBe(true);
    expect(screen.queryByText('Finding a solution…')).toBeNull();
  });
});

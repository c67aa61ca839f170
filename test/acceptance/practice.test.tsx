import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { applyMoves, invertMoves } from '../../src/cube/moves';
import { formatMoves, parseMoves } from '../../src/cube/notation';
import { createSolvedState } from '../../src/cube/state';
import { renderLog } from '../fakes/gl';
import { createTestWorker } from '../fakes/worker';
import { dragEmptySpace, readDrawnState, swipeLayers, waitForCube } from '../support/cubeView';
import { enterState } from '../support/editor';
import { openPractice, scrambleCube, solveScramble } from '../support/practice';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

jest.mock('expo-haptics');

const getTimerText = () => screen.getByTestId('run-timer').props.children;
const waitForTicks = () => act(() => new Promise((resolve) => setTimeout(resolve, 200)));

/** Moves `Date.now` ahead of the real clock, as time in the background does. */
function advanceClock(offsetMs) {
  const getNowMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getNowMs() + offsetMs);
}

async function startScrambled(size, overrides = {}) {
  const services = await renderApp(overrides);
  await openPractice(size);
  return { services, ...(await scrambleCube(services)) };
}

async function pressNextUntilSolved() {
  const [, stepCount] = /\/ (\d+)/.exec((await screen.findByText(/^step 0 \//)).props.children);
  for (let step = 0; step < Number(stepCount); step++) {
    fireEvent.press(screen.getByLabelText('Next'));
  }
  await screen.findByText('Solved');
  return Number(stepCount);
}

async function expectTimedSolveInHistory(services) {
  await openPractice(2);
  await solveScramble(services);

  const timeText = getTimerText();
  await waitForTicks();
  expect(getTimerText()).toBe(timeText);
  expect(screen.getByText('Solved')).toBeVisible();
  expect(screen.getByText('11 moves')).toBeVisible();
  await pressControl('History', 'tab');
  const rowLabel = new RegExp(`^2×2 practice, Best, ${timeText}, .*11 moves`);
  expect(await screen.findByLabelText(rowLabel)).toBeVisible();
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 8: a solved 2x2 stops the timer, counts its turns and is in History', async () => {
  await expectTimedSolveInHistory(await renderApp());
});

test('acceptance check 9: Help opens the Player at the current cube, and marks the session', async () => {
  const { cube } = await startScrambled(2);
  const turns = parseMoves(2, 'R U');
  swipeLayers(turns);

  await pressControl('Help');
  await screen.findByText(/^step 0 \//);
  await waitForCube();
  expect(readDrawnState()).toEqual(applyMoves(cube, turns));

  await pressNextUntilSolved();
  await pressControl('Done');
  await pressControl('History', 'tab');
  expect(await screen.findByLabelText(/^2×2 practice, Assisted/)).toBeVisible();
});

test('Help solves a 4x4 whose centres a slice turn has moved', async () => {
  await startScrambled(4);
  swipeLayers(parseMoves(4, '2R'));

  await pressControl('Help');
  await pressNextUntilSolved();
  await pressControl('Done');
  await pressControl('History', 'tab');

  expect(await screen.findByLabelText(/^4×4 practice, Assisted/)).toBeVisible();
});

test('acceptance check 10: checks 3 and 8 pass without a network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));
  const services = await renderApp();

  await enterState(applyMoves(createSolvedState(3), parseMoves(3, "R U R' U'")));
  await pressControl('Solve');
  expect(await pressNextUntilSolved()).toBeLessThanOrEqual(4);
  await pressControl('Done');
  await expectTimedSolveInHistory(services);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('rotating the view neither starts the timer nor counts as a move', async () => {
  await startScrambled(3);
  dragEmptySpace({ x: 120, y: 40 });
  await waitForTicks();
  expect(getTimerText()).toBe('0.00');
  expect(screen.getByText('0 moves')).toBeVisible();
});

test('the running timer draws no frame of the cube', async () => {
  await startScrambled(3);
  swipeLayers(parseMoves(3, 'R'));
  await waitForCube();
  const [{ frameCount }, timeText] = [renderLog, getTimerText()];

  await waitForTicks();

  expect(getTimerText()).not.toBe(timeText);
  expect(renderLog.frameCount).toBe(frameCount);
});

test('a run continues after a restart, with the time that passed', async () => {
  const { services, cube } = await startScrambled(4);
  const turns = parseMoves(4, "2R U'");
  swipeLayers(turns);
  await waitForCube();

  advanceClock(10 * 60_000);
  await restartApp(services);
  await openPractice(4);

  expect(readDrawnState()).toEqual(applyMoves(cube, turns));
  expect(getTimerText()).toMatch(/^10:/);
});

test('a swipe plays a haptic tick', async () => {
  await startScrambled(3);
  jest.mocked(Haptics.impactAsync).mockClear();
  swipeLayers(parseMoves(3, 'M'));
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test('Undo reverses the last turn and counts as a move', async () => {
  const { cube } = await startScrambled(3);
  swipeLayers(parseMoves(3, 'F'));
  await pressControl('Undo');
  await waitForCube();
  expect(readDrawnState()).toEqual(cube);
  expect(screen.getByText('2 moves')).toBeVisible();
});

test('the turn buttons turn the cube', async () => {
  const { cube } = await startScrambled(4);
  await pressControl('Turn buttons');
  await pressControl(/^Rw':/);
  await waitForCube();
  expect(readDrawnState()).toEqual(applyMoves(cube, parseMoves(4, "Rw'")));
});

test('Reset returns to a solved cube and a stopped timer', async () => {
  await startScrambled(3);
  swipeLayers(parseMoves(3, 'R'));
  await pressControl('Reset');
  await waitForCube();
  expect(readDrawnState()).toEqual(createSolvedState(3));
  expect(getTimerText()).toBe('0.00');
});

test('Help is disabled for a solved cube', async () => {
  await renderApp();
  await openPractice(3);
  expect(screen.getByRole('button', { name: 'Help' })).toBeDisabled();
});

test('Help that fails leaves the session unassisted', async () => {
  const worker = { ...createTestWorker(), solve: async () => ({ kind: 'timedOut' }) };
  const { solution } = await startScrambled(2, { worker });
  await pressControl('Help');
  await pressControl(/Cancel|Close/);
  swipeLayers(solution);
  expect(await screen.findByText('New best')).toBeVisible();
});

test('a slower solve is no new best', async () => {
  const { services, solution } = await startScrambled(2);
  swipeLayers(solution);
  const { solution: secondSolution } = await scrambleCube(services);

  swipeLayers(secondSolution.slice(0, 1));
  advanceClock(60 * 60_000);
  swipeLayers(secondSolution.slice(1));

  expect(await screen.findByText('Solved')).toBeVisible();
  expect(screen.queryByText('New best')).toBeNull();
});

test('Share sends the time, the move count and the scramble', async () => {
  const { services, solution } = await startScrambled(2);
  swipeLayers(solution);
  await pressControl('Share');
  expect(services.shareText).toHaveBeenCalledWith(
    `I solved a 2×2 cube in ${getTimerText()} with 11 moves.\n` +
      `Scramble: ${formatMoves(invertMoves(2, solution))}`,
  );
});

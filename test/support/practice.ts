import { waitFor } from '@testing-library/react-native';

import { swipeLayers, waitForCube } from './cubeView';
import { loadStores } from './history';
import { pressControl } from './renderApp';
import { invertMoves } from '../../src/cube/moves';
import type { CubeSize } from '../../src/cube/types';
import type { Services } from '../../src/platform/services';

export async function openPractice(size: CubeSize): Promise<void> {
  await pressControl('Practice', 'tab');
  await pressControl(`${size}×${size}`, 'radio');
  await waitForCube();
}

/** Presses Scramble. Returns the scrambled cube and the moves that undo the scramble. */
export async function scrambleCube({ storage }: Services) {
  await pressControl('Scramble');
  await waitForCube();
  const { cube, scramble } = await waitFor(async () => {
    const { run } = (await loadStores(storage)).practice.getState();
    expect(run.scramble).not.toEqual([]);
    return run;
  });
  return { cube, solution: invertMoves(cube.size, scramble) };
}

/** Scrambles a 2x2 or a 3x3, and solves it by swipe. Returns the moves that were swiped. */
export async function solveScramble(services: Services) {
  const { solution } = await scrambleCube(services);
  swipeLayers(solution);
  await waitForCube();
  return solution;
}

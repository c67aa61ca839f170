import type { AppDriver } from './AppDriver';
import { getCubeBox, swipeLayers } from './cube';
import { invertMoves } from '../../src/cube/moves';
import { parseMoves } from '../../src/cube/notation';
import type { CubeSize, Move } from '../../src/cube/types';

export async function openPractice(app: AppDriver, size: CubeSize): Promise<void> {
  await app.tapControl(app.t('shell.tabs.practice'), 'tab');
  await app.tapControl(app.t('common.size', { size }), 'radio');
  await getCubeBox(app);
}

/** Reads the practice store's value from the preview's storage, which is `localStorage`. */
function readStoredScramble({ page }: AppDriver): Promise<string> {
  return page.evaluate(() => {
    const key = Object.keys(localStorage).find((candidate) => candidate.includes('practice'));
    return /"scramble":"(.*?)"/.exec(localStorage.getItem(key ?? '') ?? '')?.[1] ?? '';
  });
}

/** Taps Scramble, and returns the moves that undo the scramble. */
export async function scrambleCube(app: AppDriver, size: CubeSize): Promise<Move[]> {
  const previousScramble = await readStoredScramble(app);
  await app.tapControl(app.t('practice.scramble'));
  let scramble = previousScramble;
  while (scramble === previousScramble || scramble === '') scramble = await readStoredScramble(app);
  return invertMoves(size, parseMoves(size, scramble));
}

/** Scrambles a 2x2 or a 3x3, and solves it by swipe. Returns the moves that were swiped. */
export async function solveScramble(app: AppDriver, size: 2 | 3): Promise<Move[]> {
  const moves = await scrambleCube(app, size);
  await swipeLayers(app, size, moves);
  await app.waitForText(app.t('practice.result.solved'));
  return moves;
}

import type { AppDriver } from './AppDriver';
import { enterState } from './editor';
import { parseMove } from '../../src/cube/notation';
import type { CubeSize, CubeState, Move } from '../../src/cube/types';

/** Goes from the Solve tab, through the editor, to step 0 of the solution of `state`. */
export async function openPlayer(app: AppDriver, state: CubeState): Promise<void> {
  await enterState(app, state);
  await app.tapControl(app.t('editor.solve'));
  await app.waitForText(app.t('player.status.first').toUpperCase());
}

/** Waits until no turn is animating, and returns the next move, or `null` at "Solved". */
export async function readNextMove(app: AppDriver, size: CubeSize): Promise<Move | null> {
  const idleTexts = [
    app.t('player.status.first').toUpperCase(),
    app.t('player.status.next').toUpperCase(),
    app.t('player.solved'),
  ];
  await app.page.waitForFunction(
    (texts) => texts.some((text) => document.body.innerText.includes(text)),
    {},
    idleTexts,
  );
  const notation = await app.page.evaluate(
    () => document.querySelector('[data-testid="move-notation"]')?.textContent,
  );
  return notation ? parseMove(size, notation) : null;
}

/** Starting at step 0, presses Next until "Solved" or `maxStepCount`. Returns the displayed moves. */
export async function followSteps(
  app: AppDriver,
  size: CubeSize,
  maxStepCount = Infinity,
): Promise<Move[]> {
  const moves: Move[] = [];
  let move = await readNextMove(app, size);
  while (move !== null && moves.length < maxStepCount) {
    moves.push(move);
    await app.tapControl(app.t('player.next'));
    await app.waitForText(app.t('player.step', { step: moves.length, total: '' }));
    move = await readNextMove(app, size);
  }
  return moves;
}

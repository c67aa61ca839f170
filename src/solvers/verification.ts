import { applyMoves } from '../cube/moves';
import { formatMoves } from '../cube/notation';
import { formatFacelets, isSolved } from '../cube/state';
import type { CubeState, Move } from '../cube/types';

/** Replays `moves` on the cube model, and throws unless they solve `state`. */
export function assertSolves(state: CubeState, moves: readonly Move[]): void {
  if (!isSolved(applyMoves(state, moves))) {
    throw new Error(`Moves "${formatMoves(moves)}" do not solve state ${formatFacelets(state)}`);
  }
}

/** The searches identify a move by its index in `MoveSets.moves`, and a set of moves by a mask. */
import { createRange } from '../../cube/geometry';
import { listMoves } from '../../cube/notation';
import type { Move } from '../../cube/types';
import { createMoveMask, createSuccessorMasks } from '../shared/moveSequences';

export const MOVE_COUNT = 27;
export const PHASE_3_MOVE_COUNT = 17;

/** Stands for the previous move at the start of a solution. */
const NO_MOVE = MOVE_COUNT;

/** Multiplying by this de Bruijn sequence gives each power of 2 its own top five bits. */
export const DE_BRUIJN = 0x077cb531;

export interface MoveSets {
  /**
   * The outer moves, then Uw, Rw and Fw. Dw, Lw and Bw equal these up to a whole-cube rotation, so
   * they shorten no solution.
   */
  readonly moves: readonly Move[];
  /** All but the quarter turns of Uw and Fw, which take centres off the R and L faces. */
  readonly phase2Mask: number;
  /** Also without the quarter turns of R, L and Rw, which move wings between their two orbits. */
  readonly phase3Mask: number;
  /** By `getLastMove`: the moves that may follow in a canonical sequence. */
  readonly successorMasks: Int32Array;
  /**
   * The lowest bit of `mask` is `bitIndices[((mask & -mask) * DE_BRUIJN) >>> 27]`. On Hermes this
   * costs less than a call to `Math.clz32`.
   */
  readonly bitIndices: Uint8Array;
}

export function isWide({ layers }: Move): boolean {
  return layers.length === 2;
}

export function isWideQuarterTurn(move: Move): boolean {
  return isWide(move) && move.turns !== 2;
}

/** The indices of the moves in `moveMask`, ascending. */
export function listMoveIndices(moveMask: number): number[] {
  return createRange(MOVE_COUNT).filter((move) => (moveMask >> move) & 1);
}

export function getLastMove(moves: readonly number[]): number {
  return moves.length === 0 ? NO_MOVE : moves[moves.length - 1];
}

export function createMoveSets(): MoveSets {
  const moves = [
    ...listMoves(4, ['outer']),
    ...listMoves(4, ['wide']).filter(({ layers }) => !layers.includes(0)),
  ];
  const allMovesMask = createMoveMask(moves, () => true);
  const phase2Mask = createMoveMask(moves, (move) => move.axis === 'x' || !isWideQuarterTurn(move));
  const bitIndices = new Uint8Array(32);
  for (let bit = 0; bit < MOVE_COUNT; bit++) bitIndices[((1 << bit) * DE_BRUIJN) >>> 27] = bit;
  return {
    moves,
    phase2Mask,
    phase3Mask:
      phase2Mask & createMoveMask(moves, ({ axis, turns }) => axis !== 'x' || turns === 2),
    successorMasks: Int32Array.from([...createSuccessorMasks(moves), allMovesMask]),
    bitIndices,
  };
}

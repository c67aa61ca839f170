/** Sets of viable moves, with which the phase 2 search visits no child that it would prune. */
import { createRange } from '../../../cube/geometry';
import { listMoveIndices, MOVE_COUNT } from '../moves';
import { PAIR_COUNT } from '../slots';
import { classifyPair, NOT_SPLIT, SIDE_COUNT } from './coordinates';

/** Marks a cache entry as filled. It is outside every move mask. */
const FILLED_FLAG = 1 << MOVE_COUNT;

export interface CentreTables {
  /** The move indices of phase 2. */
  readonly moves: readonly number[];
  readonly axisMoves: Int32Array;
  readonly sideMoves: Int32Array;
  /** By centre coordinate: the distance plus 1. */
  readonly distances: Uint8Array;
  /**
   * At `coordinate * 2`: the moves that lower the distance. At `coordinate * 2 + 1`: those that
   * lower or keep it. An entry is 0 until `fillMoveMasks` computes it.
   */
  readonly moveMasks: Int32Array;
}

/** Fills both entries of the coordinate that `maskIndex` belongs to, and returns that entry. */
export function fillMoveMasks(tables: CentreTables, maskIndex: number): number {
  const { moves, axisMoves, sideMoves, distances, moveMasks } = tables;
  const coordinate = maskIndex >> 1;
  const axisRow = ((coordinate / SIDE_COUNT) | 0) * MOVE_COUNT;
  const sideRow = (coordinate % SIDE_COUNT) * MOVE_COUNT;
  const distance = distances[coordinate];
  let loweringMask = FILLED_FLAG;
  let keepingMask = 0;
  for (let index = moves.length - 1; index >= 0; index--) {
    const move = moves[index];
    const next = distances[axisMoves[axisRow + move] * SIDE_COUNT + sideMoves[sideRow + move]];
    if (next < distance) loweringMask |= 1 << move;
    else if (next === distance) keepingMask |= 1 << move;
  }
  moveMasks[coordinate * 2] = loweringMask;
  moveMasks[coordinate * 2 + 1] = loweringMask | keepingMask;
  return moveMasks[maskIndex];
}

/** At `pair * MOVE_COUNT + move`: the final moves that, after `move`, leave the pair split. */
export function buildSplittingMasks(pairMoves: Uint16Array, finalMoveMask: number): Int32Array {
  const finalMoves = listMoveIndices(finalMoveMask);
  const masksByPair = createRange(PAIR_COUNT).map((pair) =>
    finalMoves
      .filter((move) => classifyPair(pairMoves[pair * MOVE_COUNT + move]) !== NOT_SPLIT)
      .reduce((mask, move) => mask | (1 << move), 0),
  );
  return Int32Array.from(pairMoves, (pair) => masksByPair[pair]);
}

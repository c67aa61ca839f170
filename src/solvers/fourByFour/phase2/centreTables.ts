import { decodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import type { ReductionModel } from '../model';
import { listMoveIndices, MOVE_COUNT } from '../moves';
import { SIDE_COUNT } from './coordinates';

/** Marks a cache entry as filled. It is outside every move mask. */
const FILLED_FLAG = 1 << MOVE_COUNT;

export interface CentreTables {
  /** The value after a move, at `value * MOVE_COUNT + move`. */
  readonly axisMoves: Int32Array;
  readonly sideMoves: Int32Array;
  /** By centre coordinate: the distance plus 1. */
  readonly distances: Uint8Array;
  /**
   * The phase 2 moves after which the distance of `coordinate` is below `remaining`. The distance
   * of `coordinate` must be at most `remaining`.
   */
  getViableMoves(coordinate: number, remaining: number): number;
}

export function loadCentreTables(tables: Tables, { phase2Mask }: ReductionModel): CentreTables {
  const axisMoves = decodeIntegers(tables.reductionAxisMoves, 2);
  const sideMoves = decodeIntegers(tables.reductionSideMoves, 1);
  const distances = tables.reductionPhase2Distances;
  const moves = listMoveIndices(phase2Mask);

  // At `coordinate * 2`: the moves that lower the distance. At `coordinate * 2 + 1`: those that
  // lower or keep it. A search visits few coordinates, but often, so each is filled on first use.
  const moveMasks = new Int32Array(distances.length * 2);

  function fillMoveMasks(coordinate: number): void {
    const axisValue = (coordinate / SIDE_COUNT) | 0;
    const axisRow = axisValue * MOVE_COUNT;
    const sideRow = (coordinate - axisValue * SIDE_COUNT) * MOVE_COUNT;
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
  }

  function getViableMoves(coordinate: number, remaining: number): number {
    const slack = remaining + 1 - distances[coordinate];
    if (slack >= 2) return phase2Mask;
    if (moveMasks[coordinate * 2] === 0) fillMoveMasks(coordinate);
    return moveMasks[coordinate * 2 + slack] & phase2Mask;
  }

  return { axisMoves, sideMoves, distances, getViableMoves };
}

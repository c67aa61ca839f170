/**
 * Phase 2 brings every centre onto an axis of its own colour pair, and puts the wings where the
 * phase 3 moves can pair them: every pair split, an even number flipped, and even wing parity.
 */
import { createRange } from '../../../cube/geometry';
import type { SearchBudget } from '../../shared/searchBudget';
import { decodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import type { ReductionModel } from '../model';
import { DE_BRUIJN, getLastMove, listMoveIndices, MOVE_COUNT } from '../moves';
import type { PieceState } from '../pieceState';
import { EDGE_COUNT, PAIR_COUNT } from '../slots';
import { classifyPair, getAxisValue, getSideValue, NOT_SPLIT, SIDE_COUNT } from './coordinates';
import { buildSplittingMasks, fillMoveMasks } from './moveMasks';
import type { CentreTables } from './moveMasks';

/**
 * Calls `onSolution` with each solution of exactly `length` moves that may follow
 * `previousMoves`. Stops, and returns true, when `onSolution` or `budget` returns true.
 */
export type Phase2Search = (
  pieces: PieceState,
  previousMoves: readonly number[],
  length: number,
  budget: SearchBudget,
  onSolution: (moves: readonly number[]) => boolean,
) => boolean;

export function createPhase2Search(tables: Tables, model: ReductionModel): Phase2Search {
  const { bitIndices, centreMasks, pairMoves, phase2Mask, phase3Mask } = model;
  const centreTables: CentreTables = {
    moves: listMoveIndices(phase2Mask),
    axisMoves: decodeIntegers(tables.reductionAxisMoves, 2),
    sideMoves: decodeIntegers(tables.reductionSideMoves, 1),
    distances: tables.reductionPhase2Distances,
    moveMasks: new Int32Array(tables.reductionPhase2Distances.length * 2),
  };
  const { axisMoves, sideMoves, distances, moveMasks } = centreTables;
  const successorMasks = model.successorMasks.map((mask) => mask & phase2Mask);
  // A solution that ends with a phase 3 move extends a shorter solution.
  const finalMoveMask = phase2Mask & ~phase3Mask;
  const splittingMasks = buildSplittingMasks(pairMoves, finalMoveMask);
  const pairClasses = Uint8Array.from(createRange(PAIR_COUNT), classifyPair);

  return (pieces, previousMoves, length, budget, onSolution) => {
    const { pairs } = pieces;
    const path = new Array<number>(length);

    /** `path` solves the centre coordinate. Replays each pair along it until one is not split. */
    function visitLeaf(): boolean {
      let flipCount = 0;
      for (let edge = EDGE_COUNT - 1; edge >= 0; edge--) {
        let pair = pairs[edge];
        for (let index = 0; index < length; index++) {
          pair = pairMoves[pair * MOVE_COUNT + path[index]];
        }
        if (pairClasses[pair] === NOT_SPLIT) return false;
        flipCount += pairClasses[pair];
      }
      return flipCount % 2 === 0 && onSolution(path);
    }

    function visitFinalMoves(moveMask: number): boolean {
      for (let mask = moveMask; mask !== 0; mask &= mask - 1) {
        path[length - 1] = bitIndices[((mask & -mask) * DE_BRUIJN) >>> 27];
        if (visitLeaf()) return true;
      }
      return false;
    }

    /**
     * Invariant: `remaining` is at least 2, and each move in `moveMask` leads to a centre distance
     * below `remaining`. A row is a coordinate value times `MOVE_COUNT`. The wings have no pruning
     * table; four of the pairs are tracked, and rule out 15 in 16 final moves.
     */
    function visitNode(
      axisRow: number,
      sideRow: number,
      pairRowA: number,
      pairRowB: number,
      pairRowC: number,
      pairRowD: number,
      remaining: number,
      moveMask: number,
    ): boolean {
      if (remaining > 2 && budget.spendNodes(1)) return true;
      for (let mask = moveMask; mask !== 0; mask &= mask - 1) {
        const move = bitIndices[((mask & -mask) * DE_BRUIJN) >>> 27];
        let childMask = successorMasks[move];
        if (remaining === 2) {
          childMask &=
            splittingMasks[pairRowA + move] &
            splittingMasks[pairRowB + move] &
            splittingMasks[pairRowC + move] &
            splittingMasks[pairRowD + move];
          if (childMask === 0) continue;
        }

        const axisValue = axisMoves[axisRow + move];
        const sideValue = sideMoves[sideRow + move];
        const coordinate = axisValue * SIDE_COUNT + sideValue;
        const slack = remaining - distances[coordinate];
        if (slack < 2) {
          const maskIndex = coordinate * 2 + slack;
          childMask &= moveMasks[maskIndex] || fillMoveMasks(centreTables, maskIndex);
          if (childMask === 0) continue;
        }

        path[length - remaining] = move;
        const shouldStop =
          remaining === 2
            ? visitFinalMoves(childMask)
            : visitNode(
                axisValue * MOVE_COUNT,
                sideValue * MOVE_COUNT,
                pairMoves[pairRowA + move] * MOVE_COUNT,
                pairMoves[pairRowB + move] * MOVE_COUNT,
                pairMoves[pairRowC + move] * MOVE_COUNT,
                pairMoves[pairRowD + move] * MOVE_COUNT,
                remaining - 1,
                childMask,
              );
        if (shouldStop) return true;
      }
      return false;
    }

    const axisValue = getAxisValue(centreMasks, pieces.upDownMask);
    const sideValue = getSideValue(centreMasks, pieces.upFrontRightMask, pieces.wingParity);
    const coordinate = axisValue * SIDE_COUNT + sideValue;
    const slack = length + 1 - distances[coordinate];
    if (slack < 0) return false;
    if (length === 0) return visitLeaf();

    let moveMask = successorMasks[getLastMove(previousMoves)];
    if (slack < 2) moveMask &= fillMoveMasks(centreTables, coordinate * 2 + slack);
    if (length === 1) return visitFinalMoves(moveMask & finalMoveMask);
    return visitNode(
      axisValue * MOVE_COUNT,
      sideValue * MOVE_COUNT,
      pairs[0] * MOVE_COUNT,
      pairs[1] * MOVE_COUNT,
      pairs[2] * MOVE_COUNT,
      pairs[3] * MOVE_COUNT,
      length,
      moveMask,
    );
  };
}

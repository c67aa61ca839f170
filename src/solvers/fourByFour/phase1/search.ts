/** Phase 1 brings the eight centres of the R and L colours onto the R and L faces. */
import type { SearchBudget } from '../../shared/searchBudget';
import type { Tables } from '../../types';
import { HALF_BIT_COUNT, LOW_HALF, rankCentreMask } from '../centreMasks';
import type { ReductionModel } from '../model';
import { getLastMove, MOVE_COUNT } from '../moves';

/** Lists the solutions of exactly `length` moves, at most `maxCount` of them. */
export type Phase1Search = (
  rightLeftMask: number,
  length: number,
  maxCount: number,
  budget: SearchBudget,
) => number[][];

export function createPhase1Search(tables: Tables, model: ReductionModel): Phase1Search {
  const { centreMasks, phase2Mask, successorMasks } = model;

  return (rightLeftMask, length, maxCount, budget) => {
    const solutions: number[][] = [];
    const path = new Array<number>(length);

    /**
     * Invariant: the distance of `mask` is at most `remaining`. A table byte is the distance plus
     * 1, so a child is viable when its byte is at most `remaining`. Returns true to stop.
     */
    function visitNode(mask: number, remaining: number, lastMove: number): boolean {
      if (remaining === 0) return solutions.push(path.slice()) >= maxCount;
      if (budget.spendNodes(1)) return true;

      const { lowMoves, highMoves, lowRanks, highRanks } = centreMasks;
      const distances = tables.reductionPhase1Distances;
      const lowRow = (mask & LOW_HALF) * MOVE_COUNT;
      const highRow = (mask >> HALF_BIT_COUNT) * MOVE_COUNT;
      // A solution that ends with a phase 2 move extends a shorter solution.
      let moveMask = successorMasks[lastMove] & (remaining === 1 ? ~phase2Mask : ~0);
      for (let move = 0; moveMask !== 0; move++, moveMask >>= 1) {
        if ((moveMask & 1) === 0) continue;
        const child = lowMoves[lowRow + move] | highMoves[highRow + move];
        const rank = lowRanks[child & LOW_HALF] + highRanks[child >> HALF_BIT_COUNT];
        const entry = distances[rank];
        // Phase 2 covers the paths that stay at the goal, which near the goal are nearly all paths.
        if (entry > remaining || (entry === 1 && remaining > 1)) continue;
        path[length - remaining] = move;
        if (visitNode(child, remaining - 1, move)) return true;
      }
      return false;
    }

    const distance =
      tables.reductionPhase1Distances[rankCentreMask(centreMasks, rightLeftMask)] - 1;
    if (distance <= length) visitNode(rightLeftMask, length, getLastMove([]));
    return solutions;
  };
}

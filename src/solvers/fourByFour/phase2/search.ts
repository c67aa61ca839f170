/**
 * Phase 2 brings every centre onto the axis of its colour pair, and puts the wings where the
 * phase 3 moves can pair them: every pair split, an even number flipped, and even wing parity.
 */
import type { SearchBudget } from '../../shared/searchBudget';
import type { Tables } from '../../types';
import type { ReductionModel } from '../model';
import { DE_BRUIJN, getLastMove, MOVE_COUNT } from '../moves';
import type { PieceState } from '../pieceState';
import { EDGE_COUNT, SLOT_BIT_COUNT, SLOT_MASK, WING_COUNT } from '../slots';
import { loadCentreTables } from './centreTables';
import { getAxisValue, getSideValue, SIDE_COUNT } from './coordinates';
import { loadSuffixTables, SUFFIX_LENGTH } from './suffixes';

/**
 * Solutions from one start share most of their wing state, so they succeed or fail together. Past
 * this many nodes, another start is the better use of the budget.
 */
const NODE_LIMIT = 10_000;

/**
 * Calls `onSolution` with each solution of exactly `length` moves that may follow
 * `previousMoves`, up to `NODE_LIMIT`. Stops, and returns true, when `onSolution` or `budget`
 * returns true.
 */
export type Phase2Search = (
  pieces: PieceState,
  previousMoves: readonly number[],
  length: number,
  budget: SearchBudget,
  onSolution: (moves: readonly number[]) => boolean,
) => boolean;

export function createPhase2Search(tables: Tables, model: ReductionModel): Phase2Search {
  const { bitIndices, centreMasks, pairMoves, phase3Mask, successorMasks } = model;
  const { axisMoves, sideMoves, distances, getViableMoves } = loadCentreTables(tables, model);
  const { words, offsets } = loadSuffixTables(tables);

  return (
    { pairs, upDownMask, upFrontRightMask, wingParity },
    previousMoves,
    length,
    budget,
    onSolution,
  ) => {
    const path = new Array<number>(length);
    let nodeCount = 0;

    /** True when, after the moves of `path` before the suffix, some suffix splits every pair. */
    function hasSplittingSuffix(coordinate: number): boolean {
      const prefixLength = length - SUFFIX_LENGTH;
      const end = offsets[coordinate + 1];
      for (let block = offsets[coordinate]; block < end; block += WING_COUNT) {
        let suffixMask = ~0;
        for (let edge = 0; edge < EDGE_COUNT && suffixMask !== 0; edge++) {
          let pair = pairs[edge];
          for (let index = 0; index < prefixLength; index++) {
            pair = pairMoves[pair * MOVE_COUNT + path[index]];
          }
          suffixMask &= words[block + (pair >> SLOT_BIT_COUNT)] ^ words[block + (pair & SLOT_MASK)];
        }
        if (suffixMask !== 0) return true;
      }
      return false;
    }

    /** True when `path` splits every pair and flips an even number of them. */
    function solvesWings(): boolean {
      let flipCount = 0;
      for (let edge = 0; edge < EDGE_COUNT; edge++) {
        let pair = pairs[edge];
        for (let index = 0; index < length; index++) {
          pair = pairMoves[pair * MOVE_COUNT + path[index]];
        }
        const isFirstLow = pair >> SLOT_BIT_COUNT >= EDGE_COUNT;
        const isSecondLow = (pair & SLOT_MASK) >= EDGE_COUNT;
        if (isFirstLow === isSecondLow) return false;
        if (isFirstLow) flipCount++;
      }
      return flipCount % 2 === 0;
    }

    /**
     * Invariant: the distance of the centre coordinate is at most `remaining`, so the move mask
     * leads only to children that keep the invariant. Returns true to stop.
     */
    function visitNode(
      axisValue: number,
      sideValue: number,
      remaining: number,
      lastMove: number,
    ): boolean {
      if (remaining === 0) return solvesWings() && onSolution(path);
      const coordinate = axisValue * SIDE_COUNT + sideValue;
      if (remaining === SUFFIX_LENGTH && !hasSplittingSuffix(coordinate)) return false;
      if (++nodeCount > NODE_LIMIT) return false;
      if (budget.spendNodes(1)) return true;

      const axisRow = axisValue * MOVE_COUNT;
      const sideRow = sideValue * MOVE_COUNT;
      let mask = getViableMoves(coordinate, remaining) & successorMasks[lastMove];
      // A solution that ends with a phase 3 move extends a shorter solution.
      if (remaining === 1) mask &= ~phase3Mask;
      for (; mask !== 0; mask &= mask - 1) {
        const move = bitIndices[((mask & -mask) * DE_BRUIJN) >>> 27];
        path[length - remaining] = move;
        if (visitNode(axisMoves[axisRow + move], sideMoves[sideRow + move], remaining - 1, move)) {
          return true;
        }
      }
      return false;
    }

    const axisValue = getAxisValue(centreMasks, upDownMask);
    const sideValue = getSideValue(centreMasks, upFrontRightMask, wingParity);
    const distance = distances[axisValue * SIDE_COUNT + sideValue] - 1;
    return (
      distance <= length && visitNode(axisValue, sideValue, length, getLastMove(previousMoves))
    );
  };
}

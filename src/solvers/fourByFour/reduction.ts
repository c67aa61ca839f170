/** Chains the three phases, which turn a 4x4 into a 3x3 that has neither parity. */
import type { CubeState, Move } from '../../cube/types';
import type { SearchBudget } from '../shared/searchBudget';
import type { Tables } from '../types';
import { createFrameReader } from './frames';
import type { Frame } from './frames';
import type { ReductionModel } from './model';
import { createPhase1Search } from './phase1/search';
import { createPhase2Search } from './phase2/search';
import { createPhase3Search } from './phase3/search';
import { movePieces } from './pieceState';
import type { PieceState } from './pieceState';

const PHASE_1_SOLUTION_COUNT = 1500;

/** One more move multiplies the cost of a phase 3 search by 13, and its success rate by 7. */
const MAX_PHASE_3_LENGTH = 13;

interface Phase1Solution {
  readonly frame: Frame;
  readonly moves: readonly number[];
  /** The state after `moves`. */
  readonly pieces: PieceState;
}

/**
 * Calls `onReduction` with ever shorter reductions of `state`, until `budget` stops the search,
 * `onReduction` returns true, or no shorter one remains.
 */
export type ReductionSearch = (
  state: CubeState,
  budget: SearchBudget,
  onReduction: (moves: Move[]) => boolean,
) => void;

export function createReductionSearch(tables: Tables, model: ReductionModel): ReductionSearch {
  const readFrames = createFrameReader(model);
  const searchPhase1 = createPhase1Search(tables, model);
  const searchPhase2 = createPhase2Search(tables, model);
  const searchPhase3 = createPhase3Search(tables, model);

  return (state, budget, onReduction) => {
    const frames = readFrames(state);
    const phase1Solutions: Phase1Solution[] = [];
    let bestLength = Infinity;

    function addPhase1Solutions(length: number): void {
      for (const frame of frames) {
        const maxCount = PHASE_1_SOLUTION_COUNT - phase1Solutions.length;
        if (maxCount === 0) return;
        for (const moves of searchPhase1(frame.pieces.rightLeftMask, length, maxCount, budget)) {
          phase1Solutions.push({ frame, moves, pieces: movePieces(model, frame.pieces, moves) });
        }
      }
    }

    /** Returns true when the search must stop. */
    function completeReduction(start: Phase1Solution, phase2Moves: readonly number[]): boolean {
      const prefix = [...start.moves, ...phase2Moves];
      const maxLength = Math.min(MAX_PHASE_3_LENGTH, bestLength - 1 - prefix.length);
      const pieces = movePieces(model, start.pieces, phase2Moves);
      const phase3Moves = searchPhase3(pieces, prefix, maxLength, budget);
      if (phase3Moves !== null) {
        bestLength = prefix.length + phase3Moves.length;
        if (onReduction([...prefix, ...phase3Moves].map((move) => start.frame.moves[move]))) {
          return true;
        }
      }
      return budget.spendNodes(10);
    }

    for (let prefixLength = 0; prefixLength < bestLength; prefixLength++) {
      addPhase1Solutions(prefixLength);
      const shouldStop = phase1Solutions.some(
        (start) =>
          budget.spendNodes(1) ||
          searchPhase2(
            start.pieces,
            start.moves,
            prefixLength - start.moves.length,
            budget,
            (moves) => completeReduction(start, moves),
          ),
      );
      if (shouldStop || budget.isCancelled()) return;
    }
  };
}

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

/** The shortest phase 1 solutions of all frames together; nearly all have at most 7 moves. */
const PHASE_1_SOLUTION_COUNT = 1000;

/**
 * Phase 3 finds a solution of this length for about 1 prefix in 12, which gives a first answer
 * quickly. Short prefixes are rare, so after one it may continue up to `FIRST_REDUCTION_LENGTH`.
 */
const FIRST_PHASE_3_LENGTH = 13;
const FIRST_REDUCTION_LENGTH = 26;

/**
 * Prefixes of `LONG_PREFIX_LENGTH` or more are too many to exhaust, and only 1 in 6,000 has a phase
 * 3 solution below `MIN_LIKELY_PHASE_3_LENGTH`. Once an improvement needs both, the search ends,
 * because the 3x3 stage gains more from the remaining nodes.
 */
const LONG_PREFIX_LENGTH = 13;
const MIN_LIKELY_PHASE_3_LENGTH = 11;

/** The cost, in search nodes, of replaying moves on the pieces and reading the next coordinates. */
const PHASE_1_SOLUTION_COST = 3;
const PREFIX_COST = 12;

interface Phase1Solution {
  readonly frame: Frame;
  readonly moves: readonly number[];
  /** The state after `moves`. */
  readonly pieces: PieceState;
}

/**
 * Calls `onReduction` with ever shorter reductions of `state`, until `budget` stops the search,
 * `onReduction` returns true, or a shorter one is unlikely.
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

    /** A prefix is a phase 1 solution followed by a phase 2 solution. */
    function isImprovementLikely(prefixLength: number): boolean {
      const minPhase3Length = prefixLength < LONG_PREFIX_LENGTH ? 0 : MIN_LIKELY_PHASE_3_LENGTH;
      return prefixLength + minPhase3Length < bestLength;
    }

    function addPhase1Solutions(length: number): void {
      for (const frame of frames) {
        const maxCount = PHASE_1_SOLUTION_COUNT - phase1Solutions.length;
        if (maxCount === 0) return;
        const solutions = searchPhase1(frame.pieces.rightLeftMask, length, maxCount, budget);
        for (const moves of solutions) {
          if (budget.spendNodes(PHASE_1_SOLUTION_COST)) return;
          phase1Solutions.push({ frame, moves, pieces: movePieces(model, frame.pieces, moves) });
        }
      }
    }

    /** Returns true when the search must stop. */
    function completePrefix(start: Phase1Solution, phase2Moves: readonly number[]): boolean {
      const prefix = [...start.moves, ...phase2Moves];
      const firstLength = Math.max(FIRST_PHASE_3_LENGTH, FIRST_REDUCTION_LENGTH - prefix.length);
      const maxLength = Math.min(firstLength, bestLength - 1 - prefix.length);
      const pieces = movePieces(model, start.pieces, phase2Moves);
      const phase3Moves = searchPhase3(pieces, prefix, maxLength, budget);
      if (phase3Moves === null) return budget.spendNodes(PREFIX_COST);

      bestLength = prefix.length + phase3Moves.length;
      const moves = [...prefix, ...phase3Moves].map((move) => start.frame.moves[move]);
      return onReduction(moves) || !isImprovementLikely(prefix.length);
    }

    /** Returns true when the search must stop. */
    function searchPrefixes(start: Phase1Solution, prefixLength: number): boolean {
      const phase2Length = prefixLength - start.moves.length;
      const onSolution = (moves: readonly number[]) => completePrefix(start, moves);
      return searchPhase2(start.pieces, start.moves, phase2Length, budget, onSolution);
    }

    for (let prefixLength = 0; isImprovementLikely(prefixLength); prefixLength++) {
      addPhase1Solutions(prefixLength);
      for (const start of phase1Solutions) {
        if (budget.spendNodes(1) || searchPrefixes(start, prefixLength)) return;
      }
      if (budget.isCancelled()) return;
    }
  };
}

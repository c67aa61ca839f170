import { ALL_MOVES_MASK, isPhaseTwoMove, listSolverMoves } from './coordinates';
import { createPathSearch, readPath } from './pathSearch';
import type { Path } from './pathSearch';
import { createPhaseTwoSearch } from './phaseTwo';
import { createStartFactory } from './starts';
import type { Start } from './starts';
import type { SearchSpaces } from './tableLayout';
import type { View } from './views';
import { findMaximum } from '../../cube/arrays';
import type { Move } from '../../cube/types';
import { mergeMoves } from '../shared/moveSequences';
import type { SearchBudget } from '../shared/searchBudget';
import type { Tables } from '../types';

/** The shortest canonical path that leaves the phase 1 goal and returns, such as R L U2 R L. */
export const PHASE_ONE_RETURN_LENGTH = 5;

/** Below this length, pre-moves yield too few phase 1 paths to repay their set-up. */
const MIN_LENGTH_WITH_PRE_MOVES = 9;

/** One view is exhaustive by itself, and can be searched to this length within the budget. */
const MAX_PROOF_LENGTH = 9;

export interface LengthLimits {
  /** Longer solutions are ignored. */
  readonly maxMoveCount: number;
  /** The search stops at the first solution of at most this length. */
  readonly targetMoveCount: number;
}

/**
 * Returns a function that finds ever shorter solutions, by lengthening phase 1 in all views at
 * once. It ends at the target, when `budget` stops it, or when phase 1 alone reaches the length of
 * the best solution, which proves that solution optimal.
 */
export function createTwoPhaseSearch(tables: Tables, spaces: SearchSpaces) {
  const moves = listSolverMoves();
  const phaseOne = createPathSearch(tables, 'phaseOne', spaces.phaseOne, {
    moveMask: ALL_MOVES_MASK,
    minReturnLength: PHASE_ONE_RETURN_LENGTH,
  });
  const searchPhaseTwo = createPhaseTwoSearch(tables, spaces.phaseTwo);
  const { createPlainStart, createPreMoveStarts } = createStartFactory(tables);

  /** A path that ends in R2 L was covered by the shorter path that ends in L, with R2 in phase 2. */
  function isRedundant(path: Path, length: number): boolean {
    return (
      length > 1 && moves[path[1]].axis === moves[path[0]].axis && isPhaseTwoMove(moves[path[1]])
    );
  }

  /** The start that is furthest from the phase 1 goal has the fewest paths to search. */
  function findFurthestStart(starts: readonly Start[]): Start {
    return findMaximum(starts, ({ position }) =>
      phaseOne.findMinLength(position, MAX_PROOF_LENGTH),
    );
  }

  return (views: readonly View[], budget: SearchBudget, limits: LengthLimits): Move[] | null => {
    let bestSolution: Move[] | null = null;
    let maxLength = limits.maxMoveCount;

    /** Runs phase 2 after a phase 1 path. Returns true when the whole search is over. */
    function completePath(start: Start, path: Path, length: number): boolean {
      if (isRedundant(path, length)) return false;
      const usedLength = length + start.preMoveCount;
      for (const variant of start.variants) {
        const phaseTwoMoves = searchPhaseTwo(variant, path, length, maxLength - usedLength, budget);
        if (phaseTwoMoves !== null) {
          const moveIndices = [...readPath(path, length), ...phaseTwoMoves, ...variant.preMoves];
          bestSolution = mergeMoves(3, start.view.translateSolution(moveIndices));
          maxLength = bestSolution.length - 1;
          budget.markSolutionFound();
          if (bestSolution.length <= limits.targetMoveCount || usedLength > maxLength) return true;
        }
        if (budget.spendNodes(1)) return true;
      }
      return false;
    }

    function searchStart(start: Start, length: number): boolean {
      return (
        phaseOne.findMinLength(start.position, length) <= length &&
        phaseOne.visitPaths(start.position, length, ALL_MOVES_MASK, budget, (path) =>
          completePath(start, path, length),
        )
      );
    }

    const starts = views.map(createPlainStart);
    const proofStarts = [findFurthestStart(starts)];
    for (let usedLength = 0; usedLength <= maxLength; usedLength++) {
      if (usedLength === MIN_LENGTH_WITH_PRE_MOVES)
        starts.push(...views.flatMap(createPreMoveStarts));
      const activeStarts = maxLength <= MAX_PROOF_LENGTH ? proofStarts : starts;
      if (activeStarts.some((start) => searchStart(start, usedLength - start.preMoveCount))) break;
    }
    return bestSolution;
  };
}

import { applyMoves } from '../../cube/moves';
import { formatMoves, parseMoves } from '../../cube/notation';
import type { CubeState, Move } from '../../cube/types';
import { mergeMoves } from '../shared/moveSequences';
import { createSearchBudget } from '../shared/searchBudget';
import type { SearchBudget } from '../shared/searchBudget';
import { createThreeByThreeStage } from '../threeByThree/solver';
import type { Search, Tables } from '../types';
import { createReductionModel } from './model';
import { createNearSolvedSearch, MAX_OPTIMAL_LENGTH } from './nearSolved/search';
import { isReduced, toThreeByThree } from './reducedState';
import { createReductionSearch } from './reduction';
import { listStages } from './stages';

const CUTOFF_MS = 6000;
const NODE_LIMIT = 280_000;

/** The reduction often ends below its limit, and the 3x3 stage then takes more of the total. */
const REDUCTION_NODE_LIMIT = 240_000;
const THREE_BY_THREE_NODE_LIMIT = 150_000;

/** Enough to complete most reductions at once, so that the cutoff finds the latest one solved. */
const QUICK_THREE_BY_THREE_NODE_LIMIT = 2000;

const MAX_NEAR_SOLVED_LENGTH = 14;

export function createFourByFourSearch(tables: Tables): Search {
  const model = createReductionModel();
  const searchNearSolved = createNearSolvedSearch(model);
  const searchReductions = createReductionSearch(tables, model);
  const searchThreeByThree = createThreeByThreeStage(tables);

  /** Finds a complete solution first, and then shortens it until `budget` stops the search. */
  function solveByReduction(state: CubeState, budget: SearchBudget, targetMoveCount?: number) {
    let bestSolution: Move[] | null = null;
    const getBestLength = () => bestSolution?.length ?? Infinity;
    const isTargetMet = () => getBestLength() <= (targetMoveCount ?? 0);

    /** Replaces `bestSolution` if `reduction` leads to a shorter one. */
    function solveLastStage(
      reduction: readonly Move[],
      nodeLimit: number,
      targetLength: number,
    ): void {
      const moves = searchThreeByThree(
        toThreeByThree(applyMoves(state, reduction)),
        budget.createStageBudget(nodeLimit),
        {
          maxMoveCount: getBestLength() - 1 - reduction.length,
          targetMoveCount: targetLength - reduction.length,
        },
      );
      if (moves === null) return;
      bestSolution = mergeMoves(4, [...reduction, ...parseMoves(4, formatMoves(moves))]);
    }

    let shortestReduction: Move[] = [];
    if (!isReduced(state)) {
      searchReductions(state, budget.createStageBudget(REDUCTION_NODE_LIMIT), (reduction) => {
        shortestReduction = reduction;
        solveLastStage(reduction, QUICK_THREE_BY_THREE_NODE_LIMIT, Infinity);
        return isTargetMet();
      });
    }
    if (!budget.isCancelled() && !isTargetMet()) {
      const nodeLimit = targetMoveCount === undefined ? THREE_BY_THREE_NODE_LIMIT : Infinity;
      solveLastStage(shortestReduction, nodeLimit, targetMoveCount ?? 0);
    }
    return bestSolution;
  }

  return (state, host, { targetMoveCount } = {}) => {
    const nodeLimit = targetMoveCount === undefined ? NODE_LIMIT : Infinity;
    const budget = createSearchBudget(host, { nodeLimit, cutoffMs: CUTOFF_MS });
    // A reduced cube stays in the 3x3 stage, unless wide moves give an optimal solution.
    const maxLength = isReduced(state) ? MAX_OPTIMAL_LENGTH : MAX_NEAR_SOLVED_LENGTH;
    const moves =
      searchNearSolved(state, maxLength, () => host.isCancelled()) ??
      solveByReduction(state, budget, targetMoveCount);
    if (budget.isCancelled()) return null;
    if (moves === null) throw new Error('Expected a valid 4x4 state, found no solution');
    return { moves, stages: listStages(moves) };
  };
}

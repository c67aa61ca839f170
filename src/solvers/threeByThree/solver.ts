import { MAX_SOLUTION_LENGTH } from './pathSearch';
import { createShallowSearch, MAX_SHALLOW_LENGTH } from './shallowSearch';
import { loadSearchSpaces } from './tableLayout';
import { createTwoPhaseSearch } from './twoPhaseSearch';
import type { LengthLimits } from './twoPhaseSearch';
import { createViewReader } from './views';
import type { CubeState, Move } from '../../cube/types';
import { createSearchBudget } from '../shared/searchBudget';
import type { SearchBudget } from '../shared/searchBudget';
import type { Search, Tables } from '../types';

/** Under 0.5 s on the benchmark engine. */
const NODE_LIMIT = 75_000;
const CUTOFF_MS = 3000;

/**
 * Returns the shortest solution found before `budget` stopped the search, or `null` when none has
 * at most `maxMoveCount` moves. Calls `budget.markSolutionFound` on finding one.
 */
export type ThreeByThreeStage = (
  state: CubeState,
  budget: SearchBudget,
  limits?: Partial<LengthLimits>,
) => Move[] | null;

/** The 3x3 search under the caller's budget, as the last stage of the 4x4 needs it. */
export function createThreeByThreeStage(tables: Tables): ThreeByThreeStage {
  const spaces = loadSearchSpaces(tables);
  const readViews = createViewReader();
  const searchShallow = createShallowSearch(tables, spaces);
  const searchTwoPhase = createTwoPhaseSearch(tables, spaces);

  return (state, budget, limits = {}) => {
    const maxMoveCount = Math.min(limits.maxMoveCount ?? Infinity, MAX_SOLUTION_LENGTH);
    const views = readViews(state);
    const optimal = searchShallow(views, Math.min(maxMoveCount, MAX_SHALLOW_LENGTH), budget);
    if (optimal !== null) {
      budget.markSolutionFound();
      return optimal;
    }
    return searchTwoPhase(views, budget, {
      maxMoveCount,
      targetMoveCount: limits.targetMoveCount ?? 0,
    });
  };
}

export function createThreeByThreeSearch(tables: Tables): Search {
  const solveStage = createThreeByThreeStage(tables);
  return (state, host, options) => {
    const nodeLimit = options?.targetMoveCount === undefined ? NODE_LIMIT : Infinity;
    const budget = createSearchBudget(host, { nodeLimit, cutoffMs: CUTOFF_MS });
    const moves = solveStage(state, budget, options);
    if (budget.isCancelled()) return null;
    if (moves === null) throw new Error('Expected a valid 3x3 state, found no solution');
    return { moves, stages: [] };
  };
}

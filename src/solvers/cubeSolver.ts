import { solveWithBeginnerMethod } from './beginner/solver';
import { createFourByFourSearch } from './fourByFour/solver';
import { createThreeByThreeSearch } from './threeByThree/solver';
import { createTwoByTwoSearch } from './twoByTwo/solver';
import { assertSolves } from './verification';
import type { Search, SearchHost, SearchOptions, SearchResult, SolveMethod, Tables } from './types';
import { memoiseBySize } from '../cube/geometry';
import { isSolved } from '../cube/state';
import type { CubeSize, CubeState } from '../cube/types';

const SEARCH_FACTORIES: Record<CubeSize, (tables: Tables) => Search> = {
  2: createTwoByTwoSearch,
  3: createThreeByThreeSearch,
  4: createFourByFourSearch,
};

/** For callers that neither cancel nor show progress. */
export const UNATTENDED_HOST: SearchHost = {
  getTimeMs: Date.now,
  isCancelled: () => false,
  reportProgress: () => {},
};

export interface CubeSolver {
  /** Does the set-up that the first `fewestMoves` solve of `size` would otherwise do. */
  prepareSearch(size: CubeSize): void;
  /**
   * `state` must be valid. Returns `null` when `host` cancels the search, and throws when the
   * solution fails its replay on the cube model.
   */
  solve(
    state: CubeState,
    method: SolveMethod,
    host: SearchHost,
    options?: SearchOptions,
  ): SearchResult | null;
}

/** `getTables` is called on first use of a size, and returns every table that its search reads. */
export function createCubeSolver(getTables: (size: CubeSize) => Tables): CubeSolver {
  const getSearch = memoiseBySize((size) => SEARCH_FACTORIES[size](getTables(size)));

  const solve: CubeSolver['solve'] = (state, method, host, options) => {
    if (method === 'beginner') return solveWithBeginnerMethod(state);
    if (isSolved(state)) return { moves: [], stages: [] };
    return getSearch(state.size)(state, host, options);
  };

  return {
    prepareSearch: getSearch,
    solve(state, method, host, options) {
      const result = solve(state, method, host, options);
      if (result !== null) assertSolves(state, result.moves);
      return result;
    },
  };
}

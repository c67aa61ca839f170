import { DOWN_EDGES, MOVE_COUNT, SLICE_EDGES, UP_EDGES } from './coordinates';
import { getEdgeGroupRow, getPosition, SOLVED_CUBIES } from './cubies';
import type { Cubies } from './cubies';
import { applyPath, applyPathToRow, createPathSearch, readPath } from './pathSearch';
import type { PathVisitor } from './pathSearch';
import { CLASS_MASK } from './tableLayout';
import type { SearchSpace, SpaceName } from './tableLayout';
import type { SearchBudget } from '../shared/searchBudget';
import type { Tables } from '../types';

export const MAX_SHALLOW_LENGTH = 8;

const ALL_MOVES = (1 << MOVE_COUNT) - 1;
const EDGE_GROUPS = [UP_EDGES, DOWN_EDGES, SLICE_EDGES];

/**
 * Returns a function that finds the move indices of an optimal solution of at most `maxLength`
 * moves, or `null`. It searches the corner permutation, flip and slice, and replays each path on
 * the other coordinates.
 */
export function createShallowSearch(tables: Tables, spaces: Record<SpaceName, SearchSpace>) {
  const search = createPathSearch(tables, 'shallow', spaces.shallow, {
    moveMask: ALL_MOVES,
    minReturnLength: 0,
  });
  const edgeGroupMoves = spaces.phaseTwo.secondMoves;
  const solvedEdgeRows = EDGE_GROUPS.map((group) => getEdgeGroupRow(SOLVED_CUBIES, group));

  return (cubies: Cubies, maxLength: number, budget: SearchBudget): number[] | null => {
    const start = getPosition(tables, 'shallow', cubies);
    const twistStart = getPosition(tables, 'phaseOne', cubies);
    const edgeRows = EDGE_GROUPS.map((group) => getEdgeGroupRow(cubies, group));
    let solution: number[] | null = null;
    const acceptIfSolved: PathVisitor = (path, length) => {
      const isSolved =
        edgeRows.every(
          (row, group) =>
            applyPathToRow(edgeGroupMoves, row, path, length) === solvedEdgeRows[group],
        ) && (applyPath(spaces.phaseOne, twistStart, path, length)[0] & CLASS_MASK) === 0;
      if (isSolved) solution = readPath(path, length);
      return isSolved;
    };

    for (let length = search.findMinLength(start, maxLength); length <= maxLength; length++) {
      if (search.visitPaths(start, length, ALL_MOVES, budget, acceptIfSolved)) break;
    }
    return solution;
  };
}

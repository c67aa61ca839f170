import {
  ALL_MOVES_MASK,
  getFaceIndex,
  isPhaseTwoMove,
  listSolverMoves,
  SLICE_EDGES,
} from './coordinates';
import { getEdgeGroupRow, SOLVED_CUBIES } from './cubies';
import { applyPath, applyPathToRow, createPathSearch } from './pathSearch';
import type { Path } from './pathSearch';
import type { Variant } from './starts';
import type { SearchSpace } from './tableLayout';
import { createMoveMask } from '../shared/moveSequences';
import type { SearchBudget } from '../shared/searchBudget';
import type { Tables } from '../types';

/**
 * Returns a function that finds the move indices of a shortest phase 2 of at most `maxLength` moves
 * after a phase 1 path, or `null`. The space leaves out the order of the slice edges, so each
 * phase 2 path is replayed on it.
 */
export function createPhaseTwoSearch(tables: Tables, space: SearchSpace) {
  const moves = listSolverMoves();
  const search = createPathSearch(tables, 'phaseTwo', space, {
    moveMask: createMoveMask(moves, isPhaseTwoMove),
    minReturnLength: 0,
  });
  const otherFaceMasks = moves.map((_, previous) =>
    createMoveMask(moves, (__, index) => getFaceIndex(index) !== getFaceIndex(previous)),
  );
  const edgeGroupMoves = space.secondMoves;
  const solvedSliceRow = getEdgeGroupRow(SOLVED_CUBIES, SLICE_EDGES);

  return (
    variant: Variant,
    phaseOnePath: Path,
    phaseOneLength: number,
    maxLength: number,
    budget: SearchBudget,
  ): number[] | null => {
    const start = applyPath(space, variant.position, phaseOnePath, phaseOneLength);
    const minLength = search.findMinLength(start, maxLength);
    if (minLength > maxLength) return null;

    const sliceRow = applyPathToRow(edgeGroupMoves, variant.sliceRow, phaseOnePath, phaseOneLength);
    const firstMoveMask = phaseOneLength === 0 ? ALL_MOVES_MASK : otherFaceMasks[phaseOnePath[0]];
    const solvesSlice = (path: Path, length: number) =>
      applyPathToRow(edgeGroupMoves, sliceRow, path, length) === solvedSliceRow;
    return search.findShortestPath(start, minLength, maxLength, firstMoveMask, budget, solvesSlice);
  };
}

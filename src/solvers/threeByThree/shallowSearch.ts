import { ALL_MOVES_MASK, DOWN_EDGES, SLICE_EDGES, UP_EDGES } from './coordinates';
import { getEdgeGroupRow, getPosition, SOLVED_CUBIES } from './cubies';
import { applyPath, applyPathToRow, createPathSearch } from './pathSearch';
import type { Path, PathSearch } from './pathSearch';
import { CLASS_MASK } from './tableLayout';
import type { Position, SearchSpaces } from './tableLayout';
import type { View } from './views';
import type { Move } from '../../cube/types';
import type { SearchBudget } from '../shared/searchBudget';
import type { Tables } from '../types';

export const MAX_SHALLOW_LENGTH = 8;

const EDGE_GROUPS = [UP_EDGES, DOWN_EDGES, SLICE_EDGES];

/** Many more paths reach the phase 1 goal, so that space must prune deeper to be preferred. */
const SPACE_CHOICES = [
  { spaceName: 'phaseOne', depthPenalty: 2 },
  { spaceName: 'shallow', depthPenalty: 0 },
] as const;

/** One view of the cube in one space. A solution is a path to the goal in every projection. */
interface Projection {
  readonly view: View;
  readonly search: PathSearch;
  readonly start: Position;
  readonly minLength: number;
  readonly score: number;
}

/**
 * Returns a function that finds an optimal solution of at most `maxLength` moves, or `null`. It
 * searches the projection in which the cube is furthest from solved, which has the fewest paths,
 * and replays each path on the remaining coordinates.
 */
export function createShallowSearch(tables: Tables, spaces: SearchSpaces) {
  const searches = SPACE_CHOICES.map(({ spaceName }) =>
    createPathSearch(tables, spaceName, spaces[spaceName], {
      moveMask: ALL_MOVES_MASK,
      minReturnLength: 0,
    }),
  );
  const edgeGroupMoves = spaces.phaseTwo.secondMoves;
  const solvedEdgeRows = EDGE_GROUPS.map((group) => getEdgeGroupRow(SOLVED_CUBIES, group));

  /** Returns `null` as soon as one projection needs more than `maxLength` moves. */
  function selectProjection(views: readonly View[], maxLength: number): Projection | null {
    let selected: Projection | null = null;
    for (const view of views) {
      for (const [index, { spaceName, depthPenalty }] of SPACE_CHOICES.entries()) {
        const search = searches[index];
        const start = getPosition(tables, spaceName, view.cubies);
        const minLength = search.findMinLength(start, maxLength);
        if (minLength > maxLength) return null;
        const score = minLength - depthPenalty;
        if (selected === null || score > selected.score)
          selected = { view, search, start, minLength, score };
      }
    }
    return selected;
  }

  /** Both spaces hold the flip, so a path to either goal has solved it. */
  function createSolutionTest({ cubies }: View) {
    const edgeRows = EDGE_GROUPS.map((group) => getEdgeGroupRow(cubies, group));
    const starts = SPACE_CHOICES.map(({ spaceName }) => getPosition(tables, spaceName, cubies));
    return (path: Path, length: number) =>
      edgeRows.every(
        (row, group) => applyPathToRow(edgeGroupMoves, row, path, length) === solvedEdgeRows[group],
      ) &&
      SPACE_CHOICES.every(
        ({ spaceName }, index) =>
          (applyPath(spaces[spaceName], starts[index], path, length)[0] & CLASS_MASK) === 0,
      );
  }

  return (views: readonly View[], maxLength: number, budget: SearchBudget): Move[] | null => {
    const projection = selectProjection(views, maxLength);
    if (projection === null) return null;
    const { view, search, start, minLength } = projection;
    const isSolution = createSolutionTest(view);
    const moveIndices = search.findShortestPath(
      start,
      minLength,
      maxLength,
      ALL_MOVES_MASK,
      budget,
      isSolution,
    );
    return moveIndices && view.translateSolution(moveIndices);
  };
}

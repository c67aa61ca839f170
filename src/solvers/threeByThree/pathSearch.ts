import { listSolverMoves, MOVE_COUNT } from './coordinates';
import { getPosition, SOLVED_CUBIES } from './cubies';
import {
  CLASS_MASK,
  computeKey,
  FILTER_BIT_SHIFT,
  getFilterName,
  SYMMETRY_COORDINATE_MASK,
  SYMMETRY_MASK,
} from './tableLayout';
import type { Position, SearchSpace, SpaceName } from './tableLayout';
import { createSuccessorMasks } from '../shared/moveSequences';
import type { SearchBudget } from '../shared/searchBudget';
import type { Tables } from '../types';

export const MAX_SOLUTION_LENGTH = 22;

/** Stands in for the distances beyond the generated filters. */
const ALL_PASS_FILTER = Uint8Array.of(0x7f);

interface PathRules {
  /** The moves that a path may use. */
  readonly moveMask: number;
  /** A path that is at the goal with fewer moves left than this, but not 0, is abandoned. */
  readonly minReturnLength: number;
}

/** A reused buffer of move indices: `path[length - 1]` is the first move and `path[0]` the last. */
export type Path = readonly number[];

/** Returns true to stop the search. */
type PathVisitor = (path: Path, length: number) => boolean;

export interface PathSearch {
  /** A lower bound on the distance of `start` from the goal, or `maxLength + 1` if it is more. */
  findMinLength(start: Position, maxLength: number): number;
  /**
   * Calls `visitPath` for each canonical path of exactly `length` moves from `start` to the goal.
   * Returns true when `visitPath` or `budget` stopped the search.
   */
  visitPaths(
    start: Position,
    length: number,
    firstMoveMask: number,
    budget: SearchBudget,
    visitPath: PathVisitor,
  ): boolean;
  /** Iterative deepening. Returns `null` when no path is accepted before `budget` stops it. */
  findShortestPath(
    start: Position,
    minLength: number,
    maxLength: number,
    firstMoveMask: number,
    budget: SearchBudget,
    isAccepted: (path: Path, length: number) => boolean,
  ): number[] | null;
}

/** The depth-first search that serves all three spaces. One instance is not re-entrant. */
export function createPathSearch(
  tables: Tables,
  spaceName: SpaceName,
  space: SearchSpace,
  { moveMask, minReturnLength }: PathRules,
): PathSearch {
  const { classMoves, secondMoves, thirdMoves, secondKeys, thirdKeys } = space;
  const goalKey = computeKey(space, getPosition(tables, spaceName, SOLVED_CUBIES));
  const successorMasks = createSuccessorMasks(listSolverMoves()).map((mask) => mask & moveMask);
  const filters = Array.from(
    { length: MAX_SOLUTION_LENGTH + 1 },
    (_, distance) => tables[getFilterName(spaceName, distance)] ?? ALL_PASS_FILTER,
  );
  const indexMasks = filters.map((filter) => filter.length - 1);
  const path = filters.map(() => 0);
  let pathLength = 0;
  let spendNodes: SearchBudget['spendNodes'];
  let onPath: PathVisitor;

  /**
   * The hot loop, written out for Hermes. Invariant: `path` holds the moves from the start above
   * index `remainingLength - 1`, and `key` is `computeKey` of the three coordinates. A child is
   * visited only when its bit is set in the filter of its remaining length: byte `key & indexMask`,
   * bit `key >> FILTER_BIT_SHIFT`. A filter has false positives but no false negatives.
   */
  function visitNode(
    classEntry: number,
    secondRow: number,
    thirdRow: number,
    key: number,
    remainingLength: number,
    allowedMoves: number,
  ): boolean {
    if (key === goalKey && (classEntry & CLASS_MASK) === 0) {
      if (remainingLength === 0) return onPath(path, pathLength);
      if (remainingLength < minReturnLength) return false;
    }
    if (remainingLength === 0) return false;
    if (spendNodes(1)) return true;

    const childLength = remainingLength - 1;
    const filter = filters[childLength];
    const indexMask = indexMasks[childLength];
    const classRow = (classEntry & SYMMETRY_COORDINATE_MASK) * MOVE_COUNT;
    for (let move = 0, moves = allowedMoves; moves !== 0; move++, moves >>= 1) {
      if ((moves & 1) === 0) continue;
      const entry = classMoves[classRow + move];
      const second = secondMoves[secondRow + move];
      const third = thirdMoves[thirdRow + move];
      const symmetry = entry & SYMMETRY_MASK;
      const childKey = entry ^ secondKeys[second + symmetry] ^ thirdKeys[third + symmetry];
      if ((filter[childKey & indexMask] & (childKey >> FILTER_BIT_SHIFT)) === 0) continue;
      path[childLength] = move;
      if (visitNode(entry, second, third, childKey, childLength, successorMasks[move])) return true;
    }
    return false;
  }

  const findMinLength: PathSearch['findMinLength'] = (start, maxLength) => {
    const key = computeKey(space, start);
    const filterBit = key >> FILTER_BIT_SHIFT;
    let length = maxLength;
    while (length >= 0 && (filters[length][key & indexMasks[length]] & filterBit) !== 0) length--;
    return length + 1;
  };

  const visitPaths: PathSearch['visitPaths'] = (
    start,
    length,
    firstMoveMask,
    budget,
    visitPath,
  ) => {
    pathLength = length;
    spendNodes = budget.spendNodes;
    onPath = visitPath;
    const key = computeKey(space, start);
    return visitNode(start[0], start[1], start[2], key, length, firstMoveMask & moveMask);
  };

  return {
    findMinLength,
    visitPaths,
    findShortestPath(start, minLength, maxLength, firstMoveMask, budget, isAccepted) {
      let moveIndices: number[] | null = null;
      const keepIfAccepted: PathVisitor = (_, length) => {
        if (isAccepted(path, length)) moveIndices = readPath(path, length);
        return moveIndices !== null;
      };
      for (let length = minLength; length <= maxLength; length++) {
        if (visitPaths(start, length, firstMoveMask, budget, keepIfAccepted)) break;
      }
      return moveIndices;
    },
  };
}

export function applyPathToRow(
  moveTable: Int32Array,
  row: number,
  path: Path,
  length: number,
): number {
  let result = row;
  for (let index = length - 1; index >= 0; index--) result = moveTable[result + path[index]];
  return result;
}

export function applyPath(
  space: SearchSpace,
  start: Position,
  path: Path,
  length: number,
): Position {
  const { classMoves, secondMoves, thirdMoves } = space;
  let classEntry = start[0];
  let secondRow = start[1];
  let thirdRow = start[2];
  for (let index = length - 1; index >= 0; index--) {
    const move = path[index];
    classEntry = classMoves[(classEntry & SYMMETRY_COORDINATE_MASK) * MOVE_COUNT + move];
    secondRow = secondMoves[secondRow + move];
    thirdRow = thirdMoves[thirdRow + move];
  }
  return [classEntry, secondRow, thirdRow];
}

/** A copy of the move indices, first move first. */
export function readPath(path: Path, length: number): number[] {
  return path.slice(0, length).reverse();
}

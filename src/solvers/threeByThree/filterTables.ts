import { MOVE_COUNT } from './coordinates';
import {
  CLASS_MASK,
  computeKey,
  EMPTY_FILTER_BYTE,
  FILTER_BIT_SHIFT,
  SYMMETRY_COORDINATE_MASK,
  SYMMETRY_COUNT,
  SYMMETRY_MASK,
} from './tableLayout';
import type { Position, SearchSpace } from './tableLayout';
import type { SymmetryClasses } from '../shared/symmetry';

interface FilterSpecification {
  readonly space: SearchSpace;
  readonly goal: Position;
  readonly moveIndices: readonly number[];
  readonly stabilisers: SymmetryClasses['stabilisers'];
  readonly symmetryProducts: ArrayLike<number>;
  /** The base-2 logarithm of the byte count of the filter for each distance, from 0. */
  readonly indexBitCounts: readonly number[];
}

/**
 * For each distance, a one-hash Bloom filter of the positions within that distance of the goal.
 * The breadth-first search keeps one position of each set of conjugates.
 */
export function buildDistanceFilters(specification: FilterSpecification): Uint8Array[] {
  const { space, goal, moveIndices, stabilisers, symmetryProducts, indexBitCounts } = specification;
  const filters = indexBitCounts.map((bitCount) =>
    new Uint8Array(2 ** bitCount).fill(EMPTY_FILTER_BYTE),
  );
  const lastDistance = filters.length - 1;
  const visitedKeysByClass = stabilisers.map(() => new Set<number>());
  let frontier: Position[] = [];

  function visitPosition(position: Position, distance: number) {
    const [classEntry, secondRow, thirdRow] = position;
    const classIndex = (classEntry & CLASS_MASK) / SYMMETRY_COUNT;
    const visitedKeys = visitedKeysByClass[classIndex];
    if (distance < lastDistance) {
      if (visitedKeys.has(computeKey(space, position))) return;
      frontier.push(position);
    }
    // Several symmetries lead to a symmetric representative, and the search may hold any of them.
    for (const stabiliser of stabilisers[classIndex]) {
      const symmetry = symmetryProducts[(classEntry & SYMMETRY_MASK) * SYMMETRY_COUNT + stabiliser];
      const key = computeKey(space, [
        (classEntry & ~SYMMETRY_MASK) | symmetry,
        secondRow,
        thirdRow,
      ]);
      if (distance < lastDistance) visitedKeys.add(key);
      for (let level = distance; level <= lastDistance; level++) {
        filters[level][key & (filters[level].length - 1)] |= key >> FILTER_BIT_SHIFT;
      }
    }
  }

  visitPosition(goal, 0);
  for (let distance = 1; distance <= lastDistance; distance++) {
    const parents = frontier;
    frontier = [];
    for (const [classEntry, secondRow, thirdRow] of parents) {
      const classRow = (classEntry & SYMMETRY_COORDINATE_MASK) * MOVE_COUNT;
      for (const move of moveIndices) {
        visitPosition(
          [
            space.classMoves[classRow + move],
            space.secondMoves[secondRow + move],
            space.thirdMoves[thirdRow + move],
          ],
          distance,
        );
      }
    }
  }
  return filters;
}

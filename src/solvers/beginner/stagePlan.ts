import { createRange, memoiseBySize } from '../../cube/geometry';
import { getSequencePermutation } from '../../cube/moves';
import type { Permutation } from '../../cube/moves';
import { parseMoves } from '../../cube/notation';
import type { Slot } from '../../cube/pieces';
import type { CubeSize, Move } from '../../cube/types';
import type { AlgorithmId } from '../types';
import { listGoalSlots } from './goals';
import { ALGORITHMS, getStageDefinitions } from './method';
import type { StageDefinition } from './method';
import { computeDistances } from './search';
import type { Operator } from './search';

/**
 * `destinations` is relative to the cube as entered. The `y` rotations that bring `side` to the
 * front are left to the caller, so that the goals of a search never move.
 */
export interface StageOperator extends Operator {
  readonly moves: readonly Move[];
  /** Absent for a set-up move. `side` counts `y` quarter turns from the cube as entered. */
  readonly algorithm?: { readonly id: AlgorithmId; readonly side: number };
}

export interface GoalPiece {
  /** Where the piece is when solved. The search follows the facelet that belongs at `slot[0]`. */
  readonly slot: Slot;
  readonly distances: readonly number[];
}

/** A stage definition, prepared for the search. */
export interface StagePlan {
  readonly definition: StageDefinition;
  /** All operators, for each side in front. Those that need no rotation come first. */
  readonly operatorsBySide: readonly (readonly StageOperator[])[];
  readonly pieces: readonly GoalPiece[];
}

const ROTATIONS = ['', 'y', 'y2', "y'"];
export const SIDE_COUNT = ROTATIONS.length;

/** No move or one `y` move, to bring side `to` to the front when side `from` is there. */
export function getRotation(size: CubeSize, from: number, to: number): Move[] {
  return parseMoves(size, ROTATIONS[(to - from + SIDE_COUNT) % SIDE_COUNT]);
}

function invertPermutation(permutation: Permutation): number[] {
  const inverse = permutation.slice();
  permutation.forEach((source, destination) => (inverse[source] = destination));
  return inverse;
}

function createOperator(size: CubeSize, notation: string, side: number): StageOperator {
  const moves = parseMoves(size, notation);
  const steps = [...getRotation(size, 0, side), ...moves, ...getRotation(size, side, 0)];
  const destinations = invertPermutation(getSequencePermutation(size, steps));
  return { moves, moveCount: moves.length, destinations };
}

function createStagePlan(size: CubeSize, definition: StageDefinition): StagePlan {
  const setUpOperators = definition.setUpFaces.split('').flatMap((setUpFace) =>
    ['', "'", '2'].map((suffix) => ({
      ...createOperator(size, setUpFace + suffix, 0),
      setUpFace,
    })),
  );
  const algorithmOperators = createRange(SIDE_COUNT).map((side) =>
    definition.algorithmIds.map((id) => ({
      ...createOperator(size, ALGORITHMS[id], side),
      algorithm: { id, side },
    })),
  );
  const operatorsBySide = algorithmOperators.map((frontOperators) => [
    ...frontOperators,
    ...setUpOperators,
    ...algorithmOperators.filter((operators) => operators !== frontOperators).flat(),
  ]);

  const slots = listGoalSlots(size, definition.goal);
  const firstIndices = slots.map(([index]) => index);
  const pieces = slots.map((slot) => {
    const goalIndices = definition.goal.condition === 'solved' ? [slot[0]] : firstIndices;
    return { slot, distances: computeDistances(operatorsBySide[0], goalIndices) };
  });
  return { definition, operatorsBySide, pieces };
}

export const getStagePlans = memoiseBySize((size): readonly StagePlan[] =>
  getStageDefinitions(size).map((definition) => createStagePlan(size, definition)),
);

import { createRange, getFaceletCount, getFaceletLocations } from '../../cube/geometry';
import { getSequencePermutation } from '../../cube/moves';
import { getPieceSlots } from '../../cube/pieces';
import type { Slot } from '../../cube/pieces';
import type { CubeSize, CubeState, Move, PartialCubeState } from '../../cube/types';
import type { StageId } from '../types';
import { getStageDefinitions } from './method';
import type { StageGoal } from './method';

const LAYER_HEIGHT_SIGNS = { bottom: -1, middle: 0, top: 1 };

/** The slots that `goal` concerns. The first facelet of a top slot is on U. */
export function listGoalSlots(size: CubeSize, { pieceType, layer }: StageGoal): Slot[] {
  const locations = getFaceletLocations(size);
  return getPieceSlots(size)[pieceType].filter(([index]) => {
    const [, height] = locations[index].position;
    return Math.sign(height) === LAYER_HEIGHT_SIGNS[layer];
  });
}

/** Throws when the beginner method of `size` has no stage `stageId`. */
function listGoalsUpTo(size: CubeSize, stageId: StageId): StageGoal[] {
  const stages = getStageDefinitions(size);
  const stageIndex = stages.findIndex(({ id }) => id === stageId);
  if (stageIndex === -1) throw new Error(`No beginner stage "${stageId}" for size ${size}`);
  return stages.slice(0, stageIndex + 1).map(({ goal }) => goal);
}

/**
 * The facelets that show their face's final colour once the stage is complete, ascending. They
 * include the centres and the goals of earlier stages, and a `y` rotation maps them onto themselves.
 */
export function getStageGoal(size: CubeSize, stageId: StageId): number[] {
  const indices = new Set(getPieceSlots(size).centres);
  for (const goal of listGoalsUpTo(size, stageId)) {
    for (const slot of listGoalSlots(size, goal)) {
      const fixedFacelets = goal.condition === 'solved' ? slot : [slot[0]];
      fixedFacelets.forEach((index) => indices.add(index));
    }
  }
  return createRange(getFaceletCount(size)).filter((index) => indices.has(index));
}

/**
 * The result of a stage, with the facelets that do not matter yet left empty. `solvedState` is the
 * cube after the whole solution, so its D face has the colour of the first layer.
 */
export function getStagePicture(solvedState: CubeState, stageId: StageId): PartialCubeState {
  const { size, facelets } = solvedState;
  const goal = new Set(getStageGoal(size, stageId));
  return { size, facelets: facelets.map((colour, index) => (goal.has(index) ? colour : null)) };
}

/**
 * The current indices, ascending, of the facelets that make up the stage's goal. `remainingMoves`
 * are the steps of the solution that are still to be played, rotations included.
 */
export function getRelevantFacelets(
  size: CubeSize,
  stageId: StageId,
  remainingMoves: readonly Move[],
): number[] {
  const currentIndexByFinalIndex = getSequencePermutation(size, remainingMoves);
  return getStageGoal(size, stageId)
    .map((finalIndex) => currentIndexByFinalIndex[finalIndex])
    .sort((a, b) => a - b);
}

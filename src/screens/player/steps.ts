import { invertMoves } from '../../cube/moves';
import type { Move } from '../../cube/types';
import { BEGINNER_STAGE_IDS } from '../../solvers/types';
import type { AlgorithmId, BeginnerStageId, StageId, StepGroup } from '../../solvers/types';
import type { Solution } from '../../stores/types';

/** The steps from `startIndex` up to, and excluding, `endIndex`. */
export interface StepRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

export interface StageRange extends StepRange {
  readonly id: StageId;
}

export type GroupRange = StepRange & StepGroup;

/** The moves that take the cube from one step to another, in either direction. */
export function getMovesBetween(
  { size, moves }: Solution,
  fromIndex: number,
  toIndex: number,
): Move[] {
  return fromIndex <= toIndex
    ? moves.slice(fromIndex, toIndex)
    : invertMoves(size, moves.slice(toIndex, fromIndex));
}

function addRanges<Item extends { stepCount: number }>(
  items: readonly Item[],
): (Item & StepRange)[] {
  let endIndex = 0;
  return items.map((item) => {
    const startIndex = endIndex;
    endIndex += item.stepCount;
    return { ...item, startIndex, endIndex };
  });
}

export function listStageRanges({ stages }: Solution): StageRange[] {
  return addRanges(
    stages.map(({ id, groups }) => ({
      id,
      stepCount: groups.reduce((sum, { stepCount }) => sum + stepCount, 0),
    })),
  );
}

export function listGroupRanges({ stages }: Solution): GroupRange[] {
  return addRanges(stages.flatMap(({ groups }) => groups));
}

export function containsStep({ startIndex, endIndex }: StepRange, stepIndex: number): boolean {
  return startIndex <= stepIndex && stepIndex < endIndex;
}

/** One item of the move strip: a whole algorithm, or one other step. */
export interface StripSegment extends StepRange {
  readonly algorithmId?: AlgorithmId;
}

export function listStripSegments(solution: Solution): StripSegment[] {
  const algorithms = listGroupRanges(solution).filter(({ algorithmId }) => algorithmId);
  const segments: StripSegment[] = [];
  for (let startIndex = 0; startIndex < solution.moves.length;) {
    const algorithm = algorithms.find((range) => range.startIndex === startIndex);
    const endIndex = algorithm?.endIndex ?? startIndex + 1;
    segments.push({ startIndex, endIndex, algorithmId: algorithm?.algorithmId });
    startIndex = endIndex;
  }
  return segments;
}

export function isBeginnerStageId(id: StageId): id is BeginnerStageId {
  return BEGINNER_STAGE_IDS.some((beginnerId) => beginnerId === id);
}

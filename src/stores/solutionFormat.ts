import * as v from 'valibot';

import { CountSchema, decodeWith } from './persistence/schemas';
import type { Solution } from './types';
import { formatMoves, parseMoves } from '../cube/notation';
import { formatFacelets, parseState } from '../cube/state';
import {
  ALGORITHM_IDS,
  BEGINNER_STAGE_IDS,
  REDUCTION_STAGE_IDS,
  SOLVE_METHODS,
} from '../solvers/types';
import type { Stage, StepGroup } from '../solvers/types';

const StepGroupSchema = v.pipe(
  v.tuple([CountSchema, v.nullable(v.picklist(ALGORITHM_IDS)), v.nullable(v.string())]),
  v.transform(([stepCount, algorithmId, targetPiece]): StepGroup => ({
    stepCount,
    algorithmId: algorithmId ?? undefined,
    targetPiece: targetPiece ?? undefined,
  })),
);

const StageSchema = v.object({
  id: v.picklist([...REDUCTION_STAGE_IDS, ...BEGINNER_STAGE_IDS]),
  groups: v.array(StepGroupSchema),
});

function countSteps(stages: readonly Stage[]): number {
  return stages.flatMap(({ groups }) => groups).reduce((sum, group) => sum + group.stepCount, 0);
}

/** Decodes the output of `encodeSolution`. */
export const SolutionSchema = v.pipe(
  v.object({
    id: v.string(),
    start: v.string(),
    moves: v.string(),
    method: v.picklist(SOLVE_METHODS),
    stages: v.array(StageSchema),
    computeMs: v.number(),
    createdAt: v.string(),
  }),
  decodeWith((stored): Solution => {
    const start = parseState(stored.start);
    return { ...stored, size: start.size, start, moves: parseMoves(start.size, stored.moves) };
  }),
  v.check(({ stages, moves }) => stages.length === 0 || countSteps(stages) === moves.length),
);

export function encodeSolution(solution: Solution): v.InferInput<typeof SolutionSchema> {
  const { id, start, moves, method, stages, computeMs, createdAt } = solution;
  return {
    id,
    start: formatFacelets(start),
    moves: formatMoves(moves),
    method,
    stages: stages.map((stage) => ({
      id: stage.id,
      groups: stage.groups.map(({ stepCount, algorithmId, targetPiece }) => [
        stepCount,
        algorithmId ?? null,
        targetPiece ?? null,
      ]),
    })),
    computeMs,
    createdAt,
  };
}

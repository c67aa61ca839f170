/** Runs under Hermes for `scripts/timings/beginner.ts`. */
import { countMoves } from '../../../src/cube/moves';
import type { CubeState } from '../../../src/cube/types';
import { solveWithBeginnerMethod } from '../../../src/solvers/beginner/solver';
import { getInput, printRecord } from '../../lib/hermesGlobals';

export interface BeginnerRecord {
  readonly elapsedMs: number;
  readonly moveCount: number;
  readonly rotationCount: number;
}

for (const state of getInput<CubeState[]>()) {
  const startMs = Date.now();
  const { moves } = solveWithBeginnerMethod(state);
  const elapsedMs = Date.now() - startMs;
  const moveCount = countMoves(state.size, moves);
  const record: BeginnerRecord = { elapsedMs, moveCount, rotationCount: moves.length - moveCount };
  printRecord(record);
}

import * as v from 'valibot';

import { createPersistedStore } from './persistence/createPersistedStore';
import type { StoredFormat } from './persistence/createPersistedStore';
import type { Database } from './persistence/database';
import { CountSchema } from './persistence/schemas';
import { encodeSolution, SolutionSchema } from './solutionFormat';
import type { ActiveSolve } from './types';

export interface PlayerState {
  activeSolve: ActiveSolve | null;
  setActiveSolve(activeSolve: ActiveSolve | null): void;
}

const ActiveSolveSchema = v.pipe(
  v.object({ solution: SolutionSchema, stepIndex: CountSchema }),
  v.check(({ solution, stepIndex }) => stepIndex <= solution.moves.length),
);

const PLAYER_FORMAT: StoredFormat<PlayerState> = {
  name: 'player',
  schema: v.object({ activeSolve: v.nullable(ActiveSolveSchema) }),
  encode: ({ activeSolve }) => ({
    activeSolve: activeSolve && { ...activeSolve, solution: encodeSolution(activeSolve.solution) },
  }),
};

export function createPlayerStore(database: Database) {
  return createPersistedStore(database, PLAYER_FORMAT, (set) => ({
    activeSolve: null,
    setActiveSolve: (activeSolve) => void set({ activeSolve }),
  }));
}

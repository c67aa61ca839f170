import * as v from 'valibot';

import type { HistoryStore } from './history/historyStore';
import { createPersistedStore } from './persistence/createPersistedStore';
import type { StoredFormat } from './persistence/createPersistedStore';
import type { Database } from './persistence/database';
import { CountSchema, decodeWith, SizeSchema } from './persistence/schemas';
import { addTurns, addUndoTurn, createRun, createSession, getRunStatus } from './practiceRun';
import type { PracticeRun } from './practiceRun';
import { applyMoves } from '../cube/moves';
import { formatMoves, parseMoves } from '../cube/notation';
import { createScramble } from '../cube/scramble';
import { createSolvedState } from '../cube/state';
import type { CubeSize, Move } from '../cube/types';

export interface PracticeState {
  run: PracticeRun;
  /** Abandons the run unsaved, and starts free play on a solved cube. */
  resetCube(size: CubeSize): void;
  /** Abandons the run unsaved, and starts another. `runId` becomes the id of its session. */
  scrambleCube(runId: string): void;
  applyTurn(move: Move): void;
  undoTurn(): void;
  markAssisted(): void;
  /** For the Player's steps in Help. They are ignored once the run is solved. */
  applyHelpMoves(moves: readonly Move[]): void;
}

const DEFAULT_SIZE = 3;

const RunSchema = v.pipe(
  v.object({
    id: v.string(),
    size: SizeSchema,
    scramble: v.string(),
    turns: v.string(),
    undoStack: v.string(),
    isAssisted: v.boolean(),
    startedAtMs: v.nullable(CountSchema),
    endedAtMs: v.nullable(CountSchema),
  }),
  decodeWith(({ size, ...stored }): PracticeRun => {
    const scramble = parseMoves(size, stored.scramble);
    const turns = parseMoves(size, stored.turns);
    const undoStack = parseMoves(size, stored.undoStack);
    const cube = applyMoves(createSolvedState(size), [...scramble, ...turns]);
    return { ...stored, scramble, turns, undoStack, cube };
  }),
);

const PRACTICE_FORMAT: StoredFormat<PracticeState> = {
  name: 'practice',
  schema: v.object({ run: RunSchema }),
  encode: ({ run: { cube, scramble, turns, undoStack, ...rest } }) => ({
    run: {
      ...rest,
      size: cube.size,
      scramble: formatMoves(scramble),
      turns: formatMoves(turns),
      undoStack: formatMoves(undoStack),
    },
  }),
};

export function createPracticeStore(database: Database, history: HistoryStore) {
  return createPersistedStore(database, PRACTICE_FORMAT, (set, get) => {
    function updateRun(getNextRun: (run: PracticeRun) => PracticeRun) {
      if (getRunStatus(get().run) === 'solved') return;
      const run = getNextRun(get().run);
      const session = createSession(run);
      // History is written first, so that a stop between the two writes keeps the session.
      if (session !== null) history.getState().addSession(session);
      set({ run });
    }

    return {
      run: createRun('', DEFAULT_SIZE, []),
      resetCube: (size) => void set({ run: createRun('', size, []) }),
      scrambleCube(runId) {
        const { size } = get().run.cube;
        set({ run: createRun(runId, size, createScramble(size)) });
      },
      applyTurn: (move) => updateRun((run) => addTurns(run, [move], Date.now())),
      undoTurn: () => updateRun((run) => addUndoTurn(run, Date.now())),
      markAssisted: () => updateRun((run) => ({ ...run, isAssisted: true })),
      applyHelpMoves: (moves) =>
        updateRun((run) => addTurns({ ...run, isAssisted: true }, moves, Date.now())),
    };
  });
}

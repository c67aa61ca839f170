import type { SavedSession } from './types';
import { applyMoves, countMoves, invertMove } from '../cube/moves';
import { createSolvedState, isSolved } from '../cube/state';
import type { CubeSize, CubeState, Move } from '../cube/types';

/** The practice cube and its attempt. An abandoned run is replaced, so it has no status. */
export interface PracticeRun {
  readonly id: string;
  /** Empty in free play, which has no timer and is not saved. */
  readonly scramble: readonly Move[];
  /** Every turn after the scramble, with undo turns and whole-cube rotations. */
  readonly turns: readonly Move[];
  /** The turns that Undo can still reverse, oldest first. */
  readonly undoStack: readonly Move[];
  readonly cube: CubeState;
  readonly isAssisted: boolean;
  readonly startedAtMs: number | null;
  readonly endedAtMs: number | null;
}

export type RunStatus = 'idle' | 'scrambled' | 'running' | 'solved';

export function createRun(id: string, size: CubeSize, scramble: readonly Move[]): PracticeRun {
  return {
    id,
    scramble,
    turns: [],
    undoStack: [],
    cube: applyMoves(createSolvedState(size), scramble),
    isAssisted: false,
    startedAtMs: null,
    endedAtMs: null,
  };
}

export function getRunStatus({ scramble, startedAtMs, endedAtMs }: PracticeRun): RunStatus {
  if (scramble.length === 0) return 'idle';
  if (startedAtMs === null) return 'scrambled';
  return endedAtMs === null ? 'running' : 'solved';
}

export function getMoveCount({ cube, turns }: PracticeRun): number {
  return countMoves(cube.size, turns);
}

/** Never negative, even when the system clock was set back during the run. */
export function getElapsedMs({ startedAtMs, endedAtMs }: PracticeRun, nowMs: number): number {
  return startedAtMs === null ? 0 : Math.max(0, (endedAtMs ?? nowMs) - startedAtMs);
}

/** The move that Undo would play, or `null`. */
export function getUndoMove(run: PracticeRun): Move | null {
  const { cube, undoStack } = run;
  if (undoStack.length === 0 || getRunStatus(run) === 'solved') return null;
  return invertMove(cube.size, undoStack[undoStack.length - 1]);
}

/** Starts and stops the timer as needed. A solved run is final, and is returned unchanged. */
export function addTurns(run: PracticeRun, moves: readonly Move[], nowMs: number): PracticeRun {
  const status = getRunStatus(run);
  if (status === 'solved') return run;
  const cube = applyMoves(run.cube, moves);
  const isFirstTurn = status === 'scrambled' && countMoves(cube.size, moves) > 0;
  return {
    ...run,
    cube,
    turns: [...run.turns, ...moves],
    undoStack: [...run.undoStack, ...moves],
    startedAtMs: isFirstTurn ? nowMs : run.startedAtMs,
    endedAtMs: status !== 'idle' && isSolved(cube) ? nowMs : null,
  };
}

export function addUndoTurn(run: PracticeRun, nowMs: number): PracticeRun {
  const move = getUndoMove(run);
  if (move === null) return run;
  return { ...addTurns(run, [move], nowMs), undoStack: run.undoStack.slice(0, -1) };
}

/** The History record of a solved run, or `null` for any other run. */
export function createSession(run: PracticeRun): SavedSession | null {
  const { id, cube, scramble, turns, isAssisted, startedAtMs, endedAtMs } = run;
  if (startedAtMs === null || endedAtMs === null) return null;
  const elapsedMs = getElapsedMs(run, endedAtMs);
  return {
    id,
    size: cube.size,
    scramble,
    turns,
    moveCount: getMoveCount(run),
    elapsedMs,
    assisted: isAssisted,
    startedAt: new Date(endedAtMs - elapsedMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
  };
}

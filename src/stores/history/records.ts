import * as v from 'valibot';

import { applyMoves, countMoves } from '../../cube/moves';
import { formatMoves, parseMoves } from '../../cube/notation';
import { createSolvedState } from '../../cube/state';
import { CountSchema, decodeWith, SizeSchema } from '../persistence/schemas';
import { encodeSolution, SolutionSchema } from '../solutionFormat';
import { MAX_TITLE_LENGTH } from '../types';
import type { SavedSession, Solution } from '../types';

/** `Date` is invalid above this value. */
const MAX_TIMESTAMP_MS = 8.64e15;

const COMMON_ENTRIES = {
  id: v.string(),
  size: SizeSchema,
  moveCount: CountSchema,
  createdAtMs: v.pipe(v.number(), v.maxValue(MAX_TIMESTAMP_MS), v.minValue(0)),
};

/** `createdAtMs` is the end of the session. */
export const SessionRecordSchema = v.object({
  ...COMMON_ENTRIES,
  elapsedMs: v.pipe(v.number(), v.finite()),
  assisted: v.boolean(),
  scramble: v.string(),
  turns: v.string(),
});

/** `id` is the solution's id. `decodeReplay` validates `solution`. */
export const SolveRecordSchema = v.object({
  ...COMMON_ENTRIES,
  title: v.string(),
  solution: v.unknown(),
});

export type SessionRecord = v.InferOutput<typeof SessionRecordSchema>;
export type SolveRecord = v.InferOutput<typeof SolveRecordSchema>;

/** A record has the same form in memory as in storage, so loading parses no moves or states. */
export type HistoryRecord = SessionRecord | SolveRecord;

export const isSession = (record: HistoryRecord): record is SessionRecord => 'turns' in record;
export const isSolve = (record: HistoryRecord): record is SolveRecord => !isSession(record);

export function createSessionRecord(session: SavedSession): SessionRecord {
  const { id, size, moveCount, endedAt, elapsedMs, assisted, scramble, turns } = session;
  return {
    id,
    size,
    moveCount,
    createdAtMs: Date.parse(endedAt),
    elapsedMs,
    assisted,
    scramble: formatMoves(scramble),
    turns: formatMoves(turns),
  };
}

export function createSolveRecord(
  solution: Solution,
  title: string,
  createdAtMs: number,
): SolveRecord {
  return {
    id: solution.id,
    size: solution.size,
    moveCount: countMoves(solution.size, solution.moves),
    createdAtMs,
    title: Array.from(title).slice(0, MAX_TITLE_LENGTH).join(''),
    solution: encodeSolution(solution),
  };
}

const SessionReplaySchema = v.pipe(
  SessionRecordSchema,
  decodeWith(({ id, size, scramble, turns, createdAtMs }): Solution => ({
    id,
    size,
    start: applyMoves(createSolvedState(size), parseMoves(size, scramble)),
    moves: parseMoves(size, turns),
    method: 'fewestMoves',
    stages: [],
    computeMs: 0,
    createdAt: new Date(createdAtMs).toISOString(),
  })),
);

/** The record's start state and moves, or null when they are corrupt. */
export function decodeReplay(record: HistoryRecord): Solution | null {
  const result = isSession(record)
    ? v.safeParse(SessionReplaySchema, record)
    : v.safeParse(SolutionSchema, record.solution);
  return result.success ? result.output : null;
}

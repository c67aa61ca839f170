import { createSeededRandom, pickInteger } from './random';
import { createRange } from '../../src/cube/geometry';
import { applyMoves, invertMoves } from '../../src/cube/moves';
import { createRandomMoves, createScramble } from '../../src/cube/scramble';
import { createSolvedState } from '../../src/cube/state';
import { CUBE_SIZES } from '../../src/cube/types';
import type { CubeSize } from '../../src/cube/types';
import { createStores } from '../../src/stores/createStores';
import { createHistoryStorage } from '../../src/stores/history/historyStorage';
import { createSessionRecord, createSolveRecord } from '../../src/stores/history/records';
import type { HistoryRecord } from '../../src/stores/history/records';
import { createDatabase } from '../../src/stores/persistence/database';
import type { SavedSession, Solution } from '../../src/stores/types';
import type { KeyValueStorage } from '../../src/platform/services';

const FIRST_TIME_MS = Date.UTC(2026, 0, 1, 12);
const MINUTE_MS = 60_000;

/** Detour moves and their inverse lengthen a session to a typical move count. */
const DETOUR_LENGTHS = { 2: 10, 3: 25, 4: 60 };

/** A session whose turns solve its scramble. A higher `index` is newer. */
export function createSession(index: number, overrides: Partial<SavedSession> = {}): SavedSession {
  const random = createSeededRandom(index);
  const { size = 3 } = overrides;
  const scramble = createScramble(size, random);
  const detour = createRandomMoves(size, 1 + pickInteger(2 * DETOUR_LENGTHS[size], random), random);
  const turns = [...detour, ...invertMoves(size, [...scramble, ...detour])];
  const endedAtMs = FIRST_TIME_MS + index * MINUTE_MS;
  const elapsedMs = 20_000 + pickInteger(30_000, random);
  return {
    id: `session-${index}`,
    size,
    scramble,
    turns,
    moveCount: turns.length,
    elapsedMs,
    assisted: false,
    startedAt: new Date(endedAtMs - elapsedMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    ...overrides,
  };
}

export function createSolution(index: number, size: CubeSize = 3): Solution {
  const scramble = createScramble(size, createSeededRandom(index));
  return {
    id: `solution-${index}`,
    size,
    start: applyMoves(createSolvedState(size), scramble),
    moves: invertMoves(size, scramble),
    method: 'fewestMoves',
    stages: [],
    computeMs: 12,
    createdAt: new Date(FIRST_TIME_MS).toISOString(),
  };
}

const TEMPLATE_COUNT = 30;

/** Records of all sizes, newest first. Their moves repeat, which keeps a large history quick. */
export function createRecords(sessionCount: number, solveCount: number): HistoryRecord[] {
  const templates = createRange(TEMPLATE_COUNT).map((index) => {
    const size = CUBE_SIZES[index % CUBE_SIZES.length];
    return {
      session: createSessionRecord(createSession(index, { size })),
      solve: createSolveRecord(createSolution(index, size), `Cube ${index}`, 0),
    };
  });
  const repeatTemplate = (kind: 'session' | 'solve', count: number, offsetMs: number) =>
    createRange(count).map((index) => ({
      ...templates[index % TEMPLATE_COUNT][kind],
      id: `${kind}-${String(index).padStart(28, '0')}`,
      createdAtMs: FIRST_TIME_MS - index * 30 * MINUTE_MS - offsetMs,
    }));
  return [
    ...repeatTemplate('session', sessionCount, MINUTE_MS),
    ...repeatTemplate('solve', solveCount, 2 * MINUTE_MS),
  ].sort((first, second) => second.createdAtMs - first.createdAtMs);
}

/** Starts the stores as the app does, and waits until all of them are loaded. */
export async function loadStores(storage: KeyValueStorage) {
  const stores = createStores(storage);
  await stores.historyLoaded;
  return stores;
}

/** Writes `records` to a `storage` without history, faster than one store action each. */
export async function writeRecords(storage: KeyValueStorage, records: readonly HistoryRecord[]) {
  const database = createDatabase(storage, () => {
    throw new Error(`Failed to write ${records.length} records`);
  });
  createHistoryStorage(database).setItem('history', { state: { records } });
  await database.flush();
}

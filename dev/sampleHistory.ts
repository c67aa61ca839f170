import { createRange } from '../src/cube/geometry';
import type { CubeSize } from '../src/cube/types';
import { createSessionRecord, createSolveRecord } from '../src/stores/history/records';
import type { HistoryRecord } from '../src/stores/history/records';
import { createSession, createSolution } from '../test/support/history';
import { createSeededRandom } from '../test/support/random';

const HOUR_MS = 3_600_000;
const SESSION_COUNT = 40;
const SIZE_CYCLE: readonly CubeSize[] = [3, 4, 3, 2, 3, 3, 2, 3];
const BASE_TIMES_MS = { 2: 21_000, 3: 48_000, 4: 215_000 };
const SOLVE_TITLES = ['Desk cube', 'The old cube from the attic, second try', 'Pocket cube'];

/** Sessions whose times improve over two weeks, and a few saved solves. */
export function createSampleRecords(): HistoryRecord[] {
  const random = createSeededRandom(1);
  const getTimeMs = (index: number) => Date.now() - Math.round(index ** 1.7 * 0.7 * HOUR_MS);
  const sessions = createRange(SESSION_COUNT).map((index) => {
    const size = SIZE_CYCLE[index % SIZE_CYCLE.length];
    const timeFactor = index === 0 ? 0.98 : 1 + index / SESSION_COUNT + random() * 0.3;
    const session = createSession(index, {
      size,
      assisted: index % 12 === 1,
      elapsedMs: Math.round(BASE_TIMES_MS[size] * timeFactor),
      endedAt: new Date(getTimeMs(index)).toISOString(),
    });
    return createSessionRecord(session);
  });
  const solves = SOLVE_TITLES.map((title, index) =>
    createSolveRecord(
      createSolution(100 + index, index === 2 ? 2 : 3),
      title,
      getTimeMs(3 * index + 0.5),
    ),
  );
  return [...sessions, ...solves];
}

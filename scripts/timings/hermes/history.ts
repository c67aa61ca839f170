import { CUBE_SIZES } from '../../../src/cube/types';
import { createStores } from '../../../src/stores/createStores';
import {
  computeAverageMs,
  findBestSession,
  listUnassistedSessions,
} from '../../../src/stores/history/statistics';
import { createSession } from '../../../test/support/history';
import { getInput, printRecord } from '../../lib/hermesGlobals';

export interface HistoryInput {
  values: Record<string, string>;
  runCount: number;
}

export type HistoryTimings = Awaited<ReturnType<typeof measureRun>>;

/** Storage answers at once, so the times are JavaScript work only. */
async function measureRun(values: HistoryInput['values']) {
  const readTimesMs: number[] = [];
  const startMs = Date.now();
  const stores = createStores({
    getAllKeys: () => Promise.resolve(Object.keys(values)),
    getItem(key) {
      readTimesMs.push(Date.now());
      return Promise.resolve(values[key]);
    },
    setItem: () => Promise.resolve(),
    removeItem: () => Promise.resolve(),
  });
  await stores.smallStoresLoaded;
  const firstScreenMs = Date.now() - startMs;
  await stores.historyLoaded;
  const loadEndMs = Date.now();

  const { records, addSession } = stores.history.getState();
  for (const size of CUBE_SIZES) {
    const sessions = listUnassistedSessions(records, size);
    findBestSession(sessions);
    computeAverageMs(sessions, 5);
    computeAverageMs(sessions, 12);
  }
  const statisticsMs = Date.now() - loadEndMs;

  const session = createSession(1);
  const saveStartMs = Date.now();
  await addSession(session);

  return {
    recordCount: records.length,
    firstScreenMs,
    loadMs: loadEndMs - startMs,
    // On a phone, input and rendering run between two reads.
    longestTaskMs: Math.max(
      ...readTimesMs.map((timeMs, index) => (readTimesMs[index + 1] ?? loadEndMs) - timeMs),
    ),
    statisticsMs,
    saveMs: Date.now() - saveStartMs,
  };
}

async function measureRuns({ values, runCount }: HistoryInput) {
  for (let index = 0; index < runCount; index++) printRecord(await measureRun(values));
}

void measureRuns(getInput());

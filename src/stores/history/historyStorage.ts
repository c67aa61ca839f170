import type { PersistStorage } from 'zustand/middleware';

import { isSession, isSolve, SessionRecordSchema, SolveRecordSchema } from './records';
import type { HistoryRecord } from './records';
import { createChunkedCollection } from '../persistence/chunkedCollection';
import type { Database } from '../persistence/database';

const SESSIONS_NAME = 'sessions';
const SOLVES_NAME = 'solves';

/** Adapts the two chunked collections to one list of records, newest first. */
export function createHistoryStorage(database: Database) {
  const sessions = createChunkedCollection(database, SESSIONS_NAME, SessionRecordSchema);
  const solves = createChunkedCollection(database, SOLVES_NAME, SolveRecordSchema);
  return {
    async getItem() {
      const records = [...(await sessions.load()), ...(await solves.load())];
      records.sort((first, second) => first.createdAtMs - second.createdAtMs).reverse();
      return { state: { records } };
    },
    setItem(_name, { state: { records } }) {
      sessions.enqueueChanges(records.filter(isSession));
      solves.enqueueChanges(records.filter(isSolve));
      // The store's actions flush, because they return the result.
    },
    removeItem() {
      sessions.enqueueClear();
      solves.enqueueClear();
      return database.purge([SESSIONS_NAME, SOLVES_NAME]);
    },
  } satisfies PersistStorage<{ records: readonly HistoryRecord[] }>;
}

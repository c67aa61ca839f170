import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createHistoryStorage } from './historyStorage';
import { createSessionRecord, createSolveRecord } from './records';
import type { HistoryRecord } from './records';
import type { Database } from '../persistence/database';
import type { SavedSession, Solution } from '../types';

/** Each action waits for loading, and resolves true once its change is in storage. */
export interface HistoryState {
  isLoaded: boolean;
  /** Newest first. */
  records: readonly HistoryRecord[];
  /** Saving the same `solution.id` again only updates the title. */
  saveSolve(solution: Solution, title: string): Promise<boolean>;
  /** Idempotent by `session.id`. */
  addSession(session: SavedSession): Promise<boolean>;
  deleteRecord(id: string): Promise<boolean>;
  restoreRecord(record: HistoryRecord): Promise<boolean>;
  /** Also removes unreadable chunks and all backups. */
  deleteAllRecords(): Promise<boolean>;
}

export type HistoryStore = ReturnType<typeof createHistoryStore>;

type Records = HistoryState['records'];

function removeRecord(records: Records, id: string): HistoryRecord[] {
  return records.filter((record) => record.id !== id);
}

/** Inserts `record` in date order, and replaces any record with its id. */
function upsertRecord(records: Records, record: HistoryRecord): Records {
  const result = removeRecord(records, record.id);
  const olderIndex = result.findIndex(({ createdAtMs }) => createdAtMs <= record.createdAtMs);
  result.splice(olderIndex === -1 ? result.length : olderIndex, 0, record);
  return result;
}

/** `persist.rehydrate()` loads the store. */
export function createHistoryStore(database: Database) {
  const storage = createHistoryStorage(database);
  return createStore<HistoryState>()(
    persist(
      (set, get, store) => {
        // Synchronous after loading, so that the write keeps its order among other stores' writes.
        function runWhenLoaded(action: () => Promise<boolean>): Promise<boolean> {
          if (get().isLoaded) return action();
          return new Promise((resolve) => store.persist.onFinishHydration(() => resolve(action())));
        }

        function updateRecords(update: (records: Records) => Records): Promise<boolean> {
          return runWhenLoaded(() => {
            set({ records: update(get().records) });
            return database.flush();
          });
        }

        const saveRecord = (record: HistoryRecord) =>
          updateRecords((records) => upsertRecord(records, record));

        return {
          isLoaded: false,
          records: [],
          saveSolve: (solution, title) =>
            updateRecords((records) => {
              const createdAtMs = records.find(({ id }) => id === solution.id)?.createdAtMs;
              const record = createSolveRecord(solution, title, createdAtMs ?? Date.now());
              return upsertRecord(records, record);
            }),
          addSession: (session) => saveRecord(createSessionRecord(session)),
          deleteRecord: (id) => updateRecords((records) => removeRecord(records, id)),
          restoreRecord: saveRecord,
          deleteAllRecords: () =>
            runWhenLoaded(() => {
              set({ records: [] });
              return storage.removeItem();
            }),
        };
      },
      {
        name: 'history',
        storage,
        partialize: ({ records }) => ({ records }),
        merge: (stored, state) => Object.assign({}, state, stored, { isLoaded: true }),
        skipHydration: true,
      },
    ),
  );
}

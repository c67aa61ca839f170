import type * as v from 'valibot';
import { createStore } from 'zustand';
import type { StateCreator } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PersistStorage } from 'zustand/middleware';

import type { Database } from './database';

export interface StoredFormat<State> {
  /** The first segment of the storage key. */
  readonly name: string;
  /** Selects the JSON value to store. */
  encode(state: State): unknown;
  /** Validates the stored value, and outputs the fields to merge into the state. */
  readonly schema: v.GenericSchema<unknown, Partial<State>>;
}

/** Keeps one value under the newest key of `name`, or under a new key if that is unreadable. */
function createValueStorage<State>(
  database: Database,
  { name, schema }: StoredFormat<State>,
): PersistStorage<unknown> {
  let key: string | undefined;
  let lastText: string | undefined;
  return {
    async getItem() {
      const newestKey = (await database.listKeys(name)).pop();
      const state = newestKey === undefined ? null : await database.readValue(newestKey, schema);
      key = state === null ? database.createKey(name) : newestKey;
      return state === null ? null : { state };
    },
    setItem(_name, { state }) {
      // Until the read finishes, `state` holds defaults, which must not replace the stored value.
      if (key === undefined) return;
      const text = JSON.stringify(state);
      if (text === lastText) return;
      lastText = text;
      database.enqueueWrite(key, state);
      return database.flush();
    },
    removeItem: () => database.purge([name]),
  };
}

/** A store that is saved after each change. `persist.rehydrate()` loads it. */
export function createPersistedStore<State>(
  database: Database,
  format: StoredFormat<State>,
  initialise: StateCreator<State, [['zustand/persist', unknown]]>,
) {
  return createStore<State>()(
    persist(initialise, {
      name: format.name,
      partialize: format.encode,
      storage: createValueStorage(database, format),
      skipHydration: true,
    }),
  );
}

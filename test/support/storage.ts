import { setImmediate } from 'node:timers/promises';

import { createSession, loadStores } from './history';
import { createFakeStorage } from '../fakes/storage';
import type { FakeStorage } from '../fakes/storage';

/** The fake storage uses only microtasks, so every write has finished by the next macrotask. */
export const waitForWrites = () => setImmediate();

export async function createStorageWithSessions(...sessionIndices: number[]) {
  const storage = createFakeStorage();
  const { addSession } = (await loadStores(storage)).history.getState();
  for (const index of sessionIndices) await addSession(createSession(index));
  return storage;
}

/** The records that a restart would show. */
export async function loadRecords(storage: FakeStorage) {
  return (await loadStores(storage)).history.getState().records;
}

export async function loadRecordIds(storage: FakeStorage): Promise<string[]> {
  return (await loadRecords(storage)).map(({ id }) => id);
}

export function findKey(storage: FakeStorage, name: string): string {
  const key = [...storage.values.keys()].find((candidate) => candidate.startsWith(`${name}:`));
  if (key === undefined) throw new Error(`Expected a key of name "${name}"`);
  return key;
}

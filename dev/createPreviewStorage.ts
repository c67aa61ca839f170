import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSampleRecords } from './sampleHistory';
import type { KeyValueStorage } from '../src/platform/services';
import type { HistoryRecord } from '../src/stores/history/records';
import { createFakeStorage } from '../test/fakes/storage';
import { createRecords, writeRecords } from '../test/support/history';

const HISTORY_KEY_PATTERN = /^(sessions|solves):/;
const SLOW_READ_MS = 10_000;

const HISTORIES: Partial<Record<string, () => HistoryRecord[]>> = {
  sample: createSampleRecords,
  pair: () => createRecords(1, 1),
  large: () => createRecords(10_000, 1_000),
};

async function seedHistory(storage: KeyValueStorage, historyName: string) {
  const createHistory = HISTORIES[historyName];
  const hasHistory = (await storage.getAllKeys()).some((key) => HISTORY_KEY_PATTERN.test(key));
  if (createHistory !== undefined && !hasHistory) await writeRecords(storage, createHistory());
}

/**
 * The browser's storage, configured by the URL query:
 * - `history=sample|pair|large` fills an empty history with 43, 2 or 11,000 records.
 * - `storage=failingWrites` rejects every write, and `storage=slowHistory` delays history reads.
 */
export function createPreviewStorage(): KeyValueStorage {
  const query = new URLSearchParams(window.location.search);
  const historyName = query.get('history') ?? '';
  const fault = query.get('storage');
  // The large history exceeds the quota of `localStorage`, so it stays in memory.
  const storage: KeyValueStorage = historyName === 'large' ? createFakeStorage() : AsyncStorage;
  const historySeeded = seedHistory(storage, historyName);
  const rejectWrite = () => Promise.reject(new Error('The query has storage=failingWrites'));

  return {
    getAllKeys: () => historySeeded.then(() => storage.getAllKeys()),
    async getItem(key) {
      if (fault === 'slowHistory' && HISTORY_KEY_PATTERN.test(key)) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
      }
      return storage.getItem(key);
    },
    setItem: fault === 'failingWrites' ? rejectWrite : storage.setItem,
    removeItem: fault === 'failingWrites' ? rejectWrite : storage.removeItem,
  };
}

import * as fc from 'fast-check';

import { createRange } from '../../src/cube/geometry';
import { createStores } from '../../src/stores/createStores';
import { createSessionRecord, decodeReplay } from '../../src/stores/history/records';
import { countBytes, createFakeStorage } from '../fakes/storage';
import {
  createRecords,
  createSession,
  createSolution,
  loadStores,
  writeRecords,
} from '../support/history';
import { createStorageWithSessions, findKey, loadRecordIds, loadRecords } from '../support/storage';

const MAX_CHUNK_BYTE_COUNT = 256 * 1024;

const getMaxByteCount = (storage) => Math.max(...[...storage.values.values()].map(countBytes));

describe('10,000 sessions and 1,000 solves', () => {
  const records = createRecords(10_000, 1_000);
  const largeStorage = createFakeStorage();
  beforeAll(() => writeRecords(largeStorage, records));

  test('are read back whole', async () => {
    expect(await loadRecords(largeStorage)).toEqual(records);
  });

  test('are split into values of at most 256 KB', () => {
    expect(getMaxByteCount(largeStorage)).toBeLessThanOrEqual(MAX_CHUNK_BYTE_COUNT);
  });

  test.each([
    ['adding a session', (state) => state.addSession(createSession(1))],
    ['saving a solve', (state) => state.saveSolve(createSolution(1), 'Desk cube')],
    ['deleting a record', (state) => state.deleteRecord(records[5_000].id)],
  ])('cost one write for %s', async (_, runAction) => {
    const storage = createFakeStorage(largeStorage.values);
    const { history } = await loadStores(storage);
    await runAction(history.getState());
    expect(storage.writtenKeys).toHaveLength(1);
  });
});

test('a full chunk stays within 256 KB when every title grows to its limit', async () => {
  const solutions = createRange(300).map((index) => ({ ...createSolution(index, 2), moves: [] }));
  const storage = createFakeStorage();
  const { saveSolve } = (await loadStores(storage)).history.getState();
  for (const title of ['', '\u0001'.repeat(1_000)]) {
    await Promise.all(solutions.map((solution) => saveSolve(solution, title)));
  }
  expect(getMaxByteCount(storage)).toBeLessThanOrEqual(MAX_CHUNK_BYTE_COUNT);
});

test('saving a solution twice keeps one record, with the later title', async () => {
  const storage = createFakeStorage();
  const { saveSolve } = (await loadStores(storage)).history.getState();
  await saveSolve(createSolution(1), 'First');
  await saveSolve(createSolution(1), 'Second');
  expect(await loadRecords(storage)).toMatchObject([{ title: 'Second' }]);
});

test('adding a session twice keeps one record', async () => {
  const storage = await createStorageWithSessions(1, 1);
  expect(await loadRecordIds(storage)).toEqual(['session-1']);
});

test('a saved solve keeps its method and stages', async () => {
  const solution = {
    ...createSolution(1),
    method: 'beginner',
    stages: [
      { id: 'cross', groups: [{ stepCount: 18, targetPiece: 'YG' }] },
      { id: 'middleEdges', groups: [] },
      { id: 'orientLastLayer', groups: [{ stepCount: 7, algorithmId: 'sune' }] },
    ],
  } as const;
  const storage = createFakeStorage();
  await (await loadStores(storage)).history.getState().saveSolve(solution, 'Desk cube');
  expect((await loadRecords(storage)).map(decodeReplay)).toEqual([solution]);
});

test('a restored record returns to its position by date', async () => {
  const { history } = await loadStores(await createStorageWithSessions(1, 2, 3));
  const { records, deleteRecord, restoreRecord } = history.getState();
  await deleteRecord('session-2');
  await restoreRecord(records[1]);
  expect(history.getState().records).toEqual(records);
});

test('deleting the last record of a chunk removes its key', async () => {
  const storage = await createStorageWithSessions(1);
  await (await loadStores(storage)).history.getState().deleteRecord('session-1');
  expect(storage.values.size).toBe(0);
});

test('a session added before loading finishes joins the stored ones', async () => {
  const storage = await createStorageWithSessions(1);
  await createStores(storage).history.getState().addSession(createSession(2));
  expect(await loadRecordIds(storage)).toEqual(['session-2', 'session-1']);
});

test('the small stores load while history reads are pending', async () => {
  const storage = await createStorageWithSessions(1);
  storage.intercept = (_, key) => key.startsWith('sessions') && new Promise(() => undefined);
  const stores = createStores(storage);
  await stores.smallStoresLoaded;
  expect(stores.history.getState().isLoaded).toBe(false);
});

describe('an invalid record', () => {
  const invalidRecord = { ...createSessionRecord(createSession(9)), size: 5 };

  async function createStorageWithInvalidRecord() {
    const storage = await createStorageWithSessions(1);
    const key = findKey(storage, 'sessions');
    const { version, state } = JSON.parse(storage.values.get(key)!);
    storage.values.set(key, JSON.stringify({ version, state: [invalidRecord, null, ...state] }));
    return { storage, key };
  }

  test('does not discard its neighbours', async () => {
    const { storage } = await createStorageWithInvalidRecord();
    expect(await loadRecordIds(storage)).toEqual(['session-1']);
  });

  test('survives a rewrite of its chunk', async () => {
    const { storage, key } = await createStorageWithInvalidRecord();
    await (await loadStores(storage)).history.getState().deleteRecord('session-1');
    expect(JSON.parse(storage.values.get(key)!).state).toEqual([invalidRecord, null]);
  });
});

test('a record saved again while its chunk was unreadable is listed once', async () => {
  const storage = await createStorageWithSessions(1);
  storage.injectFault(['getItem']);
  await (await loadStores(storage)).history.getState().addSession(createSession(1));
  storage.clearFaults();
  expect(await loadRecordIds(storage)).toEqual(['session-1']);
});

describe('deleteAllRecords', () => {
  test('removes readable chunks, unreadable chunks and backups', async () => {
    const storage = await createStorageWithSessions(1);
    storage.values.set('sessions:1', '{"version":2}');
    storage.values.set('solves:2', 'corrupt');
    await (await loadStores(storage)).history.getState().deleteAllRecords();
    expect(storage.values.size).toBe(0);
  });

  test('keeps the settings', async () => {
    const storage = await createStorageWithSessions(1);
    const { settings, history } = await loadStores(storage);
    settings.getState().updateSettings({ solveSize: 4 });
    await history.getState().deleteAllRecords();
    expect((await loadStores(storage)).settings.getState().settings.solveSize).toBe(4);
  });

  test('resolves false when the keys cannot be listed', async () => {
    const storage = await createStorageWithSessions(1);
    const { history } = await loadStores(storage);
    storage.injectFault(['getAllKeys']);
    expect(await history.getState().deleteAllRecords()).toBe(false);
  });
});

test('after any actions, write failures and restarts, storage holds the expected records', async () => {
  // Long sessions fill a chunk with three records, so that the actions span several chunks.
  const sessions = createRange(10).map((index) => {
    const session = createSession(index);
    return { ...session, turns: new Array(8_000).fill(session.turns[0]) };
  });
  const stepArbitrary = fc.record({
    action: fc.constantFrom('add', 'add', 'add', 'delete', 'deleteAll', 'restart'),
    session: fc.nat(sessions.length - 1).map((index) => sessions[index]),
    isFailing: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const storage = createFakeStorage();
      const expectedIds = new Set<string>();
      let { history } = await loadStores(storage);
      async function retryAndRestart() {
        storage.clearFaults();
        await history.getState().deleteRecord('unknown');
        ({ history } = await loadStores(storage));
      }

      for (const { action, session, isFailing } of steps) {
        storage.injectFault(isFailing ? ['setItem', 'removeItem'] : []);
        if (action === 'add') {
          expectedIds.add(session.id);
          await history.getState().addSession(session);
        } else if (action === 'delete') {
          expectedIds.delete(session.id);
          await history.getState().deleteRecord(session.id);
        } else if (action === 'deleteAll') {
          expectedIds.clear();
          await history.getState().deleteAllRecords();
        } else {
          await retryAndRestart();
        }
      }
      await retryAndRestart();
      expect(await loadRecordIds(storage)).toEqual([...expectedIds].sort().reverse());
    }),
    { seed: 5, numRuns: 40 },
  );
});

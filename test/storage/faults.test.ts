import { createRange } from '../../src/cube/geometry';
import { createEmptyState } from '../../src/cube/state';
import { createStores } from '../../src/stores/createStores';
import type { Stores } from '../../src/stores/createStores';
import { createFakeStorage, MAX_READABLE_BYTE_COUNT } from '../fakes/storage';
import { createSession, createSolution, loadStores } from '../support/history';
import {
  createStorageWithSessions,
  findKey,
  loadRecordIds,
  waitForWrites,
} from '../support/storage';

const EMPTY_DRAFT = {
  ...createEmptyState(2),
  source: 'manual',
  updatedAt: '',
  scanFaces: [],
  faceletConfidences: new Array(24).fill(1),
  rotatedFaces: [],
} as const;

interface KeyCase {
  name: string;
  /** Makes a change that depends on `index`. */
  write(stores: Stores, index: number): unknown;
  read(stores: Stores): unknown;
}

const readRecords = ({ history }: Stores) => history.getState().records;

const KEY_CASES: KeyCase[] = [
  {
    name: 'settings',
    write: ({ settings }, index) => settings.getState().updateSettings({ language: `l${index}` }),
    read: ({ settings }) => settings.getState().settings,
  },
  {
    name: 'draft',
    write: ({ draft }, index) => draft.getState().setDraft({ ...EMPTY_DRAFT, id: `d${index}` }),
    read: ({ draft }) => draft.getState().draft,
  },
  {
    name: 'player',
    write: ({ player }, stepIndex) =>
      player.getState().setActiveSolve({ solution: createSolution(1), stepIndex }),
    read: ({ player }) => player.getState().activeSolve,
  },
  {
    name: 'practice',
    write: ({ practice }, index) => practice.getState().scrambleCube(`run-${index}`),
    read: ({ practice }) => practice.getState().run,
  },
  {
    name: 'sessions',
    write: ({ history }, index) => history.getState().addSession(createSession(index)),
    read: readRecords,
  },
  {
    name: 'solves',
    write: ({ history }, index) => history.getState().saveSolve(createSolution(index), 'Title'),
    read: readRecords,
  },
];

const CORRUPT_TEXTS = [
  ['truncated JSON', '{"version":1,"state":[{"id":"a'],
  ['JSON without a version', '[1,2,3]'],
  ['JSON of the wrong shape', '{"version":1,"state":{"settings":1,"draft":1,"activeSolve":1}}'],
];

const UNREADABLE_TEXTS = [
  ['a future version', '{"version":2,"state":"unknown"}'],
  ['a value above the read limit', 'x'.repeat(MAX_READABLE_BYTE_COUNT + 1)],
];

describe.each(KEY_CASES)('$name', ({ name, write, read }) => {
  const key = `${name}:1`;

  async function startAndWrite(storage, index = 1) {
    const stores = await loadStores(storage);
    write(stores, index);
    await waitForWrites();
    return stores;
  }

  test('a change survives a restart', async () => {
    const storage = createFakeStorage();
    const stores = await startAndWrite(storage);
    expect(read(await loadStores(storage))).toEqual(read(stores));
  });

  describe.each([...CORRUPT_TEXTS, ...UNREADABLE_TEXTS])('%s', (_, text) => {
    test('shows as a fresh install', async () => {
      const stores = await loadStores(createFakeStorage([[key, text]]));
      expect(read(stores)).toEqual(read(await loadStores(createFakeStorage())));
    });

    test('does not prevent later saves', async () => {
      const storage = createFakeStorage([[key, text]]);
      const stores = await startAndWrite(storage);
      expect(read(await loadStores(storage))).toEqual(read(stores));
    });
  });

  test.each(CORRUPT_TEXTS)('%s is copied to a backup key', async (_, text) => {
    const storage = createFakeStorage([[key, text]]);
    await startAndWrite(storage);
    expect(storage.values.get(`backup:${key}`)).toBe(text);
  });

  test('corrupt text stays in its key when the backup fails', async () => {
    const storage = createFakeStorage([[key, 'corrupt']]);
    storage.injectFault(['setItem'], 'backup');
    await startAndWrite(storage);
    expect(storage.values.get(key)).toBe('corrupt');
  });

  test.each(UNREADABLE_TEXTS)('%s stays in its key', async (_, text) => {
    const storage = createFakeStorage([[key, text]]);
    await startAndWrite(storage);
    expect(storage.values.get(key)).toBe(text);
  });

  test.each(['getItem', 'getAllKeys'] as const)(
    'a write after a failed %s keeps the stored text',
    async (operation) => {
      const firstStorage = createFakeStorage();
      await startAndWrite(firstStorage);
      const text = firstStorage.values.get(findKey(firstStorage, name))!;
      const storage = createFakeStorage([[key, text]]);
      storage.injectFault([operation]);
      await startAndWrite(storage, 2);
      expect([...storage.values.values()]).toEqual([text, expect.any(String)]);
    },
  );

  test('a failed write is reported once', async () => {
    const storage = createFakeStorage();
    storage.injectFault(['setItem']);
    const stores = await startAndWrite(storage);
    expect(stores.writeFailures.getState().count).toBe(1);
  });

  test('a failed write is kept in memory and retried with the next write of any store', async () => {
    const storage = createFakeStorage();
    storage.injectFault(['setItem']);
    const stores = await startAndWrite(storage);
    storage.clearFaults();
    stores.settings.getState().updateSettings({ solveSize: 4 });
    await waitForWrites();
    expect(storage.writtenKeys).toContain(findKey(storage, name));
    expect(read(await loadStores(storage))).toEqual(read(stores));
  });
});

test('a settings change before loading finishes keeps the stored settings', async () => {
  const storage = createFakeStorage();
  (await loadStores(storage)).settings.getState().updateSettings({ language: 'de' });
  await waitForWrites();
  createStores(storage).settings.getState().updateSettings({ solveSize: 4 });
  await waitForWrites();
  expect((await loadStores(storage)).settings.getState().settings.language).toBe('de');
});

test('records of a chunk that failed to read return at the next start', async () => {
  const storage = await createStorageWithSessions(1);
  storage.injectFault(['getItem']);
  await (await loadStores(storage)).history.getState().addSession(createSession(2));
  storage.clearFaults();
  expect(await loadRecordIds(storage)).toEqual(['session-2', 'session-1']);
});

test('a slow write does not overwrite a later one', async () => {
  const storage = createFakeStorage();
  const { updateSettings } = (await loadStores(storage)).settings.getState();
  const finishWrite = await new Promise<(value?: unknown) => void>((onWriteStart) => {
    storage.intercept = () => new Promise(onWriteStart);
    updateSettings({ solveSize: 2 });
  });
  storage.clearFaults();
  updateSettings({ solveSize: 4 });
  await waitForWrites();
  finishWrite();
  await waitForWrites();
  expect((await loadStores(storage)).settings.getState().settings.solveSize).toBe(4);
});

test('saveSolve resolves false when the write fails', async () => {
  const storage = createFakeStorage();
  const { history } = await loadStores(storage);
  storage.injectFault(['setItem']);
  expect(await history.getState().saveSolve(createSolution(1), 'Title')).toBe(false);
});

test.each(createRange(6))('a stop after %i writes destroys nothing', async (writeCount) => {
  const storage = await createStorageWithSessions(1);
  storage.values.set('solves:1', 'corrupt');
  let remainingWriteCount = writeCount;
  storage.intercept = (operation) => {
    const isWrite = operation === 'setItem' || operation === 'removeItem';
    if (isWrite && remainingWriteCount-- <= 0) return new Promise(() => undefined);
  };
  const stores = createStores(storage);
  void stores.history.getState().addSession(createSession(2));
  void stores.history.getState().saveSolve(createSolution(1), 'Title');
  await waitForWrites();

  const restartedStorage = createFakeStorage(storage.values);
  expect(await loadRecordIds(restartedStorage)).toContain('session-1');
  expect(restartedStorage.values.get('backup:solves:1')).toBe('corrupt');
});

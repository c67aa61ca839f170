import { createWorkerClient, SOLVE_TIMEOUT_MS } from './createWorkerClient';
import { createSolvedState } from '../../cube/state';
import { TABLE_SIZES } from '../../solvers/tableSizes';

const SOLVE_RESPONSE = { moves: [], stages: [], computeMs: 7 };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A client on a thread whose solve jobs stay pending until the test settles them. */
function setUpClient() {
  const sentTableNames = [];
  const solveJobs = [];
  const readText = jest.fn(async () => 'text');
  const runJob = async (requestJson, _tableText, controls) => {
    const request = JSON.parse(requestJson);
    if (request.kind === 'loadTable') sentTableNames.push(request.name);
    if (request.kind !== 'solve') return 'null';
    return new Promise((resolve, reject) => {
      const finish = (response = SOLVE_RESPONSE) => resolve(JSON.stringify(response));
      solveJobs.push({ ...controls, finish, reject });
    });
  };
  const listTables = (size) =>
    TABLE_SIZES[size].map((tableSize) => ({ name: `table${tableSize}`, byteCount: 4, readText }));
  const client = createWorkerClient({ runJob }, listTables);

  async function startSolve({ size = 3, method = 'fewestMoves' } = {}) {
    const controller = new AbortController();
    const onProgress = jest.fn();
    const request = { state: createSolvedState(size), method };
    const outcome = client.solve(request, { signal: controller.signal, onProgress });
    await flushPromises();
    return { outcome, onProgress, cancel: () => controller.abort() };
  }

  return { client, startSolve, sentTableNames, solveJobs, readText };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('table loading', () => {
  test('sends only the tables of the size in use', async () => {
    const { startSolve, sentTableNames } = setUpClient();
    await startSolve({ size: 2 });
    expect(sentTableNames).toEqual(['table2']);
  });

  test('sends a table once across overlapping and later requests', async () => {
    const { client, startSolve, sentTableNames } = setUpClient();
    client.preloadTables(3);
    client.preloadTables(4);
    await startSolve({ size: 4 });
    await startSolve({ size: 3 });
    expect(sentTableNames).toEqual(['table3', 'table4']);
  });

  test('sends no table for the beginner method', async () => {
    const { startSolve, sentTableNames, solveJobs } = setUpClient();
    await startSolve({ method: 'beginner' });
    expect([sentTableNames.length, solveJobs.length]).toEqual([0, 1]);
  });

  test('reports a failed read', async () => {
    const { startSolve, readText } = setUpClient();
    readText.mockRejectedValue(new Error('read failed'));
    const { outcome } = await startSolve();
    expect(await outcome).toEqual({ kind: 'tableLoadFailed' });
  });

  test('repeats only the load that failed during a preload', async () => {
    const { client, startSolve, readText, sentTableNames } = setUpClient();
    readText.mockResolvedValueOnce('text').mockRejectedValueOnce(new Error('read failed'));
    client.preloadTables(4);
    await flushPromises();
    await startSolve({ size: 4 });
    expect(sentTableNames).toEqual(['table3', 'table4']);
  });

  test('repeats a read that was still pending at a timeout', async () => {
    const { startSolve, readText, solveJobs } = setUpClient();
    readText.mockReturnValueOnce(new Promise(() => {}));
    await startSolve();
    await jest.advanceTimersByTimeAsync(SOLVE_TIMEOUT_MS);
    await startSolve();
    expect(solveJobs).toHaveLength(1);
  });
});

describe('solving', () => {
  test('returns the response of the thread', async () => {
    const { startSolve, solveJobs } = setUpClient();
    const { outcome } = await startSolve();
    solveJobs[0].finish();
    expect(await outcome).toEqual({ kind: 'solved', ...SOLVE_RESPONSE });
  });

  test('leaves no timer after a solve', async () => {
    const { startSolve, solveJobs } = setUpClient();
    await startSolve();
    solveJobs[0].finish();
    await flushPromises();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('reports an exception in the search', async () => {
    const { startSolve, solveJobs } = setUpClient();
    const { outcome } = await startSolve();
    solveJobs[0].reject('search failed');
    expect(await outcome).toEqual({ kind: 'searchFailed' });
  });

  test('forwards progress until the solve ends', async () => {
    const { startSolve, solveJobs } = setUpClient();
    const { onProgress, cancel } = await startSolve();
    solveJobs[0].onProgress(0.25);
    cancel();
    solveJobs[0].onProgress(0.5);
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('times out at 10 s and stops the search', async () => {
    const { startSolve, solveJobs } = setUpClient();
    const { outcome } = await startSolve();
    await jest.advanceTimersByTimeAsync(9_999);
    expect(solveJobs[0].signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(solveJobs[0].signal.aborted).toBe(true);
    expect(await outcome).toEqual({ kind: 'timedOut' });
  });
});

describe('cancellation', () => {
  test('settles without waiting for the thread, and stops the search', async () => {
    const { startSolve, solveJobs } = setUpClient();
    const { outcome, cancel } = await startSolve();
    cancel();
    expect(await outcome).toEqual({ kind: 'cancelled' });
    expect(solveJobs[0].signal.aborted).toBe(true);
  });

  test('starts no search when it comes during the table load', async () => {
    const { startSolve, readText, solveJobs } = setUpClient();
    readText.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100, 'text')));
    const { cancel } = await startSolve();
    cancel();
    await jest.advanceTimersByTimeAsync(100);
    expect(solveJobs).toEqual([]);
  });

  test('does not affect the next solve', async () => {
    const { startSolve, solveJobs } = setUpClient();
    const first = await startSolve();
    first.cancel();
    const second = await startSolve();
    solveJobs[0].finish(null);
    await flushPromises();
    expect(solveJobs[1].signal.aborted).toBe(false);
    solveJobs[1].finish();
    expect(await second.outcome).toMatchObject({ kind: 'solved' });
  });
});

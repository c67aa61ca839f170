import { createWebWorkerThread } from './createWebWorkerThread';
import { WORKER_BUNDLE } from '../generated/workerBundle';
import { createWorkerClient } from '../src/platform/worker/createWorkerClient';
import { listTableAssets } from '../src/platform/worker/listTableAssets';
import type { CubeWorker } from '../src/platform/worker/types';

const SLOW_SOLVE_PROGRESS = 0.6;

const SIMULATED_SOLVES: Partial<Record<string, CubeWorker['solve']>> = {
  timeout: async () => ({ kind: 'timedOut' }),
  tableFailure: async () => ({ kind: 'tableLoadFailed' }),
  searchFailure: async () => ({ kind: 'searchFailed' }),
  slow: (_request, { signal, onProgress }) =>
    new Promise((resolve) => {
      onProgress(SLOW_SOLVE_PROGRESS);
      signal.addEventListener('abort', () => resolve({ kind: 'cancelled' }));
    }),
};

/**
 * The phone's worker bundle and tables in a Web Worker. With `?solver=` and a key of
 * `SIMULATED_SOLVES` in the URL, every solve ends in that state; `slow` runs until it is cancelled.
 */
export function createPreviewWorker(): CubeWorker {
  const client = createWorkerClient(createWebWorkerThread(WORKER_BUNDLE), listTableAssets);
  const simulation = new URLSearchParams(window.location.search).get('solver') ?? '';
  return { ...client, solve: SIMULATED_SOLVES[simulation] ?? client.solve };
}

import { createTableLoader } from './createTableLoader';
import { sendRequest } from './sendRequest';
import type {
  CubeWorker,
  SolveControls,
  SolveOutcome,
  SolveRequest,
  TableSource,
  WorkerThread,
} from './types';
import type { CubeSize } from '../../cube/types';

export const SOLVE_TIMEOUT_MS = 10_000;

/** `listTables` returns every table that the search of a size reads. */
export function createWorkerClient(
  thread: WorkerThread,
  listTables: (size: CubeSize) => readonly TableSource[],
): CubeWorker {
  const { loadTables, discardPendingLoads } = createTableLoader(thread);

  async function prepareSearch(size: CubeSize): Promise<void> {
    await loadTables(listTables(size));
    await sendRequest(thread, { kind: 'prepareSearch', size });
  }

  async function runSolve(request: SolveRequest, controls: SolveControls): Promise<SolveOutcome> {
    try {
      if (request.method === 'fewestMoves') await prepareSearch(request.state.size);
    } catch (error) {
      console.warn('Loading the solver tables failed', error);
      return { kind: 'tableLoadFailed' };
    }
    if (controls.signal.aborted) return { kind: 'cancelled' };
    try {
      const result = await sendRequest(thread, { kind: 'solve', ...request }, { controls });
      return result === null ? { kind: 'cancelled' } : { kind: 'solved', ...result };
    } catch (error) {
      console.warn('The search failed', error);
      return { kind: 'searchFailed' };
    }
  }

  /** Settles on a cancellation or a timeout at once, without waiting for the thread to stop. */
  function solve(request: SolveRequest, { signal, onProgress }: SolveControls) {
    return new Promise<SolveOutcome>((resolve) => {
      const job = new AbortController();
      const finishSolve = (outcome: SolveOutcome) => {
        clearTimeout(timeoutId);
        signal.removeEventListener('abort', cancelSolve);
        job.abort();
        resolve(outcome);
      };
      const cancelSolve = () => finishSolve({ kind: 'cancelled' });
      const reportProgress = (fraction: number) => {
        if (!job.signal.aborted) onProgress(fraction);
      };
      const timeoutId = setTimeout(() => {
        // On Android, `text()` never settles after a read error.
        discardPendingLoads();
        finishSolve({ kind: 'timedOut' });
      }, SOLVE_TIMEOUT_MS);

      if (signal.aborted) return cancelSolve();
      signal.addEventListener('abort', cancelSolve);
      runSolve(request, { signal: job.signal, onProgress: reportProgress }).then(finishSolve);
    });
  }

  return {
    preloadTables(size) {
      prepareSearch(size).catch((error) => console.warn('Preloading solver tables failed', error));
    },
    solve,
    resolveScan: (input) => sendRequest(thread, { kind: 'resolveScan', input }),
  };
}

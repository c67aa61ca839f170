import { readFileSync } from 'node:fs';
import { runInThisContext } from 'node:vm';

import { WORKER_BUNDLE } from '../../generated/workerBundle';
import { listTableFiles } from '../../scripts/lib/tableFiles';
import type { CubeSize } from '../../src/cube/types';
import { createWorkerClient } from '../../src/platform/worker/createWorkerClient';
import type { CubeWorker, TableSource, WorkerThread } from '../../src/platform/worker/types';
import type { WorkerExports } from '../../src/worker/protocol';

/** Runs the worker bundle on the test's own thread, outside jest's slow sandbox. */
function createInProcessThread(): WorkerThread {
  const { runJob }: WorkerExports = runInThisContext(WORKER_BUNDLE);
  return {
    runJob: async (requestJson, tableText, controls) =>
      runJob(requestJson, tableText, {
        getTimeMs: Date.now,
        isCancelled: () => controls?.signal.aborted ?? false,
        reportProgress: (fraction) => controls?.onProgress(fraction),
      }),
  };
}

function listGeneratedTables(size: CubeSize): TableSource[] {
  return listTableFiles(size).map(({ name, byteCount, filePath }) => ({
    name,
    byteCount,
    readText: async () => readFileSync(filePath, 'latin1'),
  }));
}

/** Shared by the tests of one file, so that they load each table once. */
const client = createWorkerClient(createInProcessThread(), listGeneratedTables);

/** The app's client on the real solvers. Spread the result to override a method. */
export function createTestWorker(): CubeWorker {
  return { ...client };
}

import { createWorkerClient } from './createWorkerClient';
import { createWorkletThread } from './createWorkletThread';
import { listTableAssets } from './listTableAssets';
import type { CubeWorker } from './types';
import { WORKER_BUNDLE } from '../../../generated/workerBundle';

export function createPhoneWorker(): CubeWorker {
  return createWorkerClient(createWorkletThread(WORKER_BUNDLE), listTableAssets);
}

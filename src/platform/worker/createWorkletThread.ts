import { Worklets } from 'react-native-worklets-core';
import type { ISharedValue } from 'react-native-worklets-core';

import type { WorkerThread } from './types';
import type { WorkerExports } from '../../worker/protocol';

declare global {
  /** Exists only in the solver thread's runtime. */
  var workerExports: WorkerExports;
}

const PROGRESS_INTERVAL_MS = 100;

function evaluateBundle(source: string): void {
  'worklet';
  globalThis.workerExports = globalThis.eval(source);
}

function runBundleJob(
  requestJson: string,
  tableText: string,
  isCancelled: ISharedValue<boolean>,
  progress: ISharedValue<number>,
): string {
  'worklet';
  return globalThis.workerExports.runJob(requestJson, tableText, {
    getTimeMs: Date.now,
    isCancelled: () => isCancelled.value,
    reportProgress: (fraction) => {
      progress.value = fraction;
    },
  });
}

/** Evaluates `bundle` in a react-native-worklets-core runtime with a thread of its own. */
export function createWorkletThread(bundle: string) {
  const context = Worklets.createContext('solver');
  const evaluation = context.createRunAsync(evaluateBundle)(bundle);
  const runInThread = context.createRunAsync(runBundleJob);

  const runJob: WorkerThread['runJob'] = async (requestJson, tableText, controls) => {
    await evaluation;
    // The thread cannot be interrupted, so the search polls a flag. Each job has its own.
    const isCancelled = Worklets.createSharedValue(controls?.signal.aborted ?? false);
    const progress = Worklets.createSharedValue(0);
    controls?.signal.addEventListener('abort', () => {
      isCancelled.value = true;
    });
    const intervalId = setInterval(
      () => controls?.onProgress(progress.value),
      PROGRESS_INTERVAL_MS,
    );
    try {
      return await runInThread(requestJson, tableText, isCancelled, progress);
    } finally {
      clearInterval(intervalId);
    }
  };

  // `runInThread` holds only a raw pointer to `context`, which must never be garbage-collected.
  return { runJob, context };
}

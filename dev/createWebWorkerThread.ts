import type { WorkerThread } from '../src/platform/worker/types';

type JobMessage = { progress: number } | { responseJson: string } | { errorMessage: string };

/** Each job answers on its own message port. */
const MESSAGE_HANDLER_SOURCE = `
onmessage = ({ data: { requestJson, tableText }, ports: [port] }) => {
  const host = {
    getTimeMs: Date.now,
    isCancelled: () => false,
    reportProgress: (progress) => port.postMessage({ progress }),
  };
  try {
    port.postMessage({ responseJson: workerExports.runJob(requestJson, tableText, host) });
  } catch (error) {
    port.postMessage({ errorMessage: error.message });
  }
};`;

/**
 * Evaluates `bundle` in a Web Worker. A page without cross-origin isolation has no shared memory
 * for a cancellation flag, so a cancelled search runs to its end, a fraction of a second here.
 */
export function createWebWorkerThread(bundle: string): WorkerThread {
  const source = `const workerExports = (0, eval)(${JSON.stringify(bundle)});${MESSAGE_HANDLER_SOURCE}`;
  const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
  return {
    runJob: (requestJson, tableText, controls) =>
      new Promise((resolve, reject) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data }: MessageEvent<JobMessage>) => {
          if ('progress' in data) return controls?.onProgress(data.progress);
          port1.close();
          if ('responseJson' in data) resolve(data.responseJson);
          else reject(new Error(data.errorMessage));
        };
        worker.postMessage({ requestJson, tableText }, [port2]);
      }),
  };
}

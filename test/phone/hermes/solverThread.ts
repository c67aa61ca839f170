/** Runs under Hermes: drives `createPhoneWorker` from an exported bundle on fake bindings. */
import { AbortController } from 'abort-controller/dist/abort-controller';

import { createFakeWorklets } from './fakeWorklets';
import { getInput, getTableTexts, printRecord } from '../../../scripts/lib/hermesGlobals';

const { modulesSource, entryId, fakeIds, state, scanInput } = getInput();

const enqueueTask = setTimeout;
const intervalCallbacks = new Set<() => void>();
let truncatesTables = false;
let progressReportCount = 0;

// The timers of the Hermes command line ignore their delay. Here a delayed timeout never fires,
// and intervals fire whenever the search reports progress.
Object.assign(globalThis, {
  AbortController,
  console: { assert: () => {}, warn: () => {} },
  setTimeout: (callback, delayMs) => (delayMs > 0 ? undefined : enqueueTask(callback)),
  clearTimeout: () => {},
  setInterval: (callback) => (intervalCallbacks.add(callback), callback),
  clearInterval: (callback) => intervalCallbacks.delete(callback),
  fetch: async (name) => ({
    ok: true,
    text: async () => getTableTexts()[name].slice(truncatesTables ? 1 : 0),
  }),
});

function fireIntervals() {
  progressReportCount++;
  intervalCallbacks.forEach((callback) => callback());
}

const exportsById = {
  [fakeIds.workletsCore]: { Worklets: createFakeWorklets(fireIntervals) },
  [fakeIds.assetRegistry]: { registerAsset: ({ name }) => name },
  [fakeIds.expoAsset]: {
    Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: name }) }) },
  },
};

const modulesById = globalThis.eval(modulesSource);

function requireModule(id: number) {
  if (!(id in exportsById)) {
    const [factory, dependencyIds] = modulesById[id];
    const module = { exports: {} };
    factory(globalThis, requireModule, undefined, undefined, module, module.exports, dependencyIds);
    exportsById[id] = module.exports;
  }
  return exportsById[id];
}

const worker = requireModule(entryId).createPhoneWorker();

/** With `cancelsOnProgress`, the search is already running in the thread when it is cancelled. */
async function solveState({ method = 'fewestMoves', cancelsOnProgress = false } = {}) {
  const controller = new AbortController();
  const fractions: number[] = [];
  const onProgress = (fraction: number) => {
    fractions.push(fraction);
    if (cancelsOnProgress) controller.abort();
  };
  progressReportCount = 0;
  const outcome = await worker.solve({ state, method }, { signal: controller.signal, onProgress });
  return { outcome, fractions, progressReportCount };
}

async function runScenario() {
  truncatesTables = true;
  const truncated = await solveState();
  truncatesTables = false;
  const retried = await solveState();
  const cancelled = await solveState({ cancelsOnProgress: true });
  const afterCancellation = await solveState();
  const beginner = state.size === 4 ? undefined : await solveState({ method: 'beginner' });
  const scan = await worker.resolveScan(scanInput);
  return { truncated, retried, cancelled, afterCancellation, beginner, scan };
}

runScenario().then(printRecord, (error) => printRecord({ error: String(error) }));

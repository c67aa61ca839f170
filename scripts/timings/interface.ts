/**
 * Response times of the screens in the browser preview, on a throttled CPU:
 * `npm run build:preview && npx tsx scripts/timings/interface.ts`.
 */
import { setTimeout } from 'node:timers/promises';

import { formatFacelets } from '../../src/cube/state';
import type { CubeSize } from '../../src/cube/types';
import { AppDriver } from '../../tools/harness/AppDriver';
import { launchBrowser } from '../../tools/harness/browser';
import { tapFacelet } from '../../tools/harness/cube';
import { openEditor } from '../../tools/harness/editor';
import { scanFaces, startScan } from '../../tools/harness/scan';
import { startPreviewServer } from '../../tools/harness/server';
import { createRandomState, createSeededRandom } from '../../test/support/random';
import { summarise } from '../benchmark/statistics';
import { runMain } from '../lib/commandLine';

const CPU_SLOWDOWN = 4;
const RUN_COUNT = 5;
/** Lets transitions and table loading finish, as they would while the user reads the screen. */
const SETTLE_DURATION_MS = 2000;

type Measurement = (app: AppDriver, seed: number) => Promise<number>;

/** Resolves with the page's clock at the first frame that contains `text`. */
async function waitForFrameWith({ page }: AppDriver, text: string): Promise<number> {
  const timeMs = await page.waitForFunction(
    (expected) => document.body.textContent.includes(expected) && performance.now(),
    { polling: 'raf' },
    text,
  );
  return Number(await timeMs.jsonValue());
}

/** The time from the release of the touch in `sendTouch` to the first frame with `expectedText`. */
async function measureResponse(
  app: AppDriver,
  sendTouch: () => Promise<void>,
  expectedText: string,
) {
  await setTimeout(SETTLE_DURATION_MS);
  await app.page.emulateCPUThrottling(CPU_SLOWDOWN);
  const release = await app.page.evaluateHandle(() => {
    const record = { timeMs: NaN };
    addEventListener('pointerup', ({ timeStamp }) => (record.timeMs = timeStamp), true);
    return record;
  });
  const [endMs] = await Promise.all([waitForFrameWith(app, expectedText), sendTouch()]);
  return endMs - (await release.jsonValue()).timeMs;
}

async function scanRandomCube(app: AppDriver, size: CubeSize, seed: number) {
  const cube = formatFacelets(createRandomState(size, createSeededRandom(seed)));
  await startScan(app, size, { cube });
  await scanFaces(app, 6);
  await app.waitForText('Check colours');
}

function createSolveMeasurement(size: CubeSize): Measurement {
  return async (app, seed) => {
    await scanRandomCube(app, size, seed);
    return measureResponse(app, () => app.tapControl('Solve'), 'First move');
  };
}

const MEASUREMENTS: Record<string, Measurement> = {
  async 'Start-up to the Solve tab'(app) {
    await setTimeout(SETTLE_DURATION_MS);
    await app.page.emulateCPUThrottling(CPU_SLOWDOWN);
    await app.startApp();
    return waitForFrameWith(app, 'Manual Input');
  },
  async 'Painting a 4x4 sticker'(app) {
    await app.startApp();
    await openEditor(app, 4);
    return measureResponse(app, () => tapFacelet(app, 4, 37), '1 / 16');
  },
  async 'A 4x4 Player step'(app, seed) {
    await scanRandomCube(app, 4, seed);
    await app.tapControl('Solve');
    await app.waitForText('step 0 /');
    return measureResponse(app, () => app.tapControl('Next'), 'step 1 /');
  },
  async 'Capture to 4x4 thumbnail'(app) {
    await startScan(app, 4);
    return measureResponse(app, () => app.tapControl(app.t('scan.capture')), 'Accept');
  },
  async 'Opening History with 11,000 records'(app) {
    await app.startApp({ history: 'large' });
    return measureResponse(app, () => app.tapControl('History', 'tab'), 'Average of 5');
  },
  'Solve to the first 2x2 step': createSolveMeasurement(2),
  'Solve to the first 3x3 step': createSolveMeasurement(3),
  'Solve to the first 4x4 step': createSolveMeasurement(4),
};

runMain(async () => {
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const [name, measureElapsedMs] of Object.entries(MEASUREMENTS)) {
      const timesMs: number[] = [];
      for (let seed = 0; seed < RUN_COUNT; seed++) {
        const app = await AppDriver.create(browser, server.url);
        timesMs.push(await measureElapsedMs(app, seed));
        await app.close();
      }
      const { median, max } = summarise(timesMs);
      console.log(`${name}: median ${median.toFixed(0)} ms, maximum ${max.toFixed(0)} ms`);
    }
  } finally {
    await browser.close();
    server.close();
  }
});

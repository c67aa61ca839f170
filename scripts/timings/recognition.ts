/** Hermes time of colour recognition: `npx tsx scripts/timings/recognition.ts`. */
import path from 'node:path';

import type { RecognitionRecord } from './hermes/recognition';
import { createRange } from '../../src/cube/geometry';
import { CUBE_SIZES } from '../../src/cube/types';
import { rotateFace } from '../../test/support/mistakes';
import { createRandomState, createSeededRandom } from '../../test/support/random';
import { EFFECTS, simulateScan } from '../../test/support/scanSimulator';
import { summarise } from '../benchmark/statistics';
import { runMain } from '../lib/commandLine';
import { runUnderHermes } from '../lib/hermes';

const SCAN_COUNT = 40;
const SEED = 1;

runMain(async () => {
  for (const size of CUBE_SIZES) {
    const random = createSeededRandom(SEED);
    // Every second scan has a rotated face, which takes the longest path.
    const input = createRange(SCAN_COUNT).map((index) => {
      const state = rotateFace(createRandomState(size, random), 'U', index % 2);
      return simulateScan(state, random, { effects: EFFECTS });
    });
    const entryPath = path.join(__dirname, 'hermes/recognition.ts');
    const { records } = await runUnderHermes<RecognitionRecord>(entryPath, { input });
    console.log(`${size}x${size}, ${SCAN_COUNT} scans, first call ${records[0].resolveMs} ms`);
    console.table({
      resolveMs: summarise(records.map(({ resolveMs }) => resolveMs)),
      estimateMs: summarise(records.map(({ estimateMs }) => estimateMs)),
    });
  }
});

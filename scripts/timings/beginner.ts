/** Solution length and Hermes time of the beginner method: `npx tsx scripts/timings/beginner.ts`. */
import path from 'node:path';

import type { BeginnerRecord } from './hermes/beginner';
import { createStates } from '../benchmark/states';
import { summarise } from '../benchmark/statistics';
import { runMain } from '../lib/commandLine';
import { runUnderHermes } from '../lib/hermes';

const STATE_COUNT = 1000;
const SEED = 1;

runMain(async () => {
  for (const size of [2, 3] as const) {
    const { records } = await runUnderHermes<BeginnerRecord>(
      path.join(__dirname, 'hermes/beginner.ts'),
      { input: createStates(size, STATE_COUNT, SEED) },
    );
    console.log(`${size}x${size}, ${STATE_COUNT} states, first call ${records[0].elapsedMs} ms`);
    console.table({
      moveCount: summarise(records.map(({ moveCount }) => moveCount)),
      rotationCount: summarise(records.map(({ rotationCount }) => rotationCount)),
      elapsedMs: summarise(records.map(({ elapsedMs }) => elapsedMs)),
    });
  }
});

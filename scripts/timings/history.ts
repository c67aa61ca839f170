/** Hermes time to load, summarise and extend the history: `npx tsx scripts/timings/history.ts`. */
import path from 'node:path';

import type { HistoryInput, HistoryTimings } from './hermes/history';
import { createFakeStorage } from '../../test/fakes/storage';
import { createRecords, writeRecords } from '../../test/support/history';
import { summarise } from '../benchmark/statistics';
import { runMain } from '../lib/commandLine';
import { runUnderHermes } from '../lib/hermes';

const RECORD_COUNTS = [1_000, 10_000];
const SOLVE_SHARE = 0.1;
const RUN_COUNT = 5;

async function measureHistory(recordCount: number) {
  const storage = createFakeStorage();
  const solveCount = recordCount * SOLVE_SHARE;
  await writeRecords(storage, createRecords(recordCount - solveCount, solveCount));

  const input: HistoryInput = { values: Object.fromEntries(storage.values), runCount: RUN_COUNT };
  const entryPath = path.join(__dirname, 'hermes/history.ts');
  const { records: runs } = await runUnderHermes<HistoryTimings>(entryPath, { input });
  if (runs.length !== RUN_COUNT) {
    throw new Error(`Expected ${RUN_COUNT} runs, received ${runs.length}`);
  }
  const fields = Object.keys(runs[0]) as (keyof HistoryTimings)[];
  return {
    keyCount: storage.values.size,
    kilobyteCount: Math.round(Buffer.byteLength([...storage.values.values()].join('')) / 1000),
    ...Object.fromEntries(
      fields.map((field) => [field, summarise(runs.map((run) => run[field])).median]),
    ),
  };
}

runMain(async () => {
  const rows = [];
  for (const recordCount of RECORD_COUNTS) rows.push(await measureHistory(recordCount));
  console.table(rows);
});

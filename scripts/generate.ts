/**
 * Brings `generated/` up to date: the solver tables, their asset list and the worker bundle.
 * Usage: npm run generate [-- --size N]
 *
 * Prints to standard error only, because the scripts that print JSON run after it.
 */
import { parseArgs } from 'node:util';

import { updateTableAssets, updateWorkerBundle } from './generate/modules';
import { updateTables } from './generate/tables';
import { parseSizes, runMain } from './lib/commandLine';

runMain(async () => {
  const { values } = parseArgs({ options: { size: { type: 'string' } } });
  await Promise.all(parseSizes(values.size).map(updateTables));
  updateTableAssets();
  await updateWorkerBundle();
});

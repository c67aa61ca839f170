/**
 * Brings `generated/` up to date: the solver tables, their asset list and the worker bundle.
 * Usage: npm run generate [-- --size N]
 *
 * Prints to standard error only, because the scripts that print JSON run after it.
 */
import { parseArgs } from 'node:util';

import { updateTableAssets, updateWorkerBundle } from './generate/modules';
import { updateTables } from './generate/tables';
import { parseSize, runMain } from './lib/commandLine';
import { CUBE_SIZES } from '../src/cube/types';

runMain(async () => {
  const { values } = parseArgs({ options: { size: { type: 'string' } } });
  const sizes = values.size === undefined ? CUBE_SIZES : [parseSize(values.size)];
  await Promise.all(sizes.map(updateTables));
  updateTableAssets();
  await updateWorkerBundle();
});

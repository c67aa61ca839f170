import { once } from 'node:events';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { computeHash, writeFileAtomically } from './files';
import type { CubeSize } from '../../src/cube/types';
import type { Tables } from '../../src/solvers/types';
import { bundleScript } from '../lib/bundle';
import { PROJECT_DIRECTORY } from '../lib/paths';
import {
  getManifestPath,
  getTableDirectory,
  getTablePath,
  listOwnTableFiles,
  readManifest,
} from '../lib/tableFiles';
import type { TableManifest } from '../lib/tableFiles';

const GENERATORS: Record<CubeSize, { modulePath: string; functionName: string }> = {
  2: { modulePath: './src/solvers/twoByTwo/tables', functionName: 'generateTwoByTwoTables' },
  3: {
    modulePath: './src/solvers/threeByThree/tables',
    functionName: 'generateThreeByThreeTables',
  },
  4: { modulePath: './src/solvers/fourByFour/tables', functionName: 'generateFourByFourTables' },
};

/** A `worker_threads` script that posts the tables of `size`. */
function bundleGenerator(size: CubeSize): Promise<string> {
  const { modulePath, functionName } = GENERATORS[size];
  const contents = `
    import { parentPort } from 'node:worker_threads';
    import { ${functionName} } from '${modulePath}';
    parentPort.postMessage(${functionName}());`;
  return bundleScript({
    stdin: { contents, resolveDir: PROJECT_DIRECTORY },
    platform: 'node',
  });
}

function areTablesCurrent(size: CubeSize, inputHash: string): boolean {
  return (
    existsSync(getManifestPath(size)) &&
    readManifest(size).inputHash === inputHash &&
    listOwnTableFiles(size).every(({ filePath }) => existsSync(filePath))
  );
}

function assertAscii(name: string, bytes: Uint8Array): void {
  const index = bytes.findIndex((byte) => byte < 1 || byte > 127);
  if (index !== -1) {
    throw new Error(`Table "${name}" has byte ${bytes[index]} at index ${index}, expected 1..127`);
  }
}

function writeTables(size: CubeSize, tables: Tables, inputHash: string): void {
  const byteCounts: Record<string, number> = {};
  for (const [name, bytes] of Object.entries(tables)) assertAscii(name, bytes);
  for (const [name, bytes] of Object.entries(tables)) {
    writeFileAtomically(getTablePath(size, name), bytes);
    byteCounts[name] = bytes.length;
  }
  const manifest: TableManifest = { inputHash, byteCounts };
  writeFileAtomically(getManifestPath(size), JSON.stringify(manifest, null, 2));

  for (const fileName of readdirSync(getTableDirectory(size))) {
    const { name, ext } = path.parse(fileName);
    if (ext === '.table' && !(name in tables)) rmSync(getTablePath(size, name), { force: true });
  }
}

/** Generates the tables of `size` in a thread, unless the code that generates them is unchanged. */
export async function updateTables(size: CubeSize): Promise<void> {
  const script = await bundleGenerator(size);
  const inputHash = computeHash(script);
  if (areTablesCurrent(size, inputHash)) return;

  console.error(`Generating the ${size}x${size} solver tables…`);
  const startMs = Date.now();
  const [tables] = await once(new Worker(script, { eval: true, execArgv: [] }), 'message');
  writeTables(size, tables, inputHash);
  const elapsedSeconds = ((Date.now() - startMs) / 1000).toFixed(1);
  console.error(`Generated the ${size}x${size} solver tables in ${elapsedSeconds} s`);
}

import { existsSync } from 'node:fs';
import path from 'node:path';

import { deferModules } from './deferModules';
import { computeHash, readTextIfPresent, writeFileAtomically } from './files';
import { CUBE_SIZES } from '../../src/cube/types';
import type { CubeSize } from '../../src/cube/types';
import { bundleExpression, lowerForHermes } from '../lib/bundle';
import { GENERATED_DIRECTORY } from '../lib/paths';
import { getManifestPath, listOwnTableFiles } from '../lib/tableFiles';

const HEADER = '// Written by scripts/generate.ts.';
const TABLE_ASSETS_TYPE =
  'Record<2 | 3 | 4, { name: string; byteCount: number; assetModule: number }[]>';

/** Compiling these at start-up would take longer than the rest of a first 2x2 solve. */
const DEFERRED_FUNCTIONS = {
  'src/solvers/threeByThree/solver.ts': 'createThreeByThreeSearch',
  'src/solvers/fourByFour/solver.ts': 'createFourByFourSearch',
  'src/solvers/beginner/solver.ts': 'solveWithBeginnerMethod',
  'src/recognition/resolveScan.ts': 'resolveScan',
};

/** Writes `workerBundle.ts`, which holds src/worker and everything it imports as one string. */
export async function updateWorkerBundle(): Promise<void> {
  const filePath = path.join(GENERATED_DIRECTORY, 'workerBundle.ts');
  const expression = await bundleExpression('src/worker/index.ts', [
    deferModules(DEFERRED_FUNCTIONS),
  ]);
  const header = `${HEADER} Input hash: ${computeHash(expression + lowerForHermes.toString())}`;
  if (readTextIfPresent(filePath)?.startsWith(header)) return;

  const literal = JSON.stringify(lowerForHermes(expression));
  writeFileAtomically(filePath, `${header}\nexport const WORKER_BUNDLE: string = ${literal};\n`);
}

function formatTableAssets(size: CubeSize): string {
  const tableFiles = existsSync(getManifestPath(size)) ? listOwnTableFiles(size) : [];
  const lines = tableFiles.map(({ name, byteCount, filePath }) => {
    const modulePath = path.relative(GENERATED_DIRECTORY, filePath).replaceAll(path.sep, '/');
    return `    { name: '${name}', byteCount: ${byteCount}, assetModule: require('./${modulePath}') },\n`;
  });
  return `  ${size}: [\n${lines.join('')}  ],\n`;
}

/** Writes `tableAssets.ts`, whose `require` calls make Metro ship the tables as assets. */
export function updateTableAssets(): void {
  const filePath = path.join(GENERATED_DIRECTORY, 'tableAssets.ts');
  const entries = CUBE_SIZES.map(formatTableAssets).join('');
  const content = `${HEADER}\nexport const TABLE_ASSETS: ${TABLE_ASSETS_TYPE} = {\n${entries}};\n`;
  if (readTextIfPresent(filePath) !== content) writeFileAtomically(filePath, content);
}

import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, readExport } from './exportedApp';
import { getHermesBinaryPath } from '../../scripts/lib/hermes';
import { listOwnTableFiles } from '../../scripts/lib/tableFiles';
import { CUBE_SIZES } from '../../src/cube/types';

const MAX_TABLE_BYTE_COUNT = 32_000_000;
const TABLE_FILES = CUBE_SIZES.flatMap(listOwnTableFiles);

function hashFile(filePath: string): string {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

describe.each(PLATFORMS)('the %s export', (platform) => {
  const { bundlePath, sourceMap, tablePaths } = readExport(platform);
  const findSources = (pattern: RegExp) =>
    sourceMap.sources.filter((source) => pattern.test(source));

  test('holds one copy of three', () => {
    const builds = findSources(/\/three\/(build\/|src\/Three)/).map((source) =>
      path.basename(source),
    );
    // The ES module build consists of these two files. The CommonJS build would be a second copy.
    expect(builds.sort()).toEqual(['three.core.js', 'three.module.js']);
  });

  test('holds every solver table unchanged', () => {
    const expectedHashes = TABLE_FILES.map(({ filePath }) => hashFile(filePath));
    expect(new Set(tablePaths.map(hashFile))).toEqual(new Set(expectedHashes));
  });

  test('holds no development or test code', () => {
    expect(findSources(/^\/src\//)).not.toEqual([]);
    expect(findSources(/^\/(dev|test|scripts|tools)\/|^\/src\/.*\.test\./)).toEqual([]);
  });

  test('holds no benchmark peer', () => {
    expect(findSources(/cstimer|min2phase/)).toEqual([]);
    expect(/cstimer|min2phase/i.test(readFileSync(bundlePath, 'utf8'))).toBe(false);
  });

  test("compiles to bytecode with React Native's Hermes compiler", () => {
    const compilerPath = getHermesBinaryPath('hermes-compiler/hermesc', 'hermesc');
    const bytecodePath = `${bundlePath}.hbc`;
    execFileSync(compilerPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
    expect(statSync(bytecodePath).size).toBeGreaterThan(0);
  });
});

test('the tables total at most 32 MB', () => {
  const byteCount = TABLE_FILES.reduce((sum, file) => sum + file.byteCount, 0);
  expect(byteCount).toBeLessThanOrEqual(MAX_TABLE_BYTE_COUNT);
});

test('table names stay distinct as Android resource names', () => {
  const names = TABLE_FILES.map(({ name }) => name.toLowerCase().replace(/[^a-z0-9_]/g, ''));
  expect(new Set(names).size).toBe(names.length);
});

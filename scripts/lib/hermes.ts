import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { bundleExpression, lowerForHermes } from './bundle';
import { PROJECT_DIRECTORY } from './paths';
import { listTableFiles } from './tableFiles';
import type { CubeSize } from '../../src/cube/types';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** `packagePath` is the directory under node_modules that holds one directory per system. */
export function getHermesBinaryPath(packagePath: string, binaryName: string): string {
  const binaryDirectory = BINARY_DIRECTORIES[process.platform] ?? 'linux64-bin';
  return path.join(PROJECT_DIRECTORY, 'node_modules', packagePath, binaryDirectory, binaryName);
}

export const HERMES_PATH = getHermesBinaryPath('hermes-engine-cli', 'hermes');

/** This Hermes release has no `TextEncoder`. The stand-in handles ASCII only. */
const TEXT_ENCODER_SOURCE = `
var textEncoderElapsedMs = 0;
function TextEncoder() {}
TextEncoder.prototype.encode = function (text) {
  var startMs = Date.now();
  var bytes = new Uint8Array(text.length);
  for (var index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  textEncoderElapsedMs += Date.now() - startMs;
  return bytes;
};`;

export interface HermesOptions<Output> {
  /** Embeds every table that the search of this size reads. */
  readonly tableSize?: CubeSize;
  /** Any JSON value. */
  readonly input?: unknown;
  readonly onRecord?: (record: Output) => void;
}

export interface HermesResult<Output> {
  /** The values that the module passed to `printRecord`. */
  readonly records: Output[];
  readonly peakResidentByteCount: number;
}

/** Unlike `JSON.stringify`, keeps control characters at one byte each. */
function quoteAscii(asciiText: string): string {
  return `"${asciiText.replace(/["\\\n\r]/g, (character) => JSON.stringify(character).slice(1, -1))}"`;
}

async function createProgram(entryPath: string, input: unknown, tableSize?: CubeSize) {
  const tableFiles = tableSize === undefined ? [] : listTableFiles(tableSize);
  const tableProperties = await Promise.all(
    tableFiles.map(
      async ({ name, filePath }) => `"${name}":${quoteAscii(await readFile(filePath, 'latin1'))}`,
    ),
  );
  const source = lowerForHermes(await bundleExpression(entryPath));
  return [
    TEXT_ENCODER_SOURCE,
    `var embeddedInput = ${JSON.stringify(input)};`,
    `var embeddedTableTexts = {${tableProperties.join()}};`,
    `(0, eval)(${JSON.stringify(source)});`,
  ].join('\n');
}

async function runBytecode<Output>(
  bytecodePath: string,
  onRecord?: (record: Output) => void,
): Promise<HermesResult<Output>> {
  const child = spawn(HERMES_PATH, ['-w', '-gc-print-stats', bytecodePath]);
  const records: Output[] = [];
  createInterface({ input: child.stdout }).on('line', (line) => {
    const record: Output = JSON.parse(line);
    records.push(record);
    onRecord?.(record);
  });
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'close')]);
  if (exitCode !== 0) {
    throw new Error(
      `Hermes exited with code ${exitCode}: ${errorOutput.split(/(GC|Process) stats:/)[0]}`,
    );
  }
  return { records, peakResidentByteCount: Number(/"Peak RSS": (\d+)/.exec(errorOutput)?.[1]) };
}

/**
 * Bundles the TypeScript module at `entryPath` and evaluates it from a string under
 * hermes-engine-cli, as the solver thread evaluates its bundle. The module reads its input and
 * prints its results through `hermesGlobals.ts`.
 */
export async function runUnderHermes<Output>(
  entryPath: string,
  { tableSize, input, onRecord }: HermesOptions<Output> = {},
): Promise<HermesResult<Output>> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hermes-'));
  const programPath = path.join(directory, 'program.js');
  const bytecodePath = path.join(directory, 'program.hbc');
  try {
    await writeFile(programPath, await createProgram(entryPath, input, tableSize));
    // A separate process parses the embedded tables, so that it does not count as peak memory.
    await promisify(execFile)(HERMES_PATH, [
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      programPath,
    ]);
    return await runBytecode(bytecodePath, onRecord);
  } finally {
    await rm(directory, { recursive: true });
  }
}

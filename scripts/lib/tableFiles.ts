import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_DIRECTORY } from './paths';
import type { CubeSize } from '../../src/cube/types';
import { TABLE_SIZES } from '../../src/solvers/tableSizes';
import type { Tables } from '../../src/solvers/types';

export interface TableManifest {
  /** Hash of the bundled code that generated the tables. */
  readonly inputHash: string;
  /** By table name. */
  readonly byteCounts: Readonly<Record<string, number>>;
}

export interface TableFile {
  readonly name: string;
  readonly byteCount: number;
  readonly filePath: string;
}

export function getTableDirectory(size: CubeSize): string {
  return path.join(GENERATED_DIRECTORY, `tables${size}`);
}

export function getManifestPath(size: CubeSize): string {
  return path.join(getTableDirectory(size), 'manifest.json');
}

export function getTablePath(size: CubeSize, name: string): string {
  return path.join(getTableDirectory(size), `${name}.table`);
}

export function readManifest(size: CubeSize): TableManifest {
  return JSON.parse(readFileSync(getManifestPath(size), 'utf8'));
}

/** The tables that the generator of `size` wrote. */
export function listOwnTableFiles(size: CubeSize): TableFile[] {
  return Object.entries(readManifest(size).byteCounts).map(([name, byteCount]) => ({
    name,
    byteCount,
    filePath: getTablePath(size, name),
  }));
}

/** Every table that the search of `size` reads. */
export function listTableFiles(size: CubeSize): TableFile[] {
  return TABLE_SIZES[size].flatMap(listOwnTableFiles);
}

export function readTables(size: CubeSize): Tables {
  return Object.fromEntries(
    listTableFiles(size).map(({ name, filePath }) => [
      name,
      new Uint8Array(readFileSync(filePath)),
    ]),
  );
}

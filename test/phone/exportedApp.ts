import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import { PROJECT_DIRECTORY } from '../../scripts/lib/paths';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

export interface ExportedModule {
  readonly id: number;
  /** Relative to the project, with a leading slash. */
  readonly sourcePath: string;
  readonly factorySource: string;
  readonly dependencyIds: number[];
}

export function readExport(platform: Platform) {
  const metadata = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = path.join(EXPORT_DIRECTORY, bundle);
  return {
    bundlePath,
    sourceMap: JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
    tablePaths: assets
      .filter(({ ext }) => ext === 'table')
      .map((asset) => path.join(EXPORT_DIRECTORY, asset.path)),
  };
}

/** Metro defines each module with a call `__d(factory, id, dependencyIds)`, after its polyfills. */
export function readExportedModules(platform: Platform): ExportedModule[] {
  const { bundlePath, sourceMap } = readExport(platform);
  const bundle = readFileSync(bundlePath, 'utf8');
  const definitions = [];
  runInNewContext(bundle.slice(bundle.indexOf('\n__d(')), {
    __d: (...args) => definitions.push(args),
    __r: () => {},
  });
  // The source map lists its sources in bundle order.
  const sourcePaths = sourceMap.sources.slice(-definitions.length);
  return definitions.map(([factory, id, dependencyIds], index) => ({
    id,
    sourcePath: sourcePaths[index],
    factorySource: factory.toString(),
    dependencyIds,
  }));
}

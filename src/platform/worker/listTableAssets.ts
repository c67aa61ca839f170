import { Asset } from 'expo-asset';

import type { TableSource } from './types';
import { TABLE_ASSETS } from '../../../generated/tableAssets';
import type { CubeSize } from '../../cube/types';
import { TABLE_SIZES } from '../../solvers/tableSizes';

async function readAssetText(assetModule: number): Promise<string> {
  // An Android release build holds assets as resources. This copies one to a file in the cache.
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  const response = await fetch(localUri ?? uri);
  if (!response.ok) throw new Error(`Reading ${response.url} gave status ${response.status}`);
  return response.text();
}

/** Every table that the search of `size` reads, from the assets that ship with the app. */
export function listTableAssets(size: CubeSize): TableSource[] {
  return TABLE_SIZES[size]
    .flatMap((tableSize) => TABLE_ASSETS[tableSize])
    .map(({ name, byteCount, assetModule }) => ({
      name,
      byteCount,
      readText: () => readAssetText(assetModule),
    }));
}

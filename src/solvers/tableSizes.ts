import type { CubeSize } from '../cube/types';

/** The sizes whose tables each search reads. A 4x4 solve ends with a 3x3 search. */
export const TABLE_SIZES: Readonly<Record<CubeSize, readonly CubeSize[]>> = {
  2: [2],
  3: [3],
  4: [3, 4],
};

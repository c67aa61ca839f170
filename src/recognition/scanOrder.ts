import type { Face } from '../cube/types';

/** The order of capture. */
export const SCAN_ORDER: readonly Face[] = ['F', 'R', 'B', 'L', 'U', 'D'];

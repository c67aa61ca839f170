import { useEffect } from 'react';

import type { CubeSize } from '../../cube/types';
import { useServices } from '../../platform/services';

/** Loads the solver tables of `size` in the background, so that a later solve starts at once. */
export function usePreloadTables(size: CubeSize): void {
  const { worker } = useServices();
  useEffect(() => worker.preloadTables(size), [worker, size]);
}

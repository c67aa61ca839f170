import { createObservations } from './colourModel';
import { createResult } from './confidence';
import { listCountFits } from './fit';
import type { ScanInput, ScanResult } from './types';

/**
 * Provisional colours during a scan. `input.samples` holds one to six whole faces, in any order.
 * Each further face improves the estimate of the earlier ones.
 */
export function estimateFaces(input: ScanInput): ScanResult {
  const [best] = listCountFits(input, createObservations(input));
  return createResult(input.size, best);
}

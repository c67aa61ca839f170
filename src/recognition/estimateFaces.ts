import { createObservations } from './colourModel';
import { createResult } from './confidence';
import { fitByCount } from './fit';
import type { ScanInput, ScanResult } from './types';

/**
 * Provisional colours during a scan. `input.samples` holds one to six whole faces, in any order.
 * Each further face improves the estimate of the earlier ones.
 */
export function estimateFaces(input: ScanInput): ScanResult {
  return createResult(input.size, fitByCount(input, createObservations(input)));
}

import { createObservations } from './colourModel';
import { computeConfidences } from './confidence';
import { fitByCount } from './fit';
import type { ScanInput, ScanResult } from './types';
import { COLOURS } from '../cube/types';

/**
 * Provisional colours during a scan. `input.samples` holds one to six whole faces, in any order.
 * Each further face improves the estimate of the earlier ones.
 */
export function estimateFaces(input: ScanInput): ScanResult {
  const observations = createObservations(input);
  const { labels, costs } = fitByCount(input, observations);
  return {
    facelets: labels.map((label) => COLOURS[label]),
    faceletConfidences: computeConfidences(costs, labels, observations.faceLength),
    rotatedFaces: [],
  };
}

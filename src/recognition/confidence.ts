import { findCheapestTransfers } from './countAssignment';
import type { CostMatrix, Labels } from './countAssignment';
import type { Fit } from './fit';
import type { ScanResult } from './types';
import { COLOURS } from '../cube/types';
import type { CubeSize } from '../cube/types';

/** A confidence of 1 is reserved for a facelet that the user painted. */
const MAX_CONFIDENCE = 0.99;
/** The cost margin that gives a confidence of one half. */
const NEUTRAL_MARGIN = 1.5;
const MARGIN_SCALE = 2;

/**
 * A sample's margin is the cost of giving it another colour. When that colour is at `maxCount`,
 * this includes moving one of its samples the other way.
 */
function computeConfidences(costs: CostMatrix, labels: Labels, maxCount: number): number[] {
  const { extraCosts } = findCheapestTransfers(costs, labels);
  const isFull = COLOURS.map(
    (_, colour) => labels.filter((label) => label === colour).length >= maxCount,
  );
  return labels.map((label, index) => {
    const margins = costs[index].map((cost, other) => {
      if (other === label) return Infinity;
      const exchangeCost = isFull[other] ? extraCosts[other * COLOURS.length + label] : 0;
      return cost - costs[index][label] + exchangeCost;
    });
    const confidence = 1 / (1 + Math.exp((NEUTRAL_MARGIN - Math.min(...margins)) / MARGIN_SCALE));
    return Math.min(MAX_CONFIDENCE, Math.round(confidence * 100) / 100);
  });
}

export function createResult(size: CubeSize, { labels, costs }: Fit): ScanResult {
  return {
    facelets: labels.map((label) => COLOURS[label]),
    faceletConfidences: computeConfidences(costs, labels, size * size),
    rotatedFaces: [],
  };
}

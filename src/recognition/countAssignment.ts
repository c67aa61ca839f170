import { createRange } from '../cube/geometry';
import { COLOURS } from '../cube/types';

/** `costs[sampleIndex][colourIndex]` is the negative log-likelihood of that colour. */
export type CostMatrix = readonly (readonly number[])[];

/** One index into `COLOURS` per sample. */
export type Labels = readonly number[];

const COLOUR_COUNT = COLOURS.length;

/** Keeps rounding errors from creating a negative cycle. */
const MIN_IMPROVEMENT = 1e-9;

export function sumCosts(costs: CostMatrix, labels: Labels): number {
  return labels.reduce((sum, label, index) => sum + costs[index][label], 0);
}

/** For each pair of colours, at index `from * 6 + to`, the cheapest sample to relabel. */
export function findCheapestTransfers(costs: CostMatrix, labels: Labels) {
  const extraCosts = new Array<number>(COLOUR_COUNT ** 2).fill(Infinity);
  const sampleIndices = new Array<number>(COLOUR_COUNT ** 2).fill(-1);
  for (let index = 0; index < labels.length; index++) {
    const row = costs[index];
    const from = labels[index];
    for (let to = 0; to < COLOUR_COUNT; to++) {
      const pair = from * COLOUR_COUNT + to;
      if (row[to] - row[from] < extraCosts[pair]) {
        extraCosts[pair] = row[to] - row[from];
        sampleIndices[pair] = index;
      }
    }
  }
  return { extraCosts, sampleIndices };
}

/** Bellman-Ford over the six colours. */
function findShortestPaths(extraCosts: readonly number[], source: number) {
  const distances = COLOURS.map((_, colour) => (colour === source ? 0 : Infinity));
  const predecessors = COLOURS.map(() => source);
  for (let hasChanged = true; hasChanged;) {
    hasChanged = false;
    for (let from = 0; from < COLOUR_COUNT; from++) {
      for (let to = 0; to < COLOUR_COUNT; to++) {
        const distance = distances[from] + extraCosts[from * COLOUR_COUNT + to];
        if (to !== source && distance < distances[to] - MIN_IMPROVEMENT) {
          distances[to] = distance;
          predecessors[to] = from;
          hasChanged = true;
        }
      }
    }
  }
  return { distances, predecessors };
}

/**
 * The cheapest labels that use no colour more than `maxCount` times. Successive shortest paths over
 * six nodes do this in a fraction of the time of the Hungarian algorithm on a 96×96 matrix.
 */
export function assignByCount(costs: CostMatrix, maxCount: number): Labels {
  const labels = costs.map((row) => row.indexOf(Math.min(...row)));
  const counts = COLOURS.map(() => 0);
  labels.forEach((label) => counts[label]++);

  for (const source of createRange(COLOUR_COUNT)) {
    while (counts[source] > maxCount) {
      const { extraCosts, sampleIndices } = findCheapestTransfers(costs, labels);
      const { distances, predecessors } = findShortestPaths(extraCosts, source);
      const open = distances.map((distance, to) => (counts[to] < maxCount ? distance : Infinity));
      const target = open.indexOf(Math.min(...open));
      for (let to = target; to !== source; to = predecessors[to]) {
        labels[sampleIndices[predecessors[to] * COLOUR_COUNT + to]] = to;
      }
      counts[source]--;
      counts[target]++;
    }
  }
  return labels;
}

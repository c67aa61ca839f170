/** The first item with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** The upper median of an even count. `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

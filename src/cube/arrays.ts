/** The first of `items` with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** The first of `items` with the highest score. `items` must not be empty. */
export function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  return findMinimum(items, (item) => -getScore(item));
}

/** Of items with equal keys, keeps the first. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const keys = items.map(getKey);
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** The first of `items` with the highest score. `items` must not be empty. */
export function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

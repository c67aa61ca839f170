/** The number of ways to choose `subsetSize` of `setSize` items. */
export function computeBinomial(setSize: number, subsetSize: number): number {
  let result = 1;
  for (let index = 0; index < subsetSize; index++) {
    result = (result * (setSize - index)) / (index + 1);
  }
  return result;
}

/** The lexicographic rank of the order of distinct `values`: 0 when they ascend. */
export function rankPermutation(values: ArrayLike<number>): number {
  const { length } = values;
  let rank = 0;
  for (let index = 0; index < length - 1; index++) {
    const value = values[index];
    rank *= length - index;
    for (let later = index + 1; later < length; later++) {
      if (values[later] < value) rank++;
    }
  }
  return rank;
}

/**
 * The colexicographic rank of a subset, given as ascending `indices`. The subsets of 0..n-1 take
 * the first ranks for every n.
 */
export function rankCombination(indices: readonly number[]): number {
  let rank = 0;
  for (let position = 0; position < indices.length; position++) {
    rank += computeBinomial(indices[position], position + 1);
  }
  return rank;
}

/** Reads all values but the last, which the others determine, as base-`orientationCount` digits. */
export function rankOrientation(orientation: readonly number[], orientationCount: number): number {
  let rank = 0;
  for (let index = orientation.length - 2; index >= 0; index--) {
    rank = rank * orientationCount + orientation[index];
  }
  return rank;
}

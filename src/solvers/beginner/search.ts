/** Something a stage may do: one set-up move, or one algorithm from one side of the cube. */
export interface Operator {
  readonly moveCount: number;
  /** Present for a set-up move. Two set-up moves of one face never follow each other. */
  readonly setUpFace?: string;
  /** For each facelet index, the index to which the operator moves it. */
  readonly destinations: readonly number[];
}

/** A facelet that the search follows. */
export interface TrackedFacelet {
  readonly index: number;
  /** By facelet index, the fewest moves that take a facelet from there to this one's goal. */
  readonly distances: readonly number[];
}

/** Lists the operators that may follow `previous`, or start a path, in order of preference. */
export type OperatorSource<Step extends Operator> = (previous?: Step) => readonly Step[];

/** For each facelet index, the fewest moves in which `operators` take it to one of `goalIndices`. */
export function computeDistances(
  operators: readonly Operator[],
  goalIndices: readonly number[],
): number[] {
  const distances = operators[0].destinations.map((_, index) =>
    goalIndices.includes(index) ? 0 : Infinity,
  );
  const pendingIndices = [...goalIndices];
  for (const destination of pendingIndices) {
    for (const { moveCount, destinations } of operators) {
      const source = destinations.indexOf(destination);
      if (distances[destination] + moveCount < distances[source]) {
        distances[source] = distances[destination] + moveCount;
        pendingIndices.push(source);
      }
    }
  }
  return distances;
}

/**
 * A depth-first search for a path of at most `maxMoveCount` moves that takes all of `facelets` to
 * their goals, or `null` for none. A branch ends when any one facelet is too far from its goal.
 */
export function findPath<Step extends Operator>(
  facelets: readonly TrackedFacelet[],
  listOperators: OperatorSource<Step>,
  maxMoveCount: number,
): Step[] | null {
  const distances = facelets.map((facelet) => facelet.distances);

  function extendPath(indices: number[], moveBudget: number, previous?: Step): Step[] | null {
    if (indices.every((index, tracked) => distances[tracked][index] === 0)) return [];
    for (const operator of listOperators(previous)) {
      const { destinations, setUpFace } = operator;
      if (setUpFace !== undefined && setUpFace === previous?.setUpFace) continue;
      const nextBudget = moveBudget - operator.moveCount;
      let tracked = 0;
      while (
        tracked < indices.length &&
        distances[tracked][destinations[indices[tracked]]] <= nextBudget
      ) {
        tracked++;
      }
      if (tracked < indices.length) continue;
      const rest = extendPath(moveIndices(indices, operator), nextBudget, operator);
      if (rest !== null) return [operator, ...rest];
    }
    return null;
  }

  const startIndices = facelets.map(({ index }) => index);
  return extendPath(startIndices, maxMoveCount);
}

export function moveIndices(indices: readonly number[], { destinations }: Operator): number[] {
  return indices.map((index) => destinations[index]);
}

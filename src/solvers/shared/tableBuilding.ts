/** The distance of an index that no sequence of moves reaches. */
const UNREACHED = 255;

export interface CoordinateTable<State> {
  /** One state for each coordinate value. */
  readonly representatives: readonly State[];
  /** The value after a move, at `value * moveCount + moveIndex`. */
  readonly moveTable: Int32Array;
}

/**
 * Finds every value of a coordinate by a breadth-first search from `solved`, so a coordinate needs
 * no unranking function. `rankState` must map the reachable states onto a range from 0.
 */
export function buildCoordinateTable<State, Operation>(
  solved: State,
  moves: readonly Operation[],
  applyMove: (state: State, move: Operation) => State,
  rankState: (state: State) => number,
): CoordinateTable<State> {
  const statesByValue = new Map([[rankState(solved), solved]]);
  const rowsByValue = new Map<number, number[]>();
  for (const [value, state] of statesByValue) {
    const row = moves.map((move) => {
      const nextState = applyMove(state, move);
      const nextValue = rankState(nextState);
      if (!statesByValue.has(nextValue)) statesByValue.set(nextValue, nextState);
      return nextValue;
    });
    rowsByValue.set(value, row);
  }

  const representatives = new Array<State>(statesByValue.size);
  const moveTable = new Int32Array(statesByValue.size * moves.length);
  statesByValue.forEach((state, value) => (representatives[value] = state));
  rowsByValue.forEach((row, value) => moveTable.set(row, value * moves.length));
  return { representatives, moveTable };
}

/** The number of moves from each index in 0..`indexCount`-1 to the nearest of `goalIndices`. */
export function buildDistanceTable(
  indexCount: number,
  goalIndices: readonly number[],
  moveCount: number,
  getNextIndex: (index: number, moveIndex: number) => number,
): Uint8Array {
  const distances = new Uint8Array(indexCount).fill(UNREACHED);
  const queue = new Int32Array(indexCount);
  let queueLength = 0;
  const visitIndex = (index: number, distance: number) => {
    if (distances[index] !== UNREACHED) return;
    distances[index] = distance;
    queue[queueLength++] = index;
  };

  goalIndices.forEach((index) => visitIndex(index, 0));
  for (let head = 0; head < queueLength; head++) {
    const index = queue[head];
    for (let moveIndex = 0; moveIndex < moveCount; moveIndex++) {
      visitIndex(getNextIndex(index, moveIndex), distances[index] + 1);
    }
  }
  return distances;
}

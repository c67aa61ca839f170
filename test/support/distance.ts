import { applyMove } from '../../src/cube/moves';
import { formatFacelets } from '../../src/cube/state';
import type { CubeState, Move } from '../../src/cube/types';

/** The distance of every state within `radius` moves of `centre`, by facelet string. */
function findNearbyStates(centre: CubeState, moves: readonly Move[], radius: number) {
  const distances = new Map([[formatFacelets(centre), 0]]);
  let frontier = [centre];
  for (let distance = 1; distance <= radius; distance++) {
    frontier = frontier
      .flatMap((state) => moves.map((move) => applyMove(state, move)))
      .filter((state) => {
        const key = formatFacelets(state);
        return !distances.has(key) && distances.set(key, distance);
      });
  }
  return distances;
}

/**
 * A reference for optimality that uses only the facelet model. The returned function gives the
 * exact distance from `solved` when it is at most `solvedRadius + stateRadius`, else `Infinity`.
 */
export function createDistanceOracle(
  solved: CubeState,
  moves: readonly Move[],
  solvedRadius: number,
  stateRadius: number,
) {
  const distancesFromSolved = findNearbyStates(solved, moves, solvedRadius);
  return (state: CubeState): number => {
    let shortest = Infinity;
    findNearbyStates(state, moves, stateRadius).forEach((distance, key) => {
      shortest = Math.min(shortest, distance + (distancesFromSolved.get(key) ?? Infinity));
    });
    return shortest;
  };
}

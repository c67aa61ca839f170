import { createRange } from '../../../cube/geometry';
import { buildCoordinateTable, buildDistanceTable } from '../../shared/tableBuilding';
import { encodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import type { ReductionModel } from '../model';
import { PHASE_3_MOVE_COUNT } from '../moves';
import { createCentreRanker, moveCentres, SOLVED_CENTRES } from './centres';
import { addHash, EMPTY_FILTER_BYTE, FILTER_LENGTH, hashState } from './filter';
import { CENTRE_RADII, PAIRING_RADII, WHOLE_STATE_DEPTH } from './pruning';
import { buildPairingMoveTable, movePairing, SOLVED_PAIRING } from './pairing';

const COLUMNS = createRange(PHASE_3_MOVE_COUNT);

/**
 * Calls `visitState` for every state within `radius` moves of `goal`, with a move count that
 * reaches it, which at least once is the smallest. The last layer is not stored, so it repeats.
 */
function visitNeighbourhood<State>(
  goal: State,
  radius: number,
  applyMove: (state: State, column: number) => State,
  getKey: (state: State) => number | string,
  visitState: (state: State, moveCount: number) => void,
): void {
  const visitedKeys = new Set([getKey(goal)]);
  let layer = [goal];
  visitState(goal, 0);
  for (let moveCount = 1; moveCount <= radius; moveCount++) {
    const nextLayer: State[] = [];
    for (const state of layer) {
      for (const column of COLUMNS) {
        const nextState = applyMove(state, column);
        if (moveCount < radius) {
          if (visitedKeys.has(getKey(nextState))) continue;
          visitedKeys.add(getKey(nextState));
          nextLayer.push(nextState);
        }
        visitState(nextState, moveCount);
      }
    }
    layer = nextLayer;
  }
}

function buildFilter(model: ReductionModel, centreMoves: Int32Array): Uint8Array {
  const filter = new Uint8Array(FILTER_LENGTH).fill(EMPTY_FILTER_BYTE);
  const pairingMoves = buildPairingMoveTable(model);

  visitNeighbourhood(
    { pairing: SOLVED_PAIRING, centres: 0 },
    WHOLE_STATE_DEPTH,
    ({ pairing, centres }, column) => ({
      pairing: movePairing(pairingMoves, pairing, column),
      centres: centreMoves[centres * PHASE_3_MOVE_COUNT + column],
    }),
    ({ pairing, centres }) => `${pairing},${centres}`,
    ({ pairing, centres }, moveCount) => addHash(filter, hashState(pairing, centres, moveCount)),
  );
  for (const radius of new Set(PAIRING_RADII.slice(WHOLE_STATE_DEPTH + 1))) {
    const depth = PAIRING_RADII.indexOf(radius);
    visitNeighbourhood(
      SOLVED_PAIRING,
      radius,
      (pairing, column) => movePairing(pairingMoves, pairing, column),
      (pairing) => pairing,
      (pairing) => addHash(filter, hashState(pairing, 0, depth)),
    );
  }
  return filter;
}

/** For each centre value, the mask of the columns that lead to a distance of at most `radius`. */
function buildCentreMoveMasks(centreMoves: Int32Array, distances: Uint8Array, radius: number) {
  return Array.from(distances, (_, centres) =>
    COLUMNS.filter(
      (column) => distances[centreMoves[centres * PHASE_3_MOVE_COUNT + column]] <= radius,
    ).reduce((mask, column) => mask | (1 << column), 0),
  );
}

/**
 * A column is an index into `model.phase3Moves`.
 *
 * - `reductionCentreMoves` (3 digits): at `centres * 17 + column`.
 * - `reductionCentreMasks5`, and so on for each centre radius (3 digits): by centre value.
 * - `reductionPhase3Filter`: the Bloom filter.
 */
export function generatePhase3Tables(model: ReductionModel): Tables {
  const { representatives, moveTable } = buildCoordinateTable(
    SOLVED_CENTRES,
    model.phase3Moves,
    (centres, move) => moveCentres(model, centres, move),
    createCentreRanker(model),
  );
  const distances = buildDistanceTable(
    representatives.length,
    [0],
    PHASE_3_MOVE_COUNT,
    (centres, column) => moveTable[centres * PHASE_3_MOVE_COUNT + column],
  );
  const maskTables = [3, 4, 5, 6, 7, 8, 9, 10].map((radius) => [
    `reductionCentreMasks${radius}`,
    encodeIntegers(buildCentreMoveMasks(moveTable, distances, radius), 3),
  ]);
  return {
    reductionCentreMoves: encodeIntegers(moveTable, 3),
    ...Object.fromEntries(maskTables),
    reductionPhase3Filter: buildFilter(model, moveTable),
  };
}

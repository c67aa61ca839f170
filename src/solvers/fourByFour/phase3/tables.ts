import { buildCoordinateTable } from '../../shared/tableBuilding';
import { encodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import type { ReductionModel } from '../model';
import { PHASE_3_MOVE_COUNT } from '../moves';
import { createCentreRanker, moveCentres, SOLVED_CENTRE_VALUE, SOLVED_CENTRES } from './centres';
import {
  createBitPatterns,
  FILTER_LENGTH,
  getSecondHash,
  hashState,
  PAIRING_RADIUS,
  setProbe,
  WHOLE_STATE_DEPTH,
} from './filter';
import { buildPairingMoveTable, movePairing, SOLVED_PAIRING } from './pairing';

/**
 * Calls `visitState` with each state within `radius` moves of `goal`, and its distance. The
 * outermost layer is too large to store, so its states can repeat.
 */
function visitNeighbourhood<State>(
  goal: State,
  radius: number,
  applyMove: (state: State, column: number) => State,
  getKey: (state: State) => number | string,
  visitState: (state: State, distance: number) => void,
): void {
  const visitedKeys = new Set([getKey(goal)]);
  let layer = [goal];
  visitState(goal, 0);
  for (let distance = 1; distance <= radius; distance++) {
    const nextLayer: State[] = [];
    for (const state of layer) {
      for (let column = 0; column < PHASE_3_MOVE_COUNT; column++) {
        const nextState = applyMove(state, column);
        const key = getKey(nextState);
        if (visitedKeys.has(key)) continue;
        visitState(nextState, distance);
        if (distance < radius) {
          visitedKeys.add(key);
          nextLayer.push(nextState);
        }
      }
    }
    layer = nextLayer;
  }
}

function buildFilter(model: ReductionModel, centreMoves: Int32Array): Uint8Array {
  const filter = new Uint8Array(FILTER_LENGTH);
  const patterns = createBitPatterns();
  const pairingMoves = buildPairingMoveTable(model);
  const addState = (pairing: number, centres: number, depth: number) => {
    const hash = hashState(pairing, centres, depth);
    setProbe(filter, patterns, hash);
    setProbe(filter, patterns, getSecondHash(hash));
  };

  visitNeighbourhood(
    { pairing: SOLVED_PAIRING, centres: SOLVED_CENTRE_VALUE },
    WHOLE_STATE_DEPTH,
    ({ pairing, centres }, column) => ({
      pairing: movePairing(pairingMoves, pairing, column),
      centres: centreMoves[centres * PHASE_3_MOVE_COUNT + column],
    }),
    ({ pairing, centres }) => `${pairing},${centres}`,
    ({ pairing, centres }, distance) => addState(pairing, centres, distance),
  );
  visitNeighbourhood(
    SOLVED_PAIRING,
    PAIRING_RADIUS,
    (pairing, column) => movePairing(pairingMoves, pairing, column),
    (pairing) => pairing,
    (pairing) => addState(pairing, SOLVED_CENTRE_VALUE, PAIRING_RADIUS),
  );
  // A table byte cannot be 0. One bit matches no pattern, so it stands for an empty byte.
  return filter.map((byte) => byte || 1);
}

/**
 * - `reductionCentreMoves` (3 digits): at `centreValue * PHASE_3_MOVE_COUNT + column`.
 * - `reductionPhase3Filter`: the Bloom filter.
 */
export function generatePhase3Tables(model: ReductionModel): Tables {
  const { moveTable } = buildCoordinateTable(
    SOLVED_CENTRES,
    model.phase3Moves,
    (centres, move) => moveCentres(model, centres, move),
    createCentreRanker(model),
  );
  return {
    reductionCentreMoves: encodeIntegers(moveTable, 3),
    reductionPhase3Filter: buildFilter(model, moveTable),
  };
}

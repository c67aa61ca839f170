import { computeParity } from '../../cube/arrangement';
import { getPieceSlots } from '../../cube/pieces';
import type { Slot } from '../../cube/pieces';
import { buildCentreMaskTables } from './centreMasks';
import type { CentreMaskTables } from './centreMasks';
import { createMoveSets, listMoveIndices, MOVE_COUNT } from './moves';
import type { MoveSets } from './moves';
import { createPair, listCentreSlots, listDestinations, listWingSlots, WING_COUNT } from './slots';

/** How the moves act on the pieces. Table generation and the searches both start from it. */
export interface ReductionModel extends MoveSets {
  /** The move indices of `phase3Mask`. The phase 3 tables have one column for each. */
  readonly phase3Moves: readonly number[];
  readonly centreSlots: readonly Slot[];
  readonly wingSlots: readonly Slot[];
  readonly centreMasks: CentreMaskTables;
  /** By move, then by wing slot. */
  readonly wingDestinations: readonly (readonly number[])[];
  /** The pair after a move, at `pair * MOVE_COUNT + move`. */
  readonly pairMoves: Uint16Array;
  /** By move: the parity of the permutation that it applies. */
  readonly wingParities: readonly number[];
  readonly cornerParities: readonly number[];
}

function buildPairMoveTable(wingDestinations: readonly (readonly number[])[]): Uint16Array {
  const table = new Uint16Array(createPair(WING_COUNT, 0) * MOVE_COUNT);
  wingDestinations.forEach((destinations, move) => {
    for (let first = 0; first < WING_COUNT; first++) {
      for (let second = 0; second < WING_COUNT; second++) {
        table[createPair(first, second) * MOVE_COUNT + move] = createPair(
          destinations[first],
          destinations[second],
        );
      }
    }
  });
  return table;
}

export function createReductionModel(): ReductionModel {
  const moveSets = createMoveSets();
  const { moves } = moveSets;
  const listMoveDestinations = (slots: readonly Slot[]) =>
    moves.map((move) => listDestinations(slots, move));

  const phase3Moves = listMoveIndices(moveSets.phase3Mask);
  const centreSlots = listCentreSlots();
  const wingSlots = listWingSlots(phase3Moves.map((move) => moves[move]));
  const wingDestinations = listMoveDestinations(wingSlots);
  return {
    ...moveSets,
    phase3Moves,
    centreSlots,
    wingSlots,
    centreMasks: buildCentreMaskTables(listMoveDestinations(centreSlots)),
    wingDestinations,
    pairMoves: buildPairMoveTable(wingDestinations),
    wingParities: wingDestinations.map(computeParity),
    cornerParities: listMoveDestinations(getPieceSlots(4).corners).map(computeParity),
  };
}

import { createRange } from '../../../cube/geometry';
import { buildCoordinateTable, buildDistanceTable } from '../../shared/tableBuilding';
import { encodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import { moveCentreMask, UP_DOWN_SLOTS, UP_FRONT_RIGHT_SLOTS } from '../centreMasks';
import type { ReductionModel } from '../model';
import { MOVE_COUNT } from '../moves';
import { loadCentreTables } from './centreTables';
import { AXIS_COUNT, getAxisValue, getSideValue, SIDE_COUNT } from './coordinates';
import { generateSuffixTables } from './suffixTables';

/** A move table with a column for every move. Moves outside phase 2 leave the value unchanged. */
function buildMoveTable<State>(
  { phase2Mask }: ReductionModel,
  solved: State,
  applyMove: (state: State, move: number) => State,
  getValue: (state: State) => number,
): Int32Array {
  const applyPhase2Move = (state: State, move: number) =>
    (phase2Mask >> move) & 1 ? applyMove(state, move) : state;
  return buildCoordinateTable(solved, createRange(MOVE_COUNT), applyPhase2Move, getValue).moveTable;
}

/** The side values that phase 3 can solve: those that its moves reach from the solved one. */
function listGoalSideValues(model: ReductionModel, sideMoves: Int32Array): number[] {
  const values = new Set([getSideValue(model.centreMasks, UP_FRONT_RIGHT_SLOTS, 0)]);
  for (const value of values) {
    for (const move of model.phase3Moves) values.add(sideMoves[value * MOVE_COUNT + move]);
  }
  return [...values];
}

/**
 * - `reductionAxisMoves` (2 digits), `reductionSideMoves` (1): at `value * MOVE_COUNT + move`.
 * - `reductionPhase2Distances` (1 digit): by centre coordinate.
 */
export function generatePhase2Tables(model: ReductionModel): Tables {
  const { centreMasks, wingParities } = model;
  const axisMoves = buildMoveTable(
    model,
    UP_DOWN_SLOTS,
    (mask, move) => moveCentreMask(centreMasks, mask, move),
    (mask) => getAxisValue(centreMasks, mask),
  );
  const sideMoves = buildMoveTable(
    model,
    { mask: UP_FRONT_RIGHT_SLOTS, wingParity: 0 },
    ({ mask, wingParity }, move) => ({
      mask: moveCentreMask(centreMasks, mask, move),
      wingParity: wingParity ^ wingParities[move],
    }),
    ({ mask, wingParity }) => getSideValue(centreMasks, mask, wingParity),
  );

  const goalAxisValue = getAxisValue(centreMasks, UP_DOWN_SLOTS);
  const distances = buildDistanceTable(
    AXIS_COUNT * SIDE_COUNT,
    listGoalSideValues(model, sideMoves).map((sideValue) => goalAxisValue * SIDE_COUNT + sideValue),
    MOVE_COUNT,
    (coordinate, move) =>
      axisMoves[Math.floor(coordinate / SIDE_COUNT) * MOVE_COUNT + move] * SIDE_COUNT +
      sideMoves[(coordinate % SIDE_COUNT) * MOVE_COUNT + move],
  );

  const tables = {
    reductionAxisMoves: encodeIntegers(axisMoves, 2),
    reductionSideMoves: encodeIntegers(sideMoves, 1),
    reductionPhase2Distances: encodeIntegers(distances, 1),
  };
  return { ...tables, ...generateSuffixTables(model, loadCentreTables(tables, model)) };
}

import { isPhaseTwoMove, listSolverMoves, SLICE_EDGES } from './coordinates';
import { getEdgeGroupRow, getMoveCubies, getPosition, multiplyCubies } from './cubies';
import type { Cubies } from './cubies';
import type { Position } from './tableLayout';
import type { View } from './views';
import type { Tables } from '../types';

/**
 * A cube as phase 2 sees it. A pre-move is applied before the scramble, so it comes after both
 * phases in the solution, which need not then end with a phase 2 move.
 */
export interface Variant {
  readonly preMoves: readonly number[];
  readonly position: Position;
  readonly sliceRow: number;
}

/** Cubes with the same phase 1 position, which therefore share their phase 1 paths. */
export interface Start {
  readonly view: View;
  readonly position: Position;
  readonly preMoveCount: number;
  readonly variants: readonly Variant[];
}

interface StartFactory {
  createPlainStart(view: View): Start;
  /** One start for each side face. R and R' differ by a phase 2 move, so they share a start. */
  createPreMoveStarts(view: View): Start[];
}

export function createStartFactory(tables: Tables): StartFactory {
  const moves = listSolverMoves();
  const sideTurns = moves.flatMap((move, index) =>
    isPhaseTwoMove(move) ? [] : [{ index, cubies: getMoveCubies(move) }],
  );
  const sideTurnPairs = [0, 2, 4, 6].map((first) => sideTurns.slice(first, first + 2));

  function createStart(view: View, cubes: { preMoves: number[]; cubies: Cubies }[]): Start {
    return {
      view,
      position: getPosition(tables, 'phaseOne', cubes[0].cubies),
      preMoveCount: cubes[0].preMoves.length,
      variants: cubes.map(({ preMoves, cubies }) => ({
        preMoves,
        position: getPosition(tables, 'phaseTwo', cubies),
        sliceRow: getEdgeGroupRow(cubies, SLICE_EDGES),
      })),
    };
  }

  return {
    createPlainStart: (view) => createStart(view, [{ preMoves: [], cubies: view.cubies }]),
    createPreMoveStarts: (view) =>
      sideTurnPairs.map((pair) =>
        createStart(
          view,
          pair.map(({ index, cubies }) => ({
            preMoves: [index],
            cubies: multiplyCubies(cubies, view.cubies),
          })),
        ),
      ),
  };
}

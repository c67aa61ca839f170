import {
  isPhaseTwoMove,
  listSolverMoves,
  MOVE_COUNT,
  MOVES_PER_FACE,
  SLICE_EDGES,
} from './coordinates';
import {
  getEdgeGroupRow,
  getMoveCubies,
  getPosition,
  multiplyCubies,
  SOLVED_CUBIES,
} from './cubies';
import type { Cubies } from './cubies';
import { applyPath, applyPathToRow, createPathSearch, readPath } from './pathSearch';
import type { PathVisitor } from './pathSearch';
import type { Position, SearchSpace, SpaceName } from './tableLayout';
import type { View } from './views';
import type { Move } from '../../cube/types';
import { createMoveMask, mergeMoves } from '../shared/moveSequences';
import type { SearchBudget } from '../shared/searchBudget';
import type { Tables } from '../types';

const ALL_MOVES = (1 << MOVE_COUNT) - 1;
const MIN_RETURN_LENGTH = 5;
const PHASE_TWO_LENGTH_CAP = 11;
const EXHAUSTIVE_LENGTH = 18;
const MIN_LENGTH_FOR_PRE_MOVES = 9;

interface Variant {
  readonly preMoves: readonly number[];
  readonly position: Position;
  readonly sliceRow: number;
}

interface Start {
  readonly view: View;
  readonly position: Position;
  readonly preMoveCount: number;
  readonly variants: readonly Variant[];
}

export interface LengthLimits {
  readonly maxMoveCount: number;
  readonly targetMoveCount: number;
}

export function createTwoPhaseSearch(tables: Tables, spaces: Record<SpaceName, SearchSpace>) {
  const moves = listSolverMoves();
  const phaseOne = createPathSearch(tables, 'phaseOne', spaces.phaseOne, {
    moveMask: ALL_MOVES,
    minReturnLength: MIN_RETURN_LENGTH,
  });
  const phaseTwo = createPathSearch(tables, 'phaseTwo', spaces.phaseTwo, {
    moveMask: createMoveMask(moves, isPhaseTwoMove),
    minReturnLength: 0,
  });
  const edgeGroupMoves = spaces.phaseTwo.secondMoves;
  const solvedSliceRow = getEdgeGroupRow(SOLVED_CUBIES, SLICE_EDGES);
  const preMovePairs = [3, 6, 12, 15].map((first) =>
    [first, first + 2].map((index) => ({ preMoves: [index], cubies: getMoveCubies(moves[index]) })),
  );

  function createStart(view: View, problems: { preMoves: number[]; cubies: Cubies }[]): Start {
    return {
      view,
      position: getPosition(tables, 'phaseOne', problems[0].cubies),
      preMoveCount: problems[0].preMoves.length,
      variants: problems.map(({ preMoves, cubies }) => ({
        preMoves,
        position: getPosition(tables, 'phaseTwo', cubies),
        sliceRow: getEdgeGroupRow(cubies, SLICE_EDGES),
      })),
    };
  }

  return (views: readonly View[], budget: SearchBudget, limits: LengthLimits): Move[] | null => {
    let best: Move[] | null = null;
    let maxLength = limits.maxMoveCount;
    let isFinished = false;

    function finish(start: Start, variant: Variant, path: readonly number[], length: number) {
      const outerLength = length + start.preMoveCount;
      const limit = Math.min(
        maxLength - outerLength,
        Math.max(PHASE_TWO_LENGTH_CAP, EXHAUSTIVE_LENGTH - outerLength),
      );
      const position = applyPath(spaces.phaseTwo, variant.position, path, length);
      const minLength = phaseTwo.findMinLength(position, limit);
      if (minLength > limit) return;
      const sliceRow = applyPathToRow(edgeGroupMoves, variant.sliceRow, path, length);
      const accept: PathVisitor = (tail, tailLength) => {
        if (applyPathToRow(edgeGroupMoves, sliceRow, tail, tailLength) !== solvedSliceRow)
          return false;
        best = mergeMoves(
          3,
          start.view.translateSolution([
            ...readPath(path, length),
            ...readPath(tail, tailLength),
            ...variant.preMoves,
          ]),
        );
        maxLength = best.length - 1;
        isFinished = best.length <= limits.targetMoveCount;
        budget.markSolutionFound();
        return true;
      };
      const mask = length === 0 ? ALL_MOVES : ~(7 << (path[0] - (path[0] % MOVES_PER_FACE)));
      for (let tailLength = minLength; tailLength <= limit; tailLength++) {
        if (phaseTwo.visitPaths(position, tailLength, mask, budget, accept)) return;
      }
    }

    function searchFrom(start: Start, length: number): boolean {
      if (phaseOne.findMinLength(start.position, length) > length) return false;
      return phaseOne.visitPaths(start.position, length, ALL_MOVES, budget, (path) => {
        if (
          length > 1 &&
          moves[path[1]].axis === moves[path[0]].axis &&
          isPhaseTwoMove(moves[path[1]])
        )
          return false;
        for (const variant of start.variants) {
          finish(start, variant, path, length);
          if (isFinished || budget.spendNodes(1)) return true;
        }
        return length + start.preMoveCount > maxLength;
      });
    }

    const starts = views.map((view) => createStart(view, [{ preMoves: [], cubies: view.cubies }]));
    for (let length = 0; length <= maxLength; length++) {
      if (length === MIN_LENGTH_FOR_PRE_MOVES) {
        starts.push(
          ...views.flatMap((view) =>
            preMovePairs.map((pair) =>
              createStart(
                view,
                pair.map(({ preMoves, cubies }) => ({
                  preMoves,
                  cubies: multiplyCubies(cubies, view.cubies),
                })),
              ),
            ),
          ),
        );
      }
      if (starts.some((start) => searchFrom(start, length - start.preMoveCount))) break;
    }
    return best;
  };
}

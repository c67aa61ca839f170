import { getMoveByLayers } from '../../cube/notation';
import type { CubeSize, Move, Turns } from '../../cube/types';

const TURNS_BY_QUARTER_TURN_COUNT: readonly (Turns | undefined)[] = [undefined, 1, 2, -1];

function hasSameLayers(first: Move, second: Move): boolean {
  return first.axis === second.axis && first.layers.join() === second.layers.join();
}

/** Bit `i` of the result is set when `moves[i]` satisfies `isIncluded`. At most 31 moves. */
export function createMoveMask(
  moves: readonly Move[],
  isIncluded: (move: Move, index: number) => boolean,
): number {
  return moves.reduce((mask, move, index) => mask | (Number(isIncluded(move, index)) << index), 0);
}

/**
 * For each move, the mask of the moves that may follow it in a canonical sequence: the same layers
 * never turn twice in a row, and moves on one axis, which commute, keep the order of `moves`.
 */
export function createSuccessorMasks(moves: readonly Move[]): number[] {
  return moves.map((previous, previousIndex) =>
    createMoveMask(
      moves,
      (move, index) =>
        move.axis !== previous.axis || (index > previousIndex && !hasSameLayers(move, previous)),
    ),
  );
}

/** Combines turns of the same layers within each run of one axis: `R L R` becomes `R2 L`. */
export function mergeMoves(size: CubeSize, moves: readonly Move[]): Move[] {
  const merged: Move[] = [];
  for (const move of moves) {
    let index = merged.length - 1;
    while (merged[index]?.axis === move.axis && !hasSameLayers(merged[index], move)) index--;
    if (merged[index]?.axis === move.axis) {
      const turns = TURNS_BY_QUARTER_TURN_COUNT[(merged[index].turns + move.turns + 4) % 4];
      if (turns === undefined) merged.splice(index, 1);
      else merged[index] = getMoveByLayers(size, move.axis, move.layers, turns);
    } else {
      merged.push(move);
    }
  }
  return merged;
}

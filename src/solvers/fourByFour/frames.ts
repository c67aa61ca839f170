import { applyPermutation, getMovePermutation, getSequencePermutation } from '../../cube/moves';
import type { Permutation } from '../../cube/moves';
import { parseMoves } from '../../cube/notation';
import { findScheme } from '../../cube/scheme';
import { createSolvedState } from '../../cube/state';
import type { CubeState, Move } from '../../cube/types';
import type { ReductionModel } from './model';
import { readPieceState } from './pieceState';
import type { PieceState } from './pieceState';

/**
 * The phases single out the R-L axis and its two colours. Each of the cube's three axes and each
 * of its three colour pairs can take that role, which gives nine frames to search from.
 */
export interface Frame {
  readonly pieces: PieceState;
  /** By move index in this frame: the same move on the cube as entered. */
  readonly moves: readonly Move[];
}

/** The rotations about the URF-DBL diagonal, which map Uw, Rw and Fw onto each other. */
const DIAGONAL_ROTATIONS = ['', 'x y', "y' x'"];

/** For each move made after `rotation`, the move that has the same effect before `rotation`. */
function listConjugateMoves(moves: readonly Move[], rotation: Permutation): Move[] {
  return moves.flatMap((rotatedMove) => {
    const rotatedPermutation = getMovePermutation(4, rotatedMove);
    return moves.filter((move) => {
      const permutation = getMovePermutation(4, move);
      return rotation.every(
        (source, index) => permutation[source] === rotation[rotatedPermutation[index]],
      );
    });
  });
}

export function createFrameReader(model: ReductionModel): (state: CubeState) => Frame[] {
  const rotations = DIAGONAL_ROTATIONS.map((notation) =>
    getSequencePermutation(4, parseMoves(4, notation)),
  );
  const movesByRotation = rotations.map((rotation) => listConjugateMoves(model.moves, rotation));

  return (state) => {
    const scheme = findScheme(state);
    if (scheme === null) throw new Error('Expected a valid 4x4 state, found no colour scheme');
    const solved = createSolvedState(4, scheme);
    return rotations.flatMap((cubeRotation, rotationIndex) =>
      rotations.map((colourRotation) => ({
        pieces: readPieceState(
          model,
          applyPermutation(state, cubeRotation),
          applyPermutation(solved, colourRotation),
        ),
        moves: movesByRotation[rotationIndex],
      })),
    );
  };
}

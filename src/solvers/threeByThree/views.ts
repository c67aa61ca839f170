import { getFaceIndex, listEdgeSlots, listSolverMoves, MOVES_PER_FACE } from './coordinates';
import { invertCubies } from './cubies';
import type { Cubies } from './cubies';
import { removeDuplicates } from '../../cube/arrays';
import { applyMoves, invertMoves } from '../../cube/moves';
import { parseMoves } from '../../cube/notation';
import { getPieceSlots } from '../../cube/pieces';
import type { CubeState, Move } from '../../cube/types';
import { createArrangementReader, indexFaceColours } from '../shared/arrangements';

/** An equivalent problem: the cube with another axis vertical, or the inverse of that. */
export interface View {
  readonly cubies: Cubies;
  /** Translates a solution of `cubies` into a solution of the cube as entered. */
  translateSolution(moveIndices: readonly number[]): Move[];
}

/** Returns a function that lists the distinct views of a valid state: at most six. */
export function createViewReader(): (state: CubeState) => View[] {
  const { corners, centres } = getPieceSlots(3);
  const readCorners = createArrangementReader(3, corners);
  const readEdges = createArrangementReader(3, listEdgeSlots());
  const moves = listSolverMoves();
  const axisRotations = ['', 'x', 'z'].map((notation) => parseMoves(3, notation));
  const readFaceColours = ({ facelets }: CubeState) => centres.map((index) => facelets[index]);

  return (state) => {
    const enteredFaceIndices = indexFaceColours(readFaceColours(state));
    const views = axisRotations.flatMap((rotations): View[] => {
      const rotated = applyMoves(state, rotations);
      const faceColours = readFaceColours(rotated);
      const faceIndices = indexFaceColours(faceColours);
      const cubies = {
        corners: readCorners(rotated.facelets, faceIndices),
        edges: readEdges(rotated.facelets, faceIndices),
      };
      const translateSolution = (moveIndices: readonly number[]) =>
        moveIndices.map((index) => {
          const faceIndex = enteredFaceIndices[faceColours[getFaceIndex(index)]];
          return moves[faceIndex * MOVES_PER_FACE + (index % MOVES_PER_FACE)];
        });
      return [
        { cubies, translateSolution },
        {
          cubies: invertCubies(cubies),
          translateSolution: (moveIndices) => invertMoves(3, translateSolution(moveIndices)),
        },
      ];
    });
    // Views coincide on a symmetric or self-inverse cube.
    return removeDuplicates(views, ({ cubies }) => JSON.stringify(cubies));
  };
}

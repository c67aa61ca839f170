import { applyMoves } from '../../src/cube/moves';
import { parseMoves } from '../../src/cube/notation';
import { STANDARD_SCHEME, createSolvedState } from '../../src/cube/state';
import type { CubeSize, CubeState, PartialCubeState } from '../../src/cube/types';

const SCRAMBLES: Record<CubeSize, string> = {
  2: "R U' F2 L D' B R2 U F' D2 L'",
  3: "D2 F' L2 U R' B D' F2 R U2 L' B2 D R2 F U' L B' R D F'",
  4: "Rw U' F2 Uw L D' Fw B R2 U Rw2 F' Uw' D2 L' Fw2 R",
};

export function createScrambledState(size: CubeSize, scheme = STANDARD_SCHEME): CubeState {
  return applyMoves(createSolvedState(size, scheme), parseMoves(size, SCRAMBLES[size]));
}

/** A scrambled 3x3 with only its first `paintedCount` facelets. */
export function createPartialState(paintedCount: number): PartialCubeState {
  const { size, facelets } = createScrambledState(3);
  return {
    size,
    facelets: facelets.map((colour, index) => (index < paintedCount ? colour : null)),
  };
}

import { getFaceletIndex, getFaceletLocations } from '../../cube/geometry';
import { applyMoves } from '../../cube/moves';
import { parseMoves } from '../../cube/notation';
import { STANDARD_SCHEME } from '../../cube/state';
import { FACES } from '../../cube/types';
import type { Colour, Face, Move, PartialCubeState } from '../../cube/types';
import { SCAN_ORDER } from '../../recognition/scanOrder';

/** The whole-cube rotations that bring each face to the front, the right way up for its capture. */
const ROTATIONS_FROM_FRONT: Readonly<Record<Face, string>> = {
  F: '',
  R: 'y',
  B: 'y y',
  L: "y'",
  U: "x'",
  D: 'x',
};

/** The same, from the previous face of `SCAN_ORDER`. */
const ROTATIONS_FROM_PREVIOUS: Readonly<Record<Face, string>> = {
  F: '',
  R: 'y',
  B: 'y',
  L: 'y',
  U: "y x'",
  D: "x' x'",
};

export type Instruction =
  'first' | 'firstAnySide' | `next.${'side' | 'top' | 'bottom'}` | `fromFront.${Face}`;

/** How to bring one face in front of the camera. */
export interface ScanGuide {
  /** What is known of the cube, as held before `rotations`. */
  readonly start: PartialCubeState;
  readonly rotations: readonly Move[];
  readonly instruction: Instruction;
  /** The centres at the front and on top afterwards. Only a 3x3 has them, and only when known. */
  readonly frontColour: Colour | null;
  readonly topColour: Colour | null;
}

const getCentreIndex = (face: Face) => getFaceletIndex(3, face, 1, 1);

/** Fills in the centres of a 3x3, for as long as it is held with green in front and white on top. */
function addExpectedCentres(state: PartialCubeState): PartialCubeState {
  const { size, facelets } = state;
  const isExpected = (face: Face) =>
    [null, STANDARD_SCHEME[face]].includes(facelets[getCentreIndex(face)]);
  if (size !== 3 || !FACES.every(isExpected)) return state;
  return {
    size,
    facelets: getFaceletLocations(size).map(({ face }, index) =>
      index === getCentreIndex(face) ? STANDARD_SCHEME[face] : facelets[index],
    ),
  };
}

function chooseInstruction(
  state: PartialCubeState,
  face: Face,
  isInSequence: boolean,
): Instruction {
  if (face === 'F' && state.facelets.every((colour) => colour === null)) {
    return state.size === 3 ? 'first' : 'firstAnySide';
  }
  if (!isInSequence) return `fromFront.${face}`;
  if (face === 'U') return 'next.top';
  return face === 'D' ? 'next.bottom' : 'next.side';
}

/** `heldFace` is the face last accepted on this screen, or `null` when the grip is unknown. */
export function createScanGuide(
  state: PartialCubeState,
  face: Face,
  heldFace: Face | null,
): ScanGuide {
  const { size } = state;
  const isInSequence = heldFace === SCAN_ORDER[SCAN_ORDER.indexOf(face) - 1];
  const start = applyMoves(
    addExpectedCentres(state),
    parseMoves(size, isInSequence ? ROTATIONS_FROM_FRONT[heldFace] : ''),
  );
  const rotations = parseMoves(
    size,
    (isInSequence ? ROTATIONS_FROM_PREVIOUS : ROTATIONS_FROM_FRONT)[face],
  );
  const { facelets } = applyMoves(start, rotations);
  return {
    start,
    rotations,
    instruction: chooseInstruction(state, face, isInSequence),
    frontColour: size === 3 ? facelets[getCentreIndex('F')] : null,
    topColour: size === 3 ? facelets[getCentreIndex('U')] : null,
  };
}

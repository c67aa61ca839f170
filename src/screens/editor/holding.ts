import {
  FACE_BASES,
  createRange,
  getFaceByNormal,
  getFaceletIndex,
  getFaceletIndexAt,
  getFaceletLocations,
} from '../../cube/geometry';
import { STANDARD_SCHEME } from '../../cube/state';
import { FACES } from '../../cube/types';
import type { Colour, CubeSize, Face, PartialCubeState, Vector } from '../../cube/types';

export const ENTRY_ORDER: readonly Face[] = ['F', 'R', 'B', 'L', 'U', 'D'];

/** A side of a face, as the face is drawn in the net. */
export type Side = 'top' | 'right' | 'bottom' | 'left';

export interface Neighbour {
  readonly face: Face;
  /** Its facelets along the shared edge, left to right or top to bottom. */
  readonly faceletIndices: readonly number[];
}

/** The centres that tell the user how to hold a 3x3. */
export interface HoldingColours {
  readonly facing: Colour;
  readonly top: Colour;
}

function negateVector([x, y, z]: Vector): Vector {
  return [-x, -y, -z];
}

export function getNeighbour(size: CubeSize, face: Face, side: Side): Neighbour {
  const { right, down } = FACE_BASES[face];
  const normal = { top: negateVector(down), right, bottom: down, left: negateVector(right) }[side];
  const lineIndex = side === 'top' || side === 'left' ? 0 : size - 1;
  const faceletIndices = createRange(size).map((offset) => {
    const [row, column] =
      side === 'top' || side === 'bottom' ? [lineIndex, offset] : [offset, lineIndex];
    const { position } = getFaceletLocations(size)[getFaceletIndex(size, face, row, column)];
    return getFaceletIndexAt(size, position, normal);
  });
  return { face: getFaceByNormal(normal), faceletIndices };
}

/**
 * An empty centre is taken from the standard orientation, unless a painted centre contradicts it.
 * Returns `null` for a size without fixed centres, and when a centre is unknown.
 */
export function findHoldingColours(
  { size, facelets }: PartialCubeState,
  facingFace: Face,
): HoldingColours | null {
  if (size !== 3) return null;
  const getCentre = (face: Face) => facelets[getFaceletIndex(size, face, 1, 1)];
  const isStandard = FACES.every((face) => [null, STANDARD_SCHEME[face]].includes(getCentre(face)));
  const [facing, top] = [facingFace, getNeighbour(size, facingFace, 'top').face].map((face) =>
    isStandard ? STANDARD_SCHEME[face] : getCentre(face),
  );
  return facing !== null && top !== null && facing !== top ? { facing, top } : null;
}

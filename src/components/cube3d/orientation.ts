import { Euler, MathUtils, Quaternion, Vector3 } from 'three';

import { getFaceVisibility } from './camera';
import { findMaximum } from '../../cube/arrays';
import { FACE_BASES, getFaceletLocations } from '../../cube/geometry';
import { FACES } from '../../cube/types';
import type { CubeSize, Face } from '../../cube/types';

const DEFAULT_PITCH_DEGREES = 28;
const DEFAULT_YAW_DEGREES = -33;

/** Below this visibility a face is too foreshortened to read. */
const MIN_READABLE_VISIBILITY = 0.2;

function createOrientation(pitchDegrees: number, yawDegrees: number): Quaternion {
  return new Quaternion().setFromEuler(
    new Euler(MathUtils.degToRad(pitchDegrees), MathUtils.degToRad(yawDegrees), 0),
  );
}

/** Shows F, U and R, with F largest. */
export const DEFAULT_ORIENTATION = createOrientation(DEFAULT_PITCH_DEGREES, DEFAULT_YAW_DEGREES);
/** Shows F, D and R, with F largest. */
export const BELOW_ORIENTATION = createOrientation(-DEFAULT_PITCH_DEGREES, DEFAULT_YAW_DEGREES);

/** Each rotation brings its face to the front, upright as in the net. */
const FACE_ROTATIONS: Readonly<Record<Face, Quaternion>> = {
  F: createOrientation(0, 0),
  R: createOrientation(0, -90),
  B: createOrientation(0, 180),
  L: createOrientation(0, 90),
  U: createOrientation(90, 0),
  D: createOrientation(-90, 0),
};

/** The eight views of a corner that keep U on top. The default view is first. */
const CORNER_ORIENTATIONS = [DEFAULT_ORIENTATION, BELOW_ORIENTATION].flatMap((orientation) =>
  (['F', 'R', 'L', 'B'] as const).map((face) => orientation.clone().multiply(FACE_ROTATIONS[face])),
);

/** The default view, with `face` in the position of F. */
export function getFaceOrientation(face: Face): Quaternion {
  return DEFAULT_ORIENTATION.clone().multiply(FACE_ROTATIONS[face]);
}

export function getFacingFace(orientation: Quaternion): Face {
  return findMaximum(FACES, (face) => getFaceVisibility(orientation, FACE_BASES[face].normal));
}

/** The view that shows the most of these facelets, and among those views shows them largest. */
export function findOrientationForFacelets(
  size: CubeSize,
  faceletIndices: readonly number[],
): Quaternion {
  const locations = getFaceletLocations(size);
  const candidates = [...CORNER_ORIENTATIONS, getFaceOrientation('U'), getFaceOrientation('D')];
  return findMaximum(candidates, (orientation) => {
    const visibilities = faceletIndices
      .map((index) => getFaceVisibility(orientation, locations[index].normal))
      .filter((visibility) => visibility > MIN_READABLE_VISIBILITY);
    const visibilitySum = visibilities.reduce((sum, visibility) => sum + visibility, 0);
    // The fraction is below 1, so it only breaks ties. Rounding keeps equal views in list order.
    return visibilities.length + Number((visibilitySum / (faceletIndices.length + 1)).toFixed(6));
  });
}

/** The face normal that points up the most, in view coordinates. */
function getUpAxis(orientation: Quaternion): Vector3 {
  const normals = FACES.map((face) =>
    new Vector3(...FACE_BASES[face].normal).applyQuaternion(orientation),
  );
  return findMaximum(normals, ({ y }) => y);
}

/** Spins the cube about its own upright axis by `yaw`, then tilts it towards the viewer by `pitch`. */
export function rotateOrientation(orientation: Quaternion, yaw: number, pitch: number): Quaternion {
  return orientation
    .clone()
    .premultiply(new Quaternion().setFromAxisAngle(getUpAxis(orientation), yaw))
    .premultiply(new Quaternion().setFromAxisAngle(new Vector3(1, 0, 0), pitch))
    .normalize();
}

/** Removes the roll, so that the upright axis is vertical on screen. Visible faces stay visible. */
export function levelOrientation(orientation: Quaternion): Quaternion {
  const { x, y } = getUpAxis(orientation);
  const correction = new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), Math.atan2(x, y));
  return orientation.clone().premultiply(correction);
}

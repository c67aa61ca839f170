import { Vector3 } from 'three';
import type { Quaternion } from 'three';

import { getFaceVisibility } from './camera';
import { getAxisVector, getMoveRotation, QUARTER_TURN } from './layerRotation';
import { findMaximum } from '../../cube/arrays';
import { FACE_BASES } from '../../cube/geometry';
import { AXES, FACES } from '../../cube/types';
import type { CubeSize, Move } from '../../cube/types';

/** In cubie widths. The distance between an end of the arrow and the edge of its face. */
const END_MARGIN = 0.1;
/** The arrow also crosses a second side that has this share of the first one's visibility. */
const MIN_VISIBILITY_RATIO = 0.7;

/** Two straight segments on the surface of the cube, in cube coordinates. */
export type ArrowPath = readonly [tail: Vector3, bend: Vector3, tip: Vector3];

/**
 * One arrow for each layer that `move` turns. It runs along the side of the layer that the camera
 * sees best, so back, left and bottom turns are as visible as the others.
 */
export function createArrowPaths(size: CubeSize, move: Move, orientation: Quaternion): ArrowPath[] {
  const axis = getAxisVector(move.axis);
  const direction = Math.sign(getMoveRotation(size, move).angle);
  const getNextNormal = (normal: Vector3, step: 1 | -1) =>
    normal.clone().applyAxisAngle(axis, direction * step * QUARTER_TURN);
  const getVisibility = (normal: Vector3) => getFaceVisibility(orientation, normal.toArray());

  const sideNormals = FACES.map((face) => FACE_BASES[face].normal)
    .filter((normal) => normal[AXES.indexOf(move.axis)] === 0)
    .map((normal) => new Vector3(...normal));
  const mainNormal = findMaximum(sideNormals, getVisibility);
  const minVisibility = MIN_VISIBILITY_RATIO * Math.abs(getVisibility(mainNormal));
  const [firstNormal, lastNormal] = ([-1, 1] as const)
    .map((step) => getNextNormal(mainNormal, step))
    .map((normal) => (getVisibility(normal) > minVisibility ? normal : mainNormal));

  const createEndPoint = (normal: Vector3, step: 1 | -1) =>
    getNextNormal(normal, step)
      .multiplyScalar(size / 2 - END_MARGIN)
      .addScaledVector(normal, size / 2);
  const tail = createEndPoint(firstNormal, -1);
  const tip = createEndPoint(lastNormal, 1);
  const bend = firstNormal.clone();
  if (lastNormal !== firstNormal) bend.add(lastNormal);
  bend.multiplyScalar(size / 2);

  return move.layers.map((layer) => {
    const offset = axis.clone().multiplyScalar(layer - (size - 1) / 2);
    return [tail.clone().add(offset), bend.clone().add(offset), tip.clone().add(offset)];
  });
}

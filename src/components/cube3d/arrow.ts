import { Vector3 } from 'three';
import type { Quaternion } from 'three';

import { getFaceVisibility } from './camera';
import { findMaximum } from './findMaximum';
import { getAxisVector, getMoveRotation, QUARTER_TURN } from './layerRotation';
import { MIN_READABLE_VISIBILITY } from './orientation';
import { createRange, FACE_BASES } from '../../cube/geometry';
import { AXES, FACES } from '../../cube/types';
import type { CubeSize, Move } from '../../cube/types';

/** In cubie widths. The radius of the bend around an edge, and so the height above the faces. */
const BEND_RADIUS = 0.08;
const BEND_SEGMENT_COUNT = 4;
/** In cubie widths. The distance between an end of the arrow and the edge of its face. */
const END_MARGIN = 0.08;

/**
 * The centre line of an arrow on each layer that `move` turns, from tail to tip. It crosses the
 * one or two sides of the layer that the camera sees, so that the tip is never hidden.
 */
export function createArrowPaths(size: CubeSize, move: Move, orientation: Quaternion): Vector3[][] {
  const axis = getAxisVector(move.axis);
  const direction = Math.sign(getMoveRotation(size, move).angle);
  const rotate = (vector: Vector3, quarterTurns: number) =>
    vector.clone().applyAxisAngle(axis, direction * quarterTurns * QUARTER_TURN);
  const getVisibility = (normal: Vector3) => getFaceVisibility(orientation, normal.toArray());

  const sideNormals = FACES.map((face) => FACE_BASES[face].normal)
    .filter((normal) => normal[AXES.indexOf(move.axis)] === 0)
    .map((normal) => new Vector3(...normal));
  const mainNormal = findMaximum(sideNormals, getVisibility);
  const isReadable = (normal: Vector3) => getVisibility(normal) > MIN_READABLE_VISIBILITY;
  const firstNormal = isReadable(rotate(mainNormal, -1)) ? rotate(mainNormal, -1) : mainNormal;
  const lastNormal = isReadable(rotate(mainNormal, 1)) ? rotate(mainNormal, 1) : mainNormal;

  const createEndPoint = (normal: Vector3, side: 1 | -1) =>
    rotate(normal, side)
      .multiplyScalar(size / 2 - END_MARGIN)
      .addScaledVector(normal, size / 2 + BEND_RADIUS);
  const edge = firstNormal
    .clone()
    .add(lastNormal)
    .multiplyScalar(size / 2);
  const bend = createRange(firstNormal === lastNormal ? 0 : BEND_SEGMENT_COUNT + 1).map((index) =>
    rotate(firstNormal, index / BEND_SEGMENT_COUNT)
      .multiplyScalar(BEND_RADIUS)
      .add(edge),
  );
  const path = [createEndPoint(firstNormal, -1), ...bend, createEndPoint(lastNormal, 1)];

  return move.layers.map((layer) =>
    path.map((point) => point.clone().addScaledVector(axis, layer - (size - 1) / 2)),
  );
}

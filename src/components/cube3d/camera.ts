import { Box3, MathUtils, Ray, Vector3 } from 'three';
import type { Quaternion } from 'three';

import { findMaximum } from '../../cube/arrays';
import { FACE_BASES, getFaceletIndex } from '../../cube/geometry';
import { FACES } from '../../cube/types';
import type { CubeSize, Vector } from '../../cube/types';

/** In points. `y` ascends downwards. */
export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

/** Everything that maps cube coordinates (cubie widths from its centre) to the screen. */
export interface Projection {
  readonly size: CubeSize;
  readonly orientation: Quaternion;
  readonly zoom: number;
  readonly viewport: Viewport;
}

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 2.5;

/** In cube widths. The camera is on the positive z axis. */
export const CAMERA_DISTANCE = 4;
/** In cube widths. This sphere contains the cube in every orientation and during every turn. */
const BOUNDING_RADIUS = Math.sqrt(3) / 2;
/** The sphere's share of the viewport at zoom 1. The rest is for the glow and for view drags. */
const VIEWPORT_FILL = 0.91;

export function subtractPoints(a: ScreenPoint, b: ScreenPoint): ScreenPoint {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function clampZoom(zoom: number): number {
  return MathUtils.clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** In points. */
export function getFocalLength({ viewport, zoom }: Projection): number {
  const halfAngle = Math.asin(BOUNDING_RADIUS / CAMERA_DISTANCE);
  const sphereRadius = (VIEWPORT_FILL * Math.min(viewport.width, viewport.height)) / 2;
  return (zoom * sphereRadius) / Math.tan(halfAngle);
}

/** The length on screen, in points, of a cube edge at the depth of the cube's centre. */
export function getCubeScreenWidth(projection: Projection): number {
  return getFocalLength(projection) / CAMERA_DISTANCE;
}

export function projectPoint(projection: Projection, point: Vector3): ScreenPoint {
  const { size, orientation, viewport } = projection;
  const { x, y, z } = point.clone().divideScalar(size).applyQuaternion(orientation);
  const scale = getFocalLength(projection) / (CAMERA_DISTANCE - z);
  return { x: viewport.width / 2 + x * scale, y: viewport.height / 2 - y * scale };
}

/** The cosine of the angle at which the camera sees a face's centre. Positive means visible. */
export function getFaceVisibility(orientation: Quaternion, normal: Vector): number {
  const viewNormal = new Vector3(...normal).applyQuaternion(orientation);
  const toCamera = new Vector3(0, 0, CAMERA_DISTANCE).addScaledVector(viewNormal, -0.5);
  return viewNormal.dot(toCamera.normalize());
}

/** The index of the facelet under `point`, or `null` for empty space. */
export function pickFacelet(projection: Projection, point: ScreenPoint): number | null {
  const { size, orientation, viewport } = projection;
  const toCubeSpace = orientation.clone().invert();
  const origin = new Vector3(0, 0, CAMERA_DISTANCE * size).applyQuaternion(toCubeSpace);
  const direction = new Vector3(
    point.x - viewport.width / 2,
    viewport.height / 2 - point.y,
    -getFocalLength(projection),
  );
  const ray = new Ray(origin, direction.normalize().applyQuaternion(toCubeSpace));
  const bounds = new Box3(new Vector3().setScalar(-size / 2), new Vector3().setScalar(size / 2));
  const hit = ray.intersectBox(bounds, new Vector3());
  if (hit === null) return null;

  const getDistanceAlong = (vector: Vector) => hit.dot(new Vector3(...vector));
  const getCellIndex = (vector: Vector) =>
    MathUtils.clamp(Math.floor(getDistanceAlong(vector) + size / 2), 0, size - 1);
  const face = findMaximum(FACES, (candidate) => getDistanceAlong(FACE_BASES[candidate].normal));
  const { right, down } = FACE_BASES[face];
  return getFaceletIndex(size, face, getCellIndex(down), getCellIndex(right));
}

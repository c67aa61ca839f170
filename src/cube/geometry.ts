import { AXES, CUBE_SIZES, FACES } from './types';
import type { Axis, CubeSize, Face, Turns, Vector } from './types';

/** The outward normal of a face, and the directions in which its columns and rows ascend. */
export interface FaceBasis {
  readonly normal: Vector;
  readonly right: Vector;
  readonly down: Vector;
}

export const FACE_BASES: Readonly<Record<Face, FaceBasis>> = {
  U: { normal: [0, 1, 0], right: [1, 0, 0], down: [0, 0, 1] },
  R: { normal: [1, 0, 0], right: [0, 0, -1], down: [0, -1, 0] },
  F: { normal: [0, 0, 1], right: [1, 0, 0], down: [0, -1, 0] },
  D: { normal: [0, -1, 0], right: [1, 0, 0], down: [0, 0, -1] },
  L: { normal: [-1, 0, 0], right: [0, 0, 1], down: [0, -1, 0] },
  B: { normal: [0, 0, -1], right: [-1, 0, 0], down: [0, -1, 0] },
};

export interface FaceletLocation {
  readonly face: Face;
  readonly row: number;
  readonly column: number;
  /** Centre of the facelet's cubie, in cubie widths from the centre of the cube. */
  readonly position: Vector;
  readonly normal: Vector;
}

/** Returns a function that computes the value for each size once, on first use. */
export function memoiseBySize<Value>(
  computeValue: (size: CubeSize) => Value,
): (size: CubeSize) => Value {
  const values: Partial<Record<CubeSize, Value>> = {};
  return (size) => (values[size] ??= computeValue(size));
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function getFaceletCount(size: CubeSize): number {
  return FACES.length * size * size;
}

export function findSizeByFaceletCount(faceletCount: number): CubeSize | undefined {
  return CUBE_SIZES.find((size) => getFaceletCount(size) === faceletCount);
}

export function getFaceletIndex(size: CubeSize, face: Face, row: number, column: number): number {
  return (FACES.indexOf(face) * size + row) * size + column;
}

export function getFaceFaceletIndices(size: CubeSize, face: Face): number[] {
  const firstIndex = getFaceletIndex(size, face, 0, 0);
  return createRange(size * size).map((offset) => firstIndex + offset);
}

export function getOppositeFace(face: Face): Face {
  return FACES[(FACES.indexOf(face) + 3) % FACES.length];
}

function locateFacelet(size: CubeSize, face: Face, row: number, column: number): FaceletLocation {
  const { normal, right, down } = FACE_BASES[face];
  const radius = (size - 1) / 2;
  const getCoordinate = (axisIndex: number) =>
    normal[axisIndex] * radius +
    right[axisIndex] * (column - radius) +
    down[axisIndex] * (row - radius);
  const position: Vector = [getCoordinate(0), getCoordinate(1), getCoordinate(2)];
  return { face, row, column, position, normal };
}

/** The location of every facelet, by facelet index. */
export const getFaceletLocations = memoiseBySize((size): readonly FaceletLocation[] =>
  FACES.flatMap((face) =>
    createRange(size * size).map((offset) =>
      locateFacelet(size, face, Math.floor(offset / size), offset % size),
    ),
  ),
);

export function computeDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** `normal` must be an axis-aligned unit vector. */
export function getFaceByNormal(normal: Vector): Face {
  return FACES[FACES.findIndex((face) => computeDotProduct(FACE_BASES[face].normal, normal) === 1)];
}

/** The inverse of `getFaceletLocations`. */
export function getFaceletIndexAt(size: CubeSize, position: Vector, normal: Vector): number {
  const face = getFaceByNormal(normal);
  const { right, down } = FACE_BASES[face];
  const radius = (size - 1) / 2;
  const row = computeDotProduct(position, down) + radius;
  const column = computeDotProduct(position, right) + radius;
  return getFaceletIndex(size, face, row, column);
}

/** The index along `axis` of the layer that contains the cubie at `position`. */
export function getLayerIndex(size: CubeSize, position: Vector, axis: Axis): number {
  return position[AXES.indexOf(axis)] + (size - 1) / 2;
}

function rotateClockwise([x, y, z]: Vector, axis: Axis): Vector {
  switch (axis) {
    case 'x':
      return [x, z, -y];
    case 'y':
      return [-z, y, x];
    case 'z':
      return [y, -x, z];
  }
}

/** Rotates about `axis`. `turns` is viewed from the positive end of the axis. */
export function rotateVector(vector: Vector, axis: Axis, turns: Turns): Vector {
  const quarterTurnCount = turns === -1 ? 3 : turns;
  let rotated = vector;
  for (let count = 0; count < quarterTurnCount; count++) {
    rotated = rotateClockwise(rotated, axis);
  }
  return rotated;
}

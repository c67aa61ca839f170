import { computeCrossProduct, computeDotProduct } from '../cube/geometry';
import type { Vector } from '../cube/types';

/** The rows of a symmetric 3×3 matrix. */
export type Matrix = readonly [Vector, Vector, Vector];

export const ZERO: Vector = [0, 0, 0];
export const ONES: Vector = [1, 1, 1];

/** `a + factor · b`. */
export function addVectors(a: Vector, b: Vector, factor = 1): Vector {
  return [a[0] + factor * b[0], a[1] + factor * b[1], a[2] + factor * b[2]];
}

export function multiplyElements(a: Vector, b: Vector): Vector {
  return [a[0] * b[0], a[1] * b[1], a[2] * b[2]];
}

export function mapElements(a: Vector, convert: (value: number) => number): Vector {
  return [convert(a[0]), convert(a[1]), convert(a[2])];
}

export function scaleVector(a: Vector, factor: number): Vector {
  return addVectors(ZERO, a, factor);
}

/** `a + factor · b`. */
export function addMatrices(a: Matrix, b: Matrix, factor = 1): Matrix {
  return [
    addVectors(a[0], b[0], factor),
    addVectors(a[1], b[1], factor),
    addVectors(a[2], b[2], factor),
  ];
}

export function transformVector(matrix: Matrix, a: Vector): Vector {
  return [
    computeDotProduct(matrix[0], a),
    computeDotProduct(matrix[1], a),
    computeDotProduct(matrix[2], a),
  ];
}

/** `diag(scale) · matrix · diag(scale)`. */
export function scaleMatrix(matrix: Matrix, scale: Vector): Matrix {
  const scaleRow = (row: number) => scaleVector(multiplyElements(matrix[row], scale), scale[row]);
  return [scaleRow(0), scaleRow(1), scaleRow(2)];
}

export function computeDeterminant([a, b, c]: Matrix): number {
  return computeDotProduct(a, computeCrossProduct(b, c));
}

export function invertMatrix(matrix: Matrix): Matrix {
  const [a, b, c] = matrix;
  const factor = 1 / computeDeterminant(matrix);
  return [
    scaleVector(computeCrossProduct(b, c), factor),
    scaleVector(computeCrossProduct(c, a), factor),
    scaleVector(computeCrossProduct(a, b), factor),
  ];
}

/** The covariance of an error that is `together` in all elements at once and `apart` in each. */
export function createCovariance(together: number, apart: number): Matrix {
  const shared = together ** 2;
  const total = shared + apart ** 2;
  return [
    [total, shared, shared],
    [shared, total, shared],
    [shared, shared, total],
  ];
}

/** The squared Mahalanobis length of `a`. Unrolled, since it runs for every sample and colour. */
export function measureDeviation(a: Vector, precision: Matrix): number {
  const x = a[0];
  const y = a[1];
  const z = a[2];
  const first = precision[0];
  const second = precision[1];
  return (
    x * (x * first[0] + 2 * (y * first[1] + z * first[2])) +
    y * (y * second[1] + 2 * z * second[2]) +
    z * z * precision[2][2]
  );
}

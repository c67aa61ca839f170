import { Vector3 } from 'three';

import { FACE_BASES } from '../../cube/geometry';
import { getMoveDefinition } from '../../cube/notation';
import { AXES } from '../../cube/types';
import type { Axis, CubeSize, Move } from '../../cube/types';

export const QUARTER_TURN = Math.PI / 2;

export interface LayerRotation {
  readonly axis: Axis;
  /** Ascending and adjacent layer indices. */
  readonly layers: readonly number[];
  /** In radians, anticlockwise when viewed from the positive end of `axis`. */
  readonly angle: number;
}

export function getAxisVector(axis: Axis): Vector3 {
  return new Vector3().setComponent(AXES.indexOf(axis), 1);
}

/** The rotation that performs `move`. A half turn goes clockwise as seen from its own face. */
export function getMoveRotation(size: CubeSize, { notation, axis, layers }: Move): LayerRotation {
  const { face, faceTurns } = getMoveDefinition(size, notation);
  const faceSign = FACE_BASES[face].normal[AXES.indexOf(axis)];
  return { axis, layers, angle: -faceSign * faceTurns * QUARTER_TURN };
}

import { BufferGeometry, DoubleSide, Float32BufferAttribute, ShaderMaterial } from 'three';
import type { Vector3 } from 'three';

import { DISTANCE_CHUNK, parseRawColour } from './shaderChunks';
import type { Move } from '../../../cube/types';
import { colours } from '../../../theme';
import { getAxisVector } from '../layerRotation';

/** The two triangles between points i and i + 1, as [point offset, side of the centre line]. */
const SEGMENT_CORNERS = [
  [0, -1],
  [1, -1],
  [1, 1],
  [0, -1],
  [1, 1],
  [0, 1],
];
const RIBBON_HALF_WIDTH = 0.5;

/** A ribbon one layer wide along each path. The shader cuts the arrow out of it. */
export function createArrowGeometry(move: Move, paths: readonly Vector3[][]): BufferGeometry {
  const axis = getAxisVector(move.axis);
  const headCount = move.turns === 2 ? 2 : 1;
  const positions: number[] = [];
  const ribbonValues: number[] = [];
  for (const path of paths) {
    const distances = [0];
    for (let index = 1; index < path.length; index++) {
      distances.push(distances[index - 1] + path[index].distanceTo(path[index - 1]));
    }
    const length = distances[path.length - 1];
    for (let index = 0; index < path.length - 1; index++) {
      for (const [offset, side] of SEGMENT_CORNERS) {
        const across = side * RIBBON_HALF_WIDTH;
        positions.push(...path[index + offset].clone().addScaledVector(axis, across));
        ribbonValues.push(length - distances[index + offset], across, length, headCount);
      }
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('ribbon', new Float32BufferAttribute(ribbonValues, 4));
}

const VERTEX_SHADER = /* glsl */ `
  // The distance from the tip, the distance from the centre line, the length and the head count.
  attribute vec4 ribbon;
  varying vec4 vRibbon;

  void main() {
    vRibbon = ribbon;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${DISTANCE_CHUNK}
  uniform vec3 fillColour;
  uniform vec3 outlineColour;
  varying vec4 vRibbon;

  const float OUTLINE_WIDTH = 0.075;
  const float END_INSET = 0.09;
  const float SHAFT_HALF_WIDTH = 0.13;
  const float HEAD_LENGTH = 0.8;
  const float HEAD_HALF_WIDTH = 0.4;
  const float HEAD_SPACING = 0.66;

  // A triangle with its tip at the origin and its base at x = HEAD_LENGTH.
  float measureHead(vec2 point) {
    point.y = abs(point.y);
    vec2 corner = vec2(HEAD_LENGTH, HEAD_HALF_WIDTH);
    float edgeDistance = min(
      measureSegment(point, vec2(0.0), corner),
      measureSegment(point, vec2(HEAD_LENGTH, 0.0), corner));
    bool isInside = point.x < HEAD_LENGTH && point.y * corner.x < point.x * corner.y;
    return isInside ? -edgeDistance : edgeDistance;
  }

  void main() {
    vec2 point = vRibbon.xy - vec2(END_INSET, 0.0);
    vec2 tail = vec2(vRibbon.z - 2.0 * END_INSET - SHAFT_HALF_WIDTH, 0.0);
    float shaft = measureSegment(point, vec2(0.6 * HEAD_LENGTH, 0.0), tail) - SHAFT_HALF_WIDTH;
    float rearHead = measureHead(point - vec2((vRibbon.w - 1.0) * HEAD_SPACING, 0.0));
    float edge = min(shaft, min(measureHead(point), rearHead));
    vec3 colour = mix(outlineColour, fillColour, getCoverage(edge));
    gl_FragColor = vec4(colour, getCoverage(edge - OUTLINE_WIDTH));
  }
`;

export function createArrowMaterial(): ShaderMaterial {
  return new ShaderMaterial({
    uniforms: {
      fillColour: { value: parseRawColour(colours.text) },
      outlineColour: { value: parseRawColour(colours.cubeBody) },
    },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    transparent: true,
    side: DoubleSide,
    forceSinglePass: true,
    // The corners of a turning layer pass through the arrow, and must not hide it.
    depthTest: false,
  });
}

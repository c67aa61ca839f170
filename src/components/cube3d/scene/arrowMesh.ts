import { PlaneGeometry, ShaderMaterial, Vector2 } from 'three';
import type { BufferGeometry } from 'three';

import { createInstancedGeometry } from './createInstancedGeometry';
import { DISTANCE_CHUNK, parseRawColour } from './shaderChunks';
import type { Move } from '../../../cube/types';
import { colours } from '../../../theme';
import { createArrowPaths } from '../arrow';
import { getCubeScreenWidth, projectPoint } from '../camera';
import type { Projection } from '../camera';

/** The arrow's unit is a cubie width, but at most this share of the cube's width. */
const MAX_UNIT_FRACTION = 0.36;
const MIN_PARALLEL_SCALE = 0.76;

/**
 * One instance per arrow. Arrows are drawn flat on the screen, so that a head is never
 * foreshortened. Points are in arrow units from the centre of the viewport, with y upwards.
 */
export function createArrowGeometry(move: Move, projection: Projection): BufferGeometry {
  const { size, orientation, viewport } = projection;
  const paths = createArrowPaths(size, move, orientation).map((path) =>
    path.map((point) => {
      const { x, y } = projectPoint(projection, point);
      return new Vector2(x - viewport.width / 2, viewport.height / 2 - y);
    }),
  );
  const layerSpacing = paths.length > 1 ? paths[0][2].distanceTo(paths[1][2]) : Infinity;
  const cubieWidth = getCubeScreenWidth(projection) * Math.min(1 / size, MAX_UNIT_FRACTION);
  // Parallel arrows shrink towards the spacing of their layers.
  const unit = Math.max(MIN_PARALLEL_SCALE * cubieWidth, Math.min(cubieWidth, layerSpacing));
  const getPoints = (index: number) =>
    paths.map((path) => path[index].divideScalar(unit).toArray());
  return createInstancedGeometry(new PlaneGeometry(1, 1), {
    tail: getPoints(0),
    bend: getPoints(1),
    tip: getPoints(2),
    clipScale: paths.map(() => [(2 * unit) / viewport.width, (2 * unit) / viewport.height]),
    headCount: paths.map(() => [move.turns === 2 ? 2 : 1]),
  });
}

const VARYINGS = /* glsl */ `
  varying vec2 vPoint;
  flat varying vec2 vTail;
  flat varying vec2 vBend;
  flat varying vec2 vTip;
  flat varying float vHeadCount;
`;

const VERTEX_SHADER = /* glsl */ `
  ${VARYINGS}
  attribute vec2 tail;
  attribute vec2 bend;
  attribute vec2 tip;
  attribute vec2 clipScale;
  attribute float headCount;

  void main() {
    // The quad covers the path, with one unit of margin for the head and the outline.
    vec2 lowerBound = min(tail, min(bend, tip)) - 1.0;
    vec2 upperBound = max(tail, max(bend, tip)) + 1.0;
    vPoint = mix(lowerBound, upperBound, position.xy + 0.5);
    vTail = tail;
    vBend = bend;
    vTip = tip;
    vHeadCount = headCount;
    gl_Position = vec4(vPoint * clipScale, 0.0, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${DISTANCE_CHUNK}
  ${VARYINGS}
  uniform vec3 fillColour;
  uniform vec3 outlineColour;

  const float OUTLINE_WIDTH = 0.1;
  const float SHAFT_HALF_WIDTH = 0.11;
  const vec2 HEAD_CORNER = vec2(0.74, 0.4);
  const float HEAD_SPACING = 0.64;

  // A triangle with its tip at the origin, which widens along x.
  float measureHead(vec2 point) {
    point.y = abs(point.y);
    float edgeDistance = min(
      measureSegment(point, vec2(0.0), HEAD_CORNER),
      measureSegment(point, vec2(HEAD_CORNER.x, 0.0), HEAD_CORNER));
    bool isInside = point.x < HEAD_CORNER.x && point.y * HEAD_CORNER.x < point.x * HEAD_CORNER.y;
    return isInside ? -edgeDistance : edgeDistance;
  }

  void main() {
    vec2 backwards = normalize(vBend - vTip);
    vec2 offset = vPoint - vTip;
    vec2 headPoint = vec2(dot(offset, backwards), dot(offset, vec2(-backwards.y, backwards.x)));
    vec2 rearHeadPoint = headPoint - vec2((vHeadCount - 1.0) * HEAD_SPACING, 0.0);
    float heads = min(measureHead(headPoint), measureHead(rearHeadPoint));

    vec2 shaftStart = vTail + normalize(vBend - vTail) * SHAFT_HALF_WIDTH;
    vec2 shaftEnd = vTip + backwards * HEAD_CORNER.x / 2.0;
    float shaft = min(
      measureSegment(vPoint, shaftStart, vBend),
      measureSegment(vPoint, vBend, shaftEnd)) - SHAFT_HALF_WIDTH;

    float edge = min(shaft, heads);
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
    depthTest: false,
  });
}

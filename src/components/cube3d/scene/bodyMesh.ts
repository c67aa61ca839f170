import { ShaderMaterial } from 'three';
import type { BufferGeometry } from 'three';
import { RoundedBoxGeometry } from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';

import { createInstancedGeometry } from './createInstancedGeometry';
import { parseRawColour, TURN_CHUNK } from './shaderChunks';
import type { TurnUniforms } from './shaderChunks';
import { createRange } from '../../../cube/geometry';
import type { CubeSize } from '../../../cube/types';
import { colours } from '../../../theme';

/** Neighbours overlap slightly, so that no light passes between their rounded edges. */
export const CUBIE_WIDTH = 1.05;
const CUBIE_RADIUS = 0.085;
const CUBIE_SEGMENT_COUNT = 2;

export function createBodyGeometry(size: CubeSize): BufferGeometry {
  const coordinates = createRange(size).map((layer) => layer - (size - 1) / 2);
  const cubieCentre = coordinates.flatMap((x) =>
    coordinates.flatMap((y) => coordinates.map((z) => [x, y, z])),
  );
  const width = CUBIE_WIDTH;
  const cubie = new RoundedBoxGeometry(width, width, width, CUBIE_SEGMENT_COUNT, CUBIE_RADIUS);
  return createInstancedGeometry(cubie, { cubieCentre });
}

export function createBodyMaterial(turnUniforms: TurnUniforms): ShaderMaterial {
  return new ShaderMaterial({
    uniforms: { ...turnUniforms, bodyColour: { value: parseRawColour(colours.cubeBody) } },
    vertexShader: /* glsl */ `
      ${TURN_CHUNK}
      attribute vec3 cubieCentre;

      void main() {
        vec3 point = getCubieRotation(cubieCentre) * (cubieCentre + position);
        gl_Position = projectionMatrix * modelViewMatrix * vec4(point, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      uniform vec3 bodyColour;

      void main() {
        gl_FragColor = vec4(bodyColour, 1.0);
      }
    `,
  });
}

import { PlaneGeometry, ShaderMaterial } from 'three';
import type { BufferGeometry } from 'three';

import { CUBIE_WIDTH } from './bodyMesh';
import { createInstancedGeometry } from './createInstancedGeometry';
import { LETTER_CHUNK, LETTERS } from './letterChunk';
import { DISTANCE_CHUNK, parseRawColour, TURN_CHUNK } from './shaderChunks';
import type { TurnUniforms } from './shaderChunks';
import { FACE_BASES, getFaceletLocations } from '../../../cube/geometry';
import type { Palette } from '../../../stores/types';
import { colours } from '../../../theme';
import { getStickerAppearance } from '../../stickerAppearance';
import type { Sticker, StickerCube } from '../../stickers';

export interface StickerStyle {
  readonly palette: Palette;
  readonly areLettersShown: boolean;
}

/** The gap above the cubie is many steps of Android's 16-bit depth buffer. */
const STICKER_HEIGHT = CUBIE_WIDTH / 2 + 0.006;
const NO_LETTER = -1;

function encodeSticker(sticker: Sticker, { palette, areLettersShown }: StickerStyle) {
  const { fill, ink, rim, letter } = getStickerAppearance(sticker, palette);
  const letterIndex = areLettersShown && letter !== null ? LETTERS.indexOf(letter) : NO_LETTER;
  return {
    fill: parseRawColour(fill).toArray(),
    ink: parseRawColour(ink).toArray(),
    rim: parseRawColour(rim ?? fill).toArray(),
    marks: [letterIndex, sticker.isHighlighted ? 1 : 0, sticker.isUncertain ? 1 : 0],
  };
}

/** One instance per facelet, in facelet order. */
export function createStickerGeometry(stickers: StickerCube, style: StickerStyle): BufferGeometry {
  // Most stickers look the same as another one, and this runs at the start of every turn.
  const encodings = new Map<string, ReturnType<typeof encodeSticker>>();
  const encoded = stickers.facelets.map((sticker) => {
    const key = JSON.stringify(sticker);
    const encoding = encodings.get(key) ?? encodeSticker(sticker, style);
    encodings.set(key, encoding);
    return encoding;
  });
  const locations = getFaceletLocations(stickers.size);
  return createInstancedGeometry(new PlaneGeometry(1, 1), {
    cubieCentre: locations.map(({ position }) => position),
    faceNormal: locations.map(({ normal }) => normal),
    faceRight: locations.map(({ face }) => FACE_BASES[face].right),
    fill: encoded.map(({ fill }) => fill),
    ink: encoded.map(({ ink }) => ink),
    rim: encoded.map(({ rim }) => rim),
    marks: encoded.map(({ marks }) => marks),
  });
}

const VARYINGS = /* glsl */ `
  // In cubie widths from the centre of the sticker, with y towards the top of the screen.
  varying vec2 vPoint;
  flat varying vec3 vFill;
  flat varying vec3 vInk;
  flat varying vec3 vRim;
  // The letter index, isHighlighted and isUncertain.
  flat varying vec3 vMarks;
`;

const VERTEX_SHADER = /* glsl */ `
  ${TURN_CHUNK}
  ${VARYINGS}
  attribute vec3 cubieCentre;
  attribute vec3 faceNormal;
  attribute vec3 faceRight;
  attribute vec3 fill;
  attribute vec3 ink;
  attribute vec3 rim;
  attribute vec3 marks;

  void main() {
    mat3 rotation = getCubieRotation(cubieCentre);
    vec3 right = rotation * faceRight;
    vec3 up = rotation * cross(faceNormal, faceRight);
    vec3 centre = rotation * (cubieCentre + faceNormal * ${STICKER_HEIGHT});
    vec3 point = centre + right * position.x + up * position.y;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(point, 1.0);

    // Letters take the quarter rotation in which they are the most upright on screen.
    vec2 slope = vec2((mat3(modelViewMatrix) * right).y, (mat3(modelViewMatrix) * up).y);
    vec2 top = abs(slope.x) > abs(slope.y)
      ? vec2(sign(slope.x), 0.0)
      : vec2(0.0, slope.y < 0.0 ? -1.0 : 1.0);
    vPoint = vec2(dot(position.xy, vec2(top.y, -top.x)), dot(position.xy, top));
    vFill = fill;
    vInk = ink;
    vRim = rim;
    vMarks = marks;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${DISTANCE_CHUNK}
  ${LETTER_CHUNK}
  ${VARYINGS}
  uniform vec3 bodyColour;
  uniform vec3 highlightColour;

  const float HALF_WIDTH = 0.435;
  const float CORNER_RADIUS = 0.15;
  const float RIM_WIDTH = 0.03;
  const float HIGHLIGHT_OUTSET = 0.035;
  const float HIGHLIGHT_WIDTH = 0.075;
  const float HIGHLIGHT_GAP = 0.05;
  const float DASH_INSET = 0.1;
  const float DASH_HALF_WIDTH = 0.02;
  const float DASH_COUNT = 12.0;
  const float LETTER_HALF_HEIGHT = 0.165;
  const float LETTER_HALF_STROKE = 0.2;

  void main() {
    float isHighlighted = vMarks.y;
    float isUncertain = vMarks.z;
    float edge = measureRoundedBox(vPoint, vec2(HALF_WIDTH), CORNER_RADIUS);

    float dashLine = getCoverage(abs(edge + DASH_INSET) - DASH_HALF_WIDTH);
    float dash = getCoverage(-cos(atan(vPoint.y, vPoint.x + 1e-6) * DASH_COUNT) - 0.3);
    float letterDistance = measureLetter(vPoint / LETTER_HALF_HEIGHT, int(round(vMarks.x)));
    float letter = getCoverage(letterDistance - LETTER_HALF_STROKE);

    float outerEdge = edge - isHighlighted * HIGHLIGHT_OUTSET;
    float fillEdge = outerEdge + isHighlighted * (HIGHLIGHT_WIDTH + HIGHLIGHT_GAP);
    vec3 colour = mix(vRim, vFill, getCoverage(fillEdge + RIM_WIDTH));
    colour = mix(colour, vInk, max(letter, dashLine * dash * isUncertain * (1.0 - isHighlighted)));
    vec3 outline = mix(highlightColour, bodyColour, getCoverage(outerEdge + HIGHLIGHT_WIDTH));
    colour = mix(colour, outline, isHighlighted * (1.0 - getCoverage(fillEdge)));
    gl_FragColor = vec4(colour, getCoverage(outerEdge));
  }
`;

export function createStickerMaterial(turnUniforms: TurnUniforms): ShaderMaterial {
  return new ShaderMaterial({
    uniforms: {
      ...turnUniforms,
      bodyColour: { value: parseRawColour(colours.cubeBody) },
      highlightColour: { value: parseRawColour(colours.text) },
    },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    transparent: true,
    depthWrite: false,
  });
}

/** The logo as SVG: a 2x2 cube whose top layer is part of the way through a quarter turn. */
import { FACE_BASES } from '../../src/cube/geometry';
import { FACES } from '../../src/cube/types';
import type { Colour, Face, Vector } from '../../src/cube/types';
import { PALETTE_PRESETS } from '../../src/stores/palette';
import { colours } from '../../src/theme';

export interface LogoFills {
  readonly body: string;
  readonly getStickerFill: (colour: Colour) => string;
}

export const COLOUR_FILLS: LogoFills = {
  body: colours.cubeBody,
  getStickerFill: (colour) => PALETTE_PRESETS.standard[colour],
};

/** For a luminance mask. */
export const MASK_FILLS: LogoFills = { body: 'black', getStickerFill: () => 'white' };

/** A 2x1x2 block. A cubie is one unit wide. */
interface Layer {
  readonly centreY: number;
  readonly yawDegrees: number;
  readonly faceColours: Partial<Record<Face, Colour>>;
}

/** From back to front. */
const LAYERS: readonly Layer[] = [
  { centreY: -0.57, yawDegrees: -32, faceColours: { F: 'G', R: 'R' } },
  { centreY: 0.57, yawDegrees: -60, faceColours: { U: 'W', F: 'R', R: 'B' } },
];

/** The logo fits a circle of this radius about the origin. */
export const LOGO_RADIUS = 1.85;

const PITCH_DEGREES = 24;
const STICKER_WIDTH = 0.86;
const STICKER_RADIUS = 0.17;
/** The body is a smaller block with a round outline of this radius. */
const BODY_RADIUS = 0.16;
const BODY_INSET = 0.09;

/** Orthographic. The result's x points right, its y down and its z at the viewer. */
function projectVector([x, y, z]: Vector, { yawDegrees }: Layer): Vector {
  const [yaw, pitch] = [yawDegrees, PITCH_DEGREES].map((degrees) => (degrees * Math.PI) / 180);
  const forward = z * Math.cos(yaw) - x * Math.sin(yaw);
  return [
    x * Math.cos(yaw) + z * Math.sin(yaw),
    forward * Math.sin(pitch) - y * Math.cos(pitch),
    forward * Math.cos(pitch) + y * Math.sin(pitch),
  ];
}

function drawBodyFace(layer: Layer, face: Face, fill: string): string {
  const { normal, right, down } = FACE_BASES[face];
  const cornerSigns = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ];
  const points = cornerSigns.map(([rightSign, downSign]) => {
    const [x, y, z] = normal.map(
      (value, axis) => value + right[axis] * rightSign + down[axis] * downSign,
    );
    const radius = 1 - BODY_INSET;
    const corner: Vector = [x * radius, layer.centreY + y * (radius - 0.5), z * radius];
    return projectVector(corner, layer).slice(0, 2);
  });
  return `<polygon points="${points.join(' ')}" fill="${fill}" stroke="${fill}"
    stroke-width="${2 * BODY_RADIUS}" stroke-linejoin="round"/>`;
}

function drawStickers(layer: Layer, face: Face, fills: LogoFills): string {
  const colour = layer.faceColours[face];
  if (colour === undefined) return '';
  const { normal, right, down } = FACE_BASES[face];
  const centre: Vector = [normal[0], layer.centreY + normal[1] / 2, normal[2]];
  const matrix = [right, down, centre].flatMap((axis) => projectVector(axis, layer).slice(0, 2));
  const stickers = (face === 'U' ? [-0.5, 0.5] : [0]).flatMap((y) =>
    [-0.5, 0.5].map(
      (x) => `<rect x="${x - STICKER_WIDTH / 2}" y="${y - STICKER_WIDTH / 2}"
        width="${STICKER_WIDTH}" height="${STICKER_WIDTH}" rx="${STICKER_RADIUS}"/>`,
    ),
  );
  const fill = fills.getStickerFill(colour);
  return `<g transform="matrix(${matrix.join(' ')})" fill="${fill}">${stickers.join('')}</g>`;
}

export function drawLogo(fills: LogoFills): string {
  return LAYERS.flatMap((layer) => {
    const faces = FACES.filter((face) => projectVector(FACE_BASES[face].normal, layer)[2] > 0);
    return [
      ...faces.map((face) => drawBodyFace(layer, face, fills.body)),
      ...faces.map((face) => drawStickers(layer, face, fills)),
    ];
  }).join('');
}

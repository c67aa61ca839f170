import { pickInteger } from './random';
import { createRange, getFaceletIndex } from '../../src/cube/geometry';
import { getPieceSlots } from '../../src/cube/pieces';
import type { RandomSource } from '../../src/cube/scramble';
import { COLOURS, FACES } from '../../src/cube/types';
import type { Colour, CubeState, Face } from '../../src/cube/types';
import { getCellPoints } from '../../src/recognition/grid';
import { PATCH_WIDTH, sampleFace } from '../../src/recognition/sampling';
import type { Patch } from '../../src/recognition/sampling';
import type { Rgb, ScanInput } from '../../src/recognition/types';

export const EFFECTS = [
  'exposure',
  'whiteBalance',
  'warmLight',
  'glare',
  'logo',
  'stickerless',
  'gridOffset',
] as const;
export type Effect = (typeof EFFECTS)[number];

export interface SimulationOptions {
  readonly effects?: readonly Effect[];
  readonly hasBlackStickers?: boolean;
}

type Shades = Readonly<Record<Colour, Rgb>>;

const STICKER_SHADES: Shades = {
  W: [225, 225, 225],
  Y: [228, 205, 35],
  R: [190, 32, 38],
  O: [240, 105, 30],
  B: [20, 75, 175],
  G: [25, 155, 75],
};
/** Bright plastic, whose red is close to its orange and whose yellow is close to its green. */
const STICKERLESS_SHADES: Shades = {
  W: [225, 225, 215],
  Y: [215, 230, 50],
  R: [225, 50, 60],
  O: [250, 115, 50],
  B: [35, 130, 220],
  G: [70, 205, 80],
};
const BLACK_STICKER: Rgb = [32, 32, 34];
const CUBE_BODY: Rgb = [14, 14, 14];
const BACKGROUND: Rgb = [120, 105, 90];
const LOGO_INK: Rgb = [30, 70, 170];
/** In linear light: what automatic white balance leaves of an incandescent lamp. */
const WARM_LIGHT: Rgb = [1.15, 0.85, 0.45];
const GAMMA = 2.2;
const STICKER_SHARE = 0.86;
const LOGO_SHARE = 0.7;

const mapRgb = (getChannel: (channel: number) => number): Rgb => [
  getChannel(0),
  getChannel(1),
  getChannel(2),
];

/** The 9×9 patches of six captures of `state`, in `FACES` order. Lengths are in cell widths. */
function simulatePatches(
  state: CubeState,
  random: RandomSource,
  options: SimulationOptions = {},
): Patch[][] {
  const { size, facelets } = state;
  const hasEffect = (effect: Effect) => options.effects?.includes(effect) ?? false;
  const pickOffset = (limit: number) => (2 * random() - 1) * limit;

  // No two cubes have the same shades.
  const shades = COLOURS.map((colour) => {
    const isBlack = colour === 'W' && options.hasBlackStickers;
    const shade = isBlack
      ? BLACK_STICKER
      : (hasEffect('stickerless') ? STICKERLESS_SHADES : STICKER_SHADES)[colour];
    return mapRgb((channel) => Math.max(0, shade[channel] + pickOffset(12)));
  });
  const logoIndex = getPieceSlots(size).centres.find((index) => facelets[index] === 'W');

  function getSurface(face: Face, x: number, y: number): Rgb {
    if (Math.min(x, y) < 0 || Math.max(x, y) >= size) return BACKGROUND;
    const index = getFaceletIndex(size, face, Math.floor(y), Math.floor(x));
    const share = 2 * Math.max(Math.abs((x % 1) - 0.5), Math.abs((y % 1) - 0.5));
    if (share > STICKER_SHARE && !hasEffect('stickerless')) return CUBE_BODY;
    const shade = shades[COLOURS.indexOf(facelets[index])];
    if (!hasEffect('logo') || index !== logoIndex || share > LOGO_SHARE) return shade;
    const inkShare = Math.min(1, Math.max(0, 2 * random() - 0.4));
    return mapRgb((channel) => shade[channel] + inkShare * (LOGO_INK[channel] - shade[channel]));
  }

  return FACES.map((face) => {
    const exposure = 2 ** pickOffset(hasEffect('exposure') ? 1.25 : 0.2);
    const gain = mapRgb(
      (channel) =>
        exposure *
        2 ** pickOffset(hasEffect('whiteBalance') ? 0.45 : 0.05) *
        (hasEffect('warmLight') ? WARM_LIGHT[channel] : 1),
    );
    const shading = { x: pickOffset(0.3) / size, y: pickOffset(0.3) / size };
    const maxShift = hasEffect('gridOffset') ? 0.3 : 0.08;
    const shift = { x: pickOffset(maxShift), y: pickOffset(maxShift) };
    const glare = {
      x: random() * size,
      y: random() * size,
      radius: size * (0.06 + 0.08 * random()),
      strength: hasEffect('glare') && pickInteger(3, random) > 0 ? 0.4 + random() : 0,
    };

    function getPixel(x: number, y: number): Rgb {
      const surface = getSurface(face, x + shift.x, y + shift.y);
      const light = 1 + shading.x * (x - size / 2) + shading.y * (y - size / 2);
      const reflection =
        glare.strength * Math.exp(-((Math.hypot(x - glare.x, y - glare.y) / glare.radius) ** 2));
      return mapRgb((channel) => {
        const linear = gain[channel] * (light * (surface[channel] / 255) ** GAMMA + reflection);
        return Math.round(Math.min(255, Math.max(0, 255 * linear ** (1 / GAMMA) + pickOffset(6))));
      });
    }

    return getCellPoints(size, size, { width: size, height: size, rotation: 0 }).map(
      ({ x, y, span }) => {
        const getOffset = (position: number) => ((position + 0.5) / PATCH_WIDTH - 0.5) * span;
        return createRange(PATCH_WIDTH ** 2).map((index) =>
          getPixel(
            x + getOffset(index % PATCH_WIDTH),
            y + getOffset(Math.floor(index / PATCH_WIDTH)),
          ),
        );
      },
    );
  });
}

/** Six simulated phone captures of `state`, after the app's sampling. */
export function simulateScan(
  state: CubeState,
  random: RandomSource,
  options: SimulationOptions = {},
): ScanInput {
  const { size } = state;
  const samples = simulatePatches(state, random, options).flatMap((patches) =>
    sampleFace(size, patches),
  );
  return { size, samples, hasBlackStickers: options.hasBlackStickers ?? false };
}

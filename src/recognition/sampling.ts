import { computeMean, computeMedian } from './statistics';
import type { Rgb } from './types';
import { getFaceFaceletIndices } from '../cube/geometry';
import { getPieceSlots } from '../cube/pieces';
import type { CubeSize } from '../cube/types';

/** The width and height of a patch, in pixels. */
export const PATCH_WIDTH = 9;

/** The row-major pixels around the centre of one cell. */
export type Patch = readonly Rgb[];

/** A pixel below this share of the patch's median brightness is the gap between stickers. */
const MAX_GAP_BRIGHTNESS = 0.7;
/** The share of pixels with the least glare that is kept. */
const GLARE_FREE_SHARE = 0.4;
/** The share of pixels that a logo leaves blank, at least. */
const LOGO_BACKGROUND_SHARE = 0.15;
/** Print has a larger mean second difference than this share of its background. Glare is smooth. */
const MIN_LOGO_TEXTURE = 0.12;

/** Glare adds to every channel, so the weakest one shows it best. */
const getWhiteness = (rgb: Rgb) => Math.min(...rgb);
const getBrightness = (rgb: Rgb) => Math.max(...rgb);

function computeMedianColour(pixels: readonly Rgb[]): Rgb {
  const getMedian = (channel: number) => computeMedian(pixels.map((rgb) => rgb[channel]));
  return [getMedian(0), getMedian(1), getMedian(2)];
}

function sortByWhiteness(pixels: readonly Rgb[]): Rgb[] {
  return [...pixels].sort((a, b) => getWhiteness(a) - getWhiteness(b));
}

/** The smaller of the two directions, so that the straight edge of a sticker does not count. */
function measureTexture(patch: Patch): number {
  const values = patch.map(getWhiteness);
  const isInterior = (position: number) => position > 0 && position < PATCH_WIDTH - 1;
  const interior = values
    .map((_, index) => index)
    .filter(
      (index) => isInterior(index % PATCH_WIDTH) && isInterior(Math.floor(index / PATCH_WIDTH)),
    );
  const measureAlong = (stride: number) =>
    computeMean(
      interior.map((index) =>
        Math.abs(values[index - stride] - 2 * values[index] + values[index + stride]),
      ),
    );
  return Math.min(measureAlong(1), measureAlong(PATCH_WIDTH));
}

function samplePatch(patch: Patch, isCentre: boolean): Rgb {
  const background = computeMedianColour(
    sortByWhiteness(patch).slice(-Math.ceil(patch.length * LOGO_BACKGROUND_SHARE)),
  );
  if (isCentre && measureTexture(patch) > MIN_LOGO_TEXTURE * getBrightness(background)) {
    return background;
  }
  const minBrightness = MAX_GAP_BRIGHTNESS * computeMedian(patch.map(getBrightness));
  const pixels = sortByWhiteness(patch.filter((rgb) => getBrightness(rgb) >= minBrightness));
  return computeMedianColour(pixels.slice(0, Math.ceil(pixels.length * GLARE_FREE_SHARE)));
}

/** One colour per patch: the median of its pixels, leaving out gaps, glare and a centre logo. */
export function sampleFace(size: CubeSize, patches: readonly Patch[]): Rgb[] {
  const { centres } = getPieceSlots(size);
  return getFaceFaceletIndices(size, 'U').map((index) =>
    samplePatch(patches[index], centres.includes(index)),
  );
}

/** Converts a buffer of RGBA bytes. */
export function createPatch(bytes: ArrayLike<number>): Patch {
  return Array.from({ length: bytes.length / 4 }, (_, index) => [
    bytes[4 * index],
    bytes[4 * index + 1],
    bytes[4 * index + 2],
  ]);
}

import { findRotationSource } from './faceRotations';
import { computeMean } from './statistics';
import type { Patch } from './sampling';
import type { Rgb, ScanFace } from './types';
import { createRange } from '../cube/geometry';
import type { CubeSize, Face } from '../cube/types';

/** Advice about a capture. It never prevents accepting it. */
export type CaptureHint =
  { readonly kind: 'dark' | 'glare' | 'tilted' } | { readonly kind: 'repeat'; readonly face: Face };

/** Below this level in the brightest cell, sensor noise hides the difference of red and orange. */
const MIN_BRIGHTNESS = 70;
/** A pixel whose weakest channel is at least this bright is washed out. */
const GLARE_LEVEL = 200;
/** The sample of a washed-out cell is lower than its washed-out pixels by at least this much. */
const MIN_GLARE_CONTRAST = 50;
const MIN_GLARE_SHARE = 0.2;
/** The largest difference in a channel's share of a cell between two captures of one face. */
const MAX_REPEAT_DIFFERENCE = 0.05;

function hasGlare(patch: Patch, sample: Rgb): boolean {
  const minLevel = Math.max(GLARE_LEVEL, Math.min(...sample) + MIN_GLARE_CONTRAST);
  return computeMean(patch.map((rgb) => Number(Math.min(...rgb) >= minLevel))) >= MIN_GLARE_SHARE;
}

/** Compares chromaticity, which exposure does not change. */
function isSameColour(a: Rgb, b: Rgb): boolean {
  const getShare = (rgb: Rgb, channel: number) =>
    (rgb[channel] + 1) / (rgb[0] + rgb[1] + rgb[2] + 3);
  return a.every(
    (_, channel) => Math.abs(getShare(a, channel) - getShare(b, channel)) <= MAX_REPEAT_DIFFERENCE,
  );
}

function isSameFace(size: CubeSize, samples: readonly Rgb[], { cells }: ScanFace): boolean {
  return createRange(4).some((quarterTurnCount) =>
    samples.every((rgb, index) =>
      isSameColour(rgb, cells[findRotationSource(size, index, quarterTurnCount)].rgb),
    ),
  );
}

/** The most important problem of a capture. `samples` are the colours of `patches`. */
export function findCaptureHint(
  size: CubeSize,
  patches: readonly Patch[],
  samples: readonly Rgb[],
  otherFaces: readonly ScanFace[],
): CaptureHint | null {
  if (Math.max(...samples.flat()) < MIN_BRIGHTNESS) return { kind: 'dark' };
  const repeated = otherFaces.find((other) => isSameFace(size, samples, other));
  if (repeated) return { kind: 'repeat', face: repeated.face };
  if (patches.some((patch, index) => hasGlare(patch, samples[index]))) return { kind: 'glare' };
  return null;
}

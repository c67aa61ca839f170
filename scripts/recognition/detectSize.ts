import { findMinimum } from '../../src/cube/arrays';
import { createRange } from '../../src/cube/geometry';
import { CUBE_SIZES } from '../../src/cube/types';
import type { CubeSize } from '../../src/cube/types';
import { computeSum } from '../../src/recognition/statistics';

/** The colour change between each pair of adjacent columns, plus that of the same pair of rows. */
function computeEdgeProfile(photos: readonly Uint8Array[], width: number): number[] {
  const profile = createRange(width - 1).map(() => 0);
  const measureChange = (photo: Uint8Array, a: number, b: number) =>
    Math.abs(photo[4 * a] - photo[4 * b]) +
    Math.abs(photo[4 * a + 1] - photo[4 * b + 1]) +
    Math.abs(photo[4 * a + 2] - photo[4 * b + 2]);
  for (const photo of photos) {
    for (let line = 0; line < width - 1; line++) {
      for (let offset = 0; offset < width; offset++) {
        profile[line] +=
          measureChange(photo, offset * width + line, offset * width + line + 1) +
          measureChange(photo, line * width + offset, (line + 1) * width + offset);
      }
    }
  }
  return profile;
}

/** The share of the width on each side of a line in which a seam counts as being on that line. */
const SEAM_TOLERANCE = 0.04;

/**
 * The size whose grid lines all have seams, and whose cell centres have none. The app needs no
 * detection, since its user chooses the size. `photos` are square, in RGBA bytes.
 */
export function detectSize(photos: readonly Uint8Array[], width: number): CubeSize {
  const profile = computeEdgeProfile(photos, width);
  const measureSeam = (position: number) =>
    computeSum(
      profile.slice(
        Math.round((position - SEAM_TOLERANCE) * width),
        Math.round((position + SEAM_TOLERANCE) * width),
      ),
    );
  return findMinimum(CUBE_SIZES, (size) => {
    const atCentres = createRange(size).map((index) => measureSeam((index + 0.5) / size));
    const atLines = createRange(size - 1).map((index) => measureSeam((index + 1) / size));
    return Math.max(...atCentres) - Math.min(...atLines);
  });
}

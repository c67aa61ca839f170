import { createRange } from '../cube/geometry';
import type { CubeSize } from '../cube/types';

export interface Dimensions {
  readonly width: number;
  readonly height: number;
}

/** The centre of a patch and the width of the square that it covers, in pixels of the still. */
export interface SamplePoint {
  readonly x: number;
  readonly y: number;
  readonly span: number;
}

/** How far the scene in a still is rotated clockwise from the scene in the preview. */
export type StillRotation = 0 | 90 | 180 | 270;

export interface StillGeometry extends Dimensions {
  readonly rotation: StillRotation;
}

/** The grid's share of the shorter side of the preview. */
const GRID_SHARE = 0.78;
/** A patch's share of the width of its cell. */
const PATCH_SHARE = 0.6;

/** The grid is a square at the centre of the preview. */
export function getGridWidth({ width, height }: Dimensions): number {
  return Math.min(width, height) * GRID_SHARE;
}

function rotateOffset(x: number, y: number, rotation: StillRotation): [x: number, y: number] {
  switch (rotation) {
    case 0:
      return [x, y];
    case 90:
      return [-y, x];
    case 180:
      return [-x, -y];
    case 270:
      return [y, -x];
  }
}

/** Row-major as seen in the preview, for a grid of `gridWidth` pixels at the centre of `still`. */
export function getCellPoints(
  size: CubeSize,
  gridWidth: number,
  still: StillGeometry,
): SamplePoint[] {
  const cellWidth = gridWidth / size;
  const getOffset = (position: number) => (position - (size - 1) / 2) * cellWidth;
  return createRange(size * size).map((index) => {
    const [x, y] = rotateOffset(
      getOffset(index % size),
      getOffset(Math.floor(index / size)),
      still.rotation,
    );
    return { x: still.width / 2 + x, y: still.height / 2 + y, span: cellWidth * PATCH_SHARE };
  });
}

/**
 * Maps the cells of the preview's grid into a still. The preview fills its view and is centred,
 * which covers both a still cropped to the preview (iOS) and a full frame (Android).
 */
export function mapGridToStill(
  size: CubeSize,
  preview: Dimensions,
  still: StillGeometry,
): SamplePoint[] {
  const isSideways = still.rotation % 180 !== 0;
  const uprightWidth = isSideways ? still.height : still.width;
  const uprightHeight = isSideways ? still.width : still.height;
  const pixelsPerPoint = Math.min(uprightWidth / preview.width, uprightHeight / preview.height);
  return getCellPoints(size, getGridWidth(preview) * pixelsPerPoint, still);
}

/** The square of `point` in whole pixels. */
export function getPatchBounds({ x, y, span }: SamplePoint) {
  return { left: Math.round(x - span / 2), top: Math.round(y - span / 2), width: Math.floor(span) };
}

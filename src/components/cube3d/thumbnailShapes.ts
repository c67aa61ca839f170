import { Vector3 } from 'three';
import type { Quaternion } from 'three';

import { getFaceVisibility, projectPoint } from './camera';
import type { Projection, ScreenPoint } from './camera';
import { BELOW_ORIENTATION, DEFAULT_ORIENTATION } from './orientation';
import { FACE_BASES, getFaceletLocations, memoiseBySize } from '../../cube/geometry';
import { FACES } from '../../cube/types';
import type { CubeSize, Face } from '../../cube/types';

export const THUMBNAIL_EXTENT = 100;
/** A still cube needs less room than the bounding sphere. */
export const THUMBNAIL_ZOOM = 1.1;
const STICKER_HALF_WIDTH = 0.43;
const STICKER_RADIUS = 0.19;

/** The corners of a square in drawing order, as multiples of its right and down vectors. */
const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

export interface StickerShape {
  readonly faceletIndex: number;
  readonly path: string;
  /** An SVG matrix from the sticker's plane, in hundredths of a cubie width, to the picture. */
  readonly transform: string;
}

/** SVG paths in a square of `THUMBNAIL_EXTENT`. */
export interface ThumbnailShapes {
  readonly bodyPath: string;
  readonly stickers: readonly StickerShape[];
}

function formatPoint({ x, y }: ScreenPoint): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns a function that projects an offset from `centre` in the plane of `face`. */
function createPlaneProjector(projection: Projection, face: Face, centre: Vector3) {
  const { right, down } = FACE_BASES[face];
  return (x: number, y: number) =>
    projectPoint(
      projection,
      centre
        .clone()
        .addScaledVector(new Vector3(...right), x)
        .addScaledVector(new Vector3(...down), y),
    );
}

function createFacePath(projection: Projection, face: Face): string {
  const halfWidth = projection.size / 2;
  const centre = new Vector3(...FACE_BASES[face].normal).multiplyScalar(halfWidth);
  const project = createPlaneProjector(projection, face, centre);
  return `M${CORNERS.map(([x, y]) => formatPoint(project(x * halfWidth, y * halfWidth))).join('L')}Z`;
}

function createStickerShape(projection: Projection, faceletIndex: number): StickerShape {
  const { face, position, normal } = getFaceletLocations(projection.size)[faceletIndex];
  const centre = new Vector3(...position).addScaledVector(new Vector3(...normal), 0.5);
  const project = createPlaneProjector(projection, face, centre);
  const outer = STICKER_HALF_WIDTH;
  const inner = STICKER_HALF_WIDTH - STICKER_RADIUS;
  const curves = CORNERS.map(([x, y]) => {
    const onSide = formatPoint(project(x * outer, y * inner));
    const onTopOrBottom = formatPoint(project(x * inner, y * outer));
    const [start, end] = x === y ? [onSide, onTopOrBottom] : [onTopOrBottom, onSide];
    return `${start}Q${formatPoint(project(x * outer, y * outer))} ${end}`;
  });
  const [origin, right, down] = [project(0, 0), project(0.01, 0), project(0, 0.01)];
  const matrix = [right, down].flatMap(({ x, y }) => [x - origin.x, y - origin.y]);
  return {
    faceletIndex,
    path: `M${curves.join('L')}Z`,
    transform: `matrix(${matrix.map((value) => value.toFixed(4)).join(' ')} ${formatPoint(origin)})`,
  };
}

function createShapes(size: CubeSize, orientation: Quaternion): ThumbnailShapes {
  const viewport = { width: THUMBNAIL_EXTENT, height: THUMBNAIL_EXTENT };
  const projection = { size, orientation, zoom: THUMBNAIL_ZOOM, viewport };
  const faces = FACES.filter((face) => getFaceVisibility(orientation, FACE_BASES[face].normal) > 0);
  return {
    bodyPath: faces.map((face) => createFacePath(projection, face)).join(''),
    stickers: getFaceletLocations(size).flatMap(({ face }, faceletIndex) =>
      faces.includes(face) ? [createStickerShape(projection, faceletIndex)] : [],
    ),
  };
}

const SHAPE_GETTERS = {
  above: memoiseBySize((size) => createShapes(size, DEFAULT_ORIENTATION)),
  below: memoiseBySize((size) => createShapes(size, BELOW_ORIENTATION)),
};

export type Viewpoint = keyof typeof SHAPE_GETTERS;

export function getThumbnailShapes(size: CubeSize, viewpoint: Viewpoint): ThumbnailShapes {
  return SHAPE_GETTERS[viewpoint](size);
}

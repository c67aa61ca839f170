export const CUBE_SIZES = [2, 3, 4] as const;
export type CubeSize = (typeof CUBE_SIZES)[number];

export const COLOURS = ['W', 'Y', 'R', 'O', 'B', 'G'] as const;
export type Colour = (typeof COLOURS)[number];

/** Faces in facelet order. The face opposite `FACES[i]` is `FACES[(i + 3) % 6]`. */
export const FACES = ['U', 'R', 'F', 'D', 'L', 'B'] as const;
export type Face = (typeof FACES)[number];

/** `x` points to R, `y` to U and `z` to F. */
export const AXES = ['x', 'y', 'z'] as const;
export type Axis = (typeof AXES)[number];

export type Vector = readonly [x: number, y: number, z: number];

/**
 * One value per facelet: 6·size² values in `FACES` order, each face row-major in this net.
 *
 *         U
 *       L F R B
 *         D
 */
export interface Cube<Value> {
  readonly size: CubeSize;
  readonly facelets: readonly Value[];
}

export type CubeState = Cube<Colour>;

/** A cube during entry. `null` is an empty facelet. */
export type PartialCubeState = Cube<Colour | null>;

/** The colour of each face when the cube is solved. */
export type ColourScheme = Readonly<Record<Face, Colour>>;

/** 1 is a clockwise quarter turn, -1 an anticlockwise quarter turn and 2 a half turn. */
export type Turns = 1 | 2 | -1;

export interface Move {
  readonly notation: string;
  readonly axis: Axis;
  /** Ascending layer indices. Layer 0 is at the negative end of `axis` (L, D or B). */
  readonly layers: readonly number[];
  /** Viewed from the positive end of `axis`, so `R` has 1 and `L` has -1. */
  readonly turns: Turns;
}

import type { Slot } from '../pieces';
import type { Colour, CubeState, Face, Turns } from '../types';

export type Mistake =
  /** `colour` is the corrected colour. */
  | { readonly kind: 'wrongSticker'; readonly colour: Colour }
  | { readonly kind: 'exchangedStickers' }
  /** `turns` rotates the entered face into the corrected one, viewed from that face. */
  | { readonly kind: 'rotatedFace'; readonly face: Face; readonly turns: Turns }
  | { readonly kind: 'exchangedFaces'; readonly faces: readonly [Face, Face] };

/** An entry mistake, and the legal cube that undoing it gives. */
export type Correction = Mistake & {
  /** The facelets whose colour changes, ascending. */
  readonly faceletIndices: readonly number[];
  readonly state: CubeState;
};

export type HandAction =
  /** `isClockwise` is viewed from outside the cube, looking at the tip of the corner. */
  | { readonly kind: 'twistCorner'; readonly isClockwise: boolean }
  | { readonly kind: 'flipEdge' | 'swapEdges' | 'swapCorners' };

/** A change to the physical cube that no sequence of moves can make. */
export type HandFix = HandAction & {
  /** One piece, or two for a swap, where `slots[0][k]` trades with `slots[1][k]`. */
  readonly slots: readonly Slot[];
  /** The cube afterwards. A reassembled cube may need up to two further fixes. */
  readonly state: CubeState;
};

export interface DeterminedFacelet {
  readonly index: number;
  readonly colour: Colour;
}

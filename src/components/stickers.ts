import type { Colour, Cube, PartialCubeState } from '../cube/types';

/** How one facelet is drawn, in the 3D view and in every flat drawing. */
export interface Sticker {
  readonly colour: Colour | null;
  /** A solid outline. */
  readonly isHighlighted?: boolean;
  readonly isDimmed?: boolean;
  /** A dashed outline, for a low scan confidence. */
  readonly isUncertain?: boolean;
}

export type StickerCube = Cube<Sticker>;

export function createStickers({ size, facelets }: PartialCubeState): StickerCube {
  return { size, facelets: facelets.map((colour) => ({ colour })) };
}

import type { Rgb } from './types';
import { COLOURS } from '../cube/types';
import type { Colour } from '../cube/types';

/** The customary shades of physical stickers. They are independent of the display palette. */
const STANDARD_PALETTE: Readonly<Record<Colour, Rgb>> = {
  W: [240, 240, 240],
  Y: [240, 220, 30],
  R: [183, 18, 40],
  O: [255, 88, 20],
  B: [0, 70, 173],
  G: [0, 155, 72],
};
const BLACK_STICKER: Rgb = [25, 25, 25];

/** The expected appearance of each colour, in `COLOURS` order. */
export function getReferenceColours(hasBlackStickers: boolean): Rgb[] {
  return COLOURS.map((colour) =>
    hasBlackStickers && colour === 'W' ? BLACK_STICKER : STANDARD_PALETTE[colour],
  );
}

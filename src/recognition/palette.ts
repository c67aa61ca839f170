import type { Rgb } from './types';
import { COLOURS } from '../cube/types';
import type { Colour } from '../cube/types';

/** Physical stickers as a camera typically sees them. They are independent of the display palette. */
const STANDARD_PALETTE: Readonly<Record<Colour, Rgb>> = {
  W: [210, 215, 225],
  Y: [200, 200, 60],
  R: [170, 30, 35],
  O: [230, 90, 40],
  B: [25, 75, 165],
  G: [35, 150, 85],
};
const BLACK_STICKER: Rgb = [25, 25, 25];

/** The expected appearance of each colour, in `COLOURS` order. */
export function getReferenceColours(hasBlackStickers: boolean): Rgb[] {
  return COLOURS.map((colour) =>
    hasBlackStickers && colour === 'W' ? BLACK_STICKER : STANDARD_PALETTE[colour],
  );
}
